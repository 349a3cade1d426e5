import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {DeferralReason} from '@lutong/contract';
import {AppText, AttachmentField, Column, Notice} from '../../../../components';
import type {DraftEditor} from '../../useDeferralDraft';
import {StepButtons, StepScreen} from './StepScreen';

/** Does not wait for the uploads: they go on during the next steps. */
export function ProofStep({
  draft,
  attachments,
  updateDraft,
  reason,
}: DraftEditor & {reason: DeferralReason}): ReactNode {
  const {t} = useTranslation();
  const [hasPressedContinue, setHasPressedContinue] = useState(false);

  function continueToDate(): void {
    setHasPressedContinue(true);
    if (draft.photos.length > 0) {
      updateDraft({step: 'date'});
    }
  }

  return (
    <StepScreen
      step="proof"
      draft={draft}
      footer={
        <StepButtons
          onPrevious={() => updateDraft({step: 'reason'})}
          onContinue={continueToDate}
        />
      }>
      <Column gap="lg">
        <AppText>{t(`deferralRequest.proof.${reason}`)}</AppText>
        <AttachmentField
          attachments={attachments}
          reportsEmpty={hasPressedContinue}
        />
      </Column>
      <Notice
        tone="accent"
        icon="lightbulb-outline"
        title={t('deferralRequest.tipsTitle')}
        detail={t('deferralRequest.tips')}
      />
    </StepScreen>
  );
}
