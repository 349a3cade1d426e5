import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Button, HeroCard, ResourceScreen} from '../../components';
import type {ScreenProps} from '../../types/navigation';
import {NoLicence} from './components/NoLicence';
import {ObligationCards} from './components/ObligationCards';
import {ReturnDateSheet} from './components/ReturnDateSheet';
import {useDeferralOverview} from './useDeferralOverview';

export function DeferralsScreen({
  navigation,
}: ScreenProps<'Deferrals'>): ReactNode {
  const {t} = useTranslation();
  const resource = useDeferralOverview();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <ResourceScreen resource={resource}>
      {overview => (
        <>
          <HeroCard>
            <AppText variant="sheetTitle" color="onHero" role="heading">
              {t('deferrals.introTitle')}
            </AppText>
            <AppText color="onHeroMuted">{t('deferrals.intro')}</AppText>
            <Button
              variant="hero"
              icon="airplane-clock"
              label={t('absence.open')}
              onPress={() => setIsSheetOpen(true)}
            />
          </HeroCard>
          {overview.licence ? (
            <ObligationCards overview={overview} licence={overview.licence} />
          ) : (
            <NoLicence />
          )}
          {isSheetOpen && (
            <ReturnDateSheet
              onSelect={returnDate =>
                navigation.navigate('AbsencePlan', {returnDate})
              }
              onClose={() => setIsSheetOpen(false)}
            />
          )}
        </>
      )}
    </ResourceScreen>
  );
}
