import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {accountApi} from '../../../api/account';
import {ListRow, RegionSheet} from '../../../components';
import {useShowToast} from '../../../context/toast';
import {useRegions} from '../../../hooks/useRegions';
import {useIsOnline} from '../../../hooks/useStore';
import {useSubmission} from '../../../hooks/useSubmission';
import {formatApiError} from '../../../i18n/format';

export function HomeRegionRow({homeRegion}: {homeRegion: string}): ReactNode {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const isOnline = useIsOnline();
  const {formatRegion} = useRegions();
  const update = useSubmission(accountApi.updateAccount);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function saveRegion(region: string): Promise<void> {
    const {error} = await update.submit({body: {homeRegion: region}});
    showToast(error ? formatApiError(error) : t('profile.homeRegionSaved'));
  }

  return (
    <>
      <ListRow
        icon="home-city-outline"
        label={t('register.homeRegion')}
        detail={isOnline ? undefined : t('common.offline')}
        value={
          update.isSubmitting ? t('common.loading') : formatRegion(homeRegion)
        }
        onPress={isOnline ? () => setIsSheetOpen(true) : undefined}
      />
      {isSheetOpen && (
        <RegionSheet
          title={t('register.homeRegion')}
          value={homeRegion}
          onSelect={saveRegion}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
