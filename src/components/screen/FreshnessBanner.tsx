import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import type {Resource} from '../../hooks/useResource';
import {useIsOnline} from '../../hooks/useStore';
import {formatLocalTime} from '../../i18n/format';
import {SPACE} from '../../theme/metrics';
import {useColors} from '../../theme/themes';
import {AppText} from '../basic/AppText';
import {Icon} from '../basic/Icon';
import {IconButton} from '../basic/IconButton';
import {Column, Row} from '../basic/Layout';

/** Says how old the data is whenever it could not be refreshed. */
export function FreshnessBanner({
  resource,
}: {
  resource: Resource<unknown>;
}): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  const isOnline = useIsOnline();
  if (resource.updatedAt === undefined || (isOnline && !resource.error)) {
    return null;
  }
  const time = formatLocalTime(resource.updatedAt);

  return (
    <Row
      gap="sm"
      role="status"
      aria-live="polite"
      style={[styles.banner, {backgroundColor: colors.warningTint}]}>
      <Icon
        name={isOnline ? 'cloud-alert-outline' : 'cloud-off-outline'}
        color="warning"
        size={18}
      />
      <Column isFlexible>
        <AppText variant="caption" color="warning">
          {t(isOnline ? 'common.staleSince' : 'common.offlineSince', {time})}
        </AppText>
      </Column>
      {isOnline && (
        <IconButton
          icon="refresh"
          label={t('common.retry')}
          onPress={resource.refresh}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm},
});
