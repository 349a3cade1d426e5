import type {ReactElement, ReactNode, Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import type {PagedResource} from '../../hooks/useResource';
import {useIsOnline} from '../../hooks/useStore';
import {SPACE} from '../../theme/metrics';
import {Button} from '../basic/Button';
import {FreshnessBanner} from './FreshnessBanner';
import {ResourcePlaceholder} from './ResourcePlaceholder';
import {ScreenFooter, useBottomInset} from './Screen';

// The default would keep new items hidden above the top of the list.
const SCROLL_ANCHORING = {disabled: true};
const VIEWABILITY = {itemVisiblePercentThreshold: 50};

interface ResourceListProps<Item> {
  resource: PagedResource<Item>;
  /** Rows are recycled, so they must not keep state of their own. */
  renderItem(item: Item): ReactNode;
  emptyState: ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  listRef?: Ref<FlashListRef<Item>>;
  onVisibleItemsChange?(items: Item[]): void;
}

/** A whole screen of virtualised, paged rows, with loading, error and offline states. */
export function ResourceList<Item extends {id: string}>({
  resource,
  renderItem,
  emptyState,
  header,
  footer,
  listRef,
  onVisibleItemsChange,
}: ResourceListProps<Item>): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const refreshControl = useRefreshControl(resource.refresh);
  const paddingBottom = SPACE.md + useBottomInset();
  const loadMoreButton = (
    <Button
      variant="link"
      label={t(isOnline ? 'common.loadMore' : 'common.moreWhenOnline')}
      isDisabled={!isOnline}
      onPress={resource.loadNextPage}
    />
  );

  return (
    <>
      <FreshnessBanner resource={resource} />
      <FlashList
        ref={listRef}
        data={resource.data ?? []}
        keyExtractor={item => item.id}
        renderItem={({item}) => (
          <View style={styles.row}>{renderItem(item)}</View>
        )}
        ListHeaderComponent={
          header ? <View style={styles.row}>{header}</View> : null
        }
        ListEmptyComponent={
          resource.data ? (
            emptyState
          ) : (
            <ResourcePlaceholder resource={resource} />
          )
        }
        ListFooterComponent={resource.hasNextPage ? loadMoreButton : null}
        onEndReached={resource.loadNextPage}
        viewabilityConfig={VIEWABILITY}
        onViewableItemsChanged={
          onVisibleItemsChange &&
          (({viewableItems}) =>
            onVisibleItemsChange(
              // A delayed report can name an index that a shorter list no longer has.
              viewableItems.flatMap(token => token.item ?? []),
            ))
        }
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, {paddingBottom}]}
      />
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </>
  );
}

const styles = StyleSheet.create({
  content: {padding: SPACE.lg},
  row: {paddingBottom: SPACE.md},
});
