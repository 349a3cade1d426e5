import type {ReactNode} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState} from '../../../components';

export function NoLicence(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="card-account-details-outline"
      title={t('deferrals.noLicence')}
      hint={t('deferrals.noLicenceHint')}>
      <Button
        label={t('home.linkLicence')}
        onPress={() => navigation.navigate('Licence')}
      />
    </EmptyState>
  );
}
