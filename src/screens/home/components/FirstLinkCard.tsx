import type {ReactNode} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Home} from '@lutong/contract';
import {AppText, Button, HeroCard} from '../../../components';

export function FirstLinkCard({home}: {home: Home}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (
    home.user.verification !== 'verified' ||
    home.licence ||
    home.vehicles.length > 0
  ) {
    return null;
  }
  return (
    <HeroCard>
      <AppText variant="sheetTitle" color="onHero" role="heading">
        {t('home.firstLinkTitle')}
      </AppText>
      <AppText color="onHeroMuted">{t('home.firstLinkHint')}</AppText>
      <Button
        variant="hero"
        icon="car-outline"
        label={t('home.linkVehicle')}
        onPress={() => navigation.navigate('AddVehicle')}
      />
      <Button
        variant="hero"
        icon="card-account-details-outline"
        label={t('home.linkLicence')}
        onPress={() => navigation.navigate('Licence')}
      />
    </HeroCard>
  );
}
