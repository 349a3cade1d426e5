import {useContext, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View, type ScrollViewProps} from 'react-native';
import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useFocusedFieldScroll} from '../../hooks/useFocusedFieldScroll';
import {SPACE} from '../../theme/metrics';
import {useColors} from '../../theme/themes';

/** The space to keep clear above the home indicator. A tab bar does that itself. */
export function useBottomInset(): number {
  const {bottom} = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

/** Keeps a screen without a header clear of the status bar. */
export function StatusBarSpacer(): ReactNode {
  return <View style={{height: useSafeAreaInsets().top}} />;
}

/** Pinned under the content. It scrolls when large text makes it too tall. */
export function ScreenFooter({children}: {children: ReactNode}): ReactNode {
  const colors = useColors();
  const paddingBottom = SPACE.md + useBottomInset();
  return (
    <ScrollView
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={[
        styles.footer,
        {backgroundColor: colors.card, borderColor: colors.border},
      ]}
      contentContainerStyle={[styles.footerContent, {paddingBottom}]}>
      {children}
    </ScrollView>
  );
}

interface ScreenLayoutProps extends Pick<ScrollViewProps, 'refreshControl'> {
  children: ReactNode;
  footer?: ReactNode;
}

/** A scrolling page whose children are its sections. */
export function Screen({
  children,
  footer,
  refreshControl,
}: ScreenLayoutProps): ReactNode {
  const scrollViewRef = useFocusedFieldScroll();
  const bottomInset = useBottomInset();
  const paddingBottom = SPACE.xl + (footer ? 0 : bottomInset);
  return (
    <View style={styles.fill}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        style={styles.fill}
        contentContainerStyle={[styles.content, {paddingBottom}]}>
        {children}
      </ScrollView>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {padding: SPACE.lg, gap: SPACE.xl},
  footer: {flexGrow: 0, flexShrink: 0, maxHeight: '55%', borderTopWidth: 1},
  footerContent: {
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    gap: SPACE.sm,
  },
});
