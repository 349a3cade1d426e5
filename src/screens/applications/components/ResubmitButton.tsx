import type {ReactNode} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  isDeferral,
  OBLIGATION_BY_KIND,
  type Application,
  type DeferralApplication,
} from '@lutong/contract';
import {applicationsApi} from '../../../api/applications';
import {Button} from '../../../components';
import {useAskConfirmation} from '../../../context/dialog';
import {usePagedResource} from '../../../hooks/useResource';
import {useStoreDispatch, useStoreSelector} from '../../../hooks/useStore';
import {createCorrectionDraft, draftSaved} from '../../../store/deferralDrafts';

/** A rejection after a renewal, revocation or sale leaves nothing to correct. */
export function isCorrectable({state, closureCause}: Application): boolean {
  return (
    state === 'rejected' &&
    (closureCause === null || closureCause === 'date_not_allowed')
  );
}

/** The newest later request for the same thing, unless it was withdrawn. */
function useSuccessor({
  kind,
  targetId,
  reference,
}: Application): Application | undefined {
  const {data} = usePagedResource(applicationsApi.listApplications, {
    query: {},
  });
  return data?.find(
    other =>
      other.kind === kind &&
      other.targetId === targetId &&
      other.state !== 'withdrawn' &&
      Number(other.reference) > Number(reference),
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
  const successor = useSuccessor(application);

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

  if (successor) {
    return (
      <Button
        variant="secondary"
        label={t('applications.viewSuccessor')}
        onPress={() =>
          navigation.navigate('ApplicationDetail', {
            applicationId: successor.id,
          })
        }
      />
    );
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
