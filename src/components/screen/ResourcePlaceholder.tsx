import type {ReactNode} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Resource} from '../../hooks/useResource';
import {useIsOnline} from '../../hooks/useStore';
import {formatApiError} from '../../i18n/format';
import {Button} from '../basic/Button';
import {EmptyState} from '../feedback/EmptyState';
import {Skeleton} from '../feedback/Skeleton';

/** Stands in for a resource without data: loading, failed, or never loaded and offline. */
export function ResourcePlaceholder({
  resource,
}: {
  resource: Resource<unknown>;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const {error, refresh} = resource;

  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('common.notLoadedTitle')}
        hint={t('common.notLoadedHint')}
      />
    );
  }
  if (!error) {
    return <Skeleton />;
  }
  if (error.code === 'not_found') {
    return (
      <EmptyState
        icon="file-hidden"
        title={formatApiError(error)}
        hint={t('common.notFoundHint')}>
        <Button label={t('common.goBack')} onPress={navigation.goBack} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="cloud-alert-outline"
      title={formatApiError(error)}
      hint={t('common.loadFailedHint')}>
      <Button label={t('common.retry')} onPress={refresh} />
    </EmptyState>
  );
}
