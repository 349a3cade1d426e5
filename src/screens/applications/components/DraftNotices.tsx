import type {ReactNode} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  getDeferralEligibility,
  getDeferralKind,
  OBLIGATIONS,
} from '@lutong/contract';
import {Button, Notice} from '../../../components';
import {useToday} from '../../../hooks/useServerTime';
import {useSavedHome, useStoreSelector} from '../../../hooks/useStore';

/** Lists the drafts that can still be sent, so that none is mistaken for a request. */
export function DraftNotices(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const licence = useSavedHome()?.licence;
  const drafts = useStoreSelector(state => state.deferralDrafts);

  return OBLIGATIONS.filter(
    obligation =>
      drafts[obligation] &&
      licence &&
      getDeferralEligibility(licence, obligation, today).status === 'eligible',
  ).map(obligation => (
    <Notice
      key={obligation}
      tone="warning"
      icon="file-edit-outline"
      title={t('deferrals.draftNotSent')}
      detail={t(`applicationKinds.${getDeferralKind(obligation)}`)}>
      <Button
        variant="inline"
        label={t('deferrals.resumeDraft')}
        onPress={() => navigation.navigate('DeferralRequest', {obligation})}
      />
    </Notice>
  ));
}
