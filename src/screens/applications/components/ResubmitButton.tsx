import type {ReactNode} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  isDeferral,
  OBLIGATION_BY_KIND,
  type Application,
  type DeferralApplication,
} from '@lutong/contract';
import {Button} from '../../../components';
import {useAskConfirmation} from '../../../context/dialog';
import {useStoreDispatch, useStoreSelector} from '../../../hooks/useStore';
import {createCorrectionDraft, draftSaved} from '../../../store/deferralDrafts';

/** A rejection after a renewal, revocation or sale leaves nothing to correct. */
export function isCorrectable({state, closureCause}: Application): boolean {
  return (
    state === 'rejected' &&
    (closureCause === null || closureCause === 'date_not_allowed')
  );
}

export function ResubmitButton({
  application,
}: {
  application: Application;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const askConfirmation = useAskConfirmation();
  const drafts = useStoreSelector(state => state.deferralDrafts);

  async function correctDeferral(rejected: DeferralApplication): Promise<void> {
    const obligation = OBLIGATION_BY_KIND[rejected.kind];
    const shouldStartDraft =
      !drafts[obligation] ||
      (await askConfirmation({
        title: t('applications.replaceDraft.title'),
        message: t('applications.replaceDraft.message'),
        confirmLabel: t('applications.replaceDraft.confirm'),
        cancelLabel: t('deferrals.resumeDraft'),
        isDestructive: true,
      }));
    if (shouldStartDraft) {
      dispatch(
        draftSaved({obligation, draft: createCorrectionDraft(rejected)}),
      );
    }
    navigation.navigate('DeferralRequest', {obligation});
  }

  return (
    <Button
      icon="file-edit-outline"
      label={t('applications.resubmit')}
      onPress={() =>
        isDeferral(application)
          ? correctDeferral(application)
          : navigation.navigate('Replacement', {rejected: application})
      }
    />
  );
}
