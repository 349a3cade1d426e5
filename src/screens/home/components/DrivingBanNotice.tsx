import type {ReactNode} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Licence} from '@lutong/contract';
import {Button, Notice} from '../../../components';

/** Without it, a deferred date under "Coming up" reads as a licence in good order. */
export function DrivingBanNotice({
  licence,
}: {
  licence: Licence | null;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (!licence?.deferrals.length) {
    return null;
  }
  return (
    <Notice tone="warning" icon="car-off" title={t('home.drivingBan')}>
      <Button
        variant="inline"
        label={t('home.viewLicence')}
        onPress={() => navigation.navigate('Licence')}
      />
    </Notice>
  );
}
