import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  createRequestedDateSchema,
  getDeferralKind,
  type DeferralReason,
  type DeferralWindow,
  type Licence,
  type Obligation,
} from '@lutong/contract';
import {
  AttachmentField,
  CheckboxRow,
  Column,
  ExistingApplicationLink,
  FieldError,
  ListGroup,
  ListRow,
  Section,
  SubmitButton,
} from '../../../../components';
import type {ApplicationSubmission} from '../../../../hooks/useApplicationSubmission';
import {formatDate, formatLocalDeadline} from '../../../../i18n/format';
import type {DeferralStep} from '../../../../store/deferralDrafts';
import {formatDateError} from '../../optionText';
import type {DraftEditor} from '../../useDeferralDraft';
import {getDeferralGate} from '../../deferralOptions';
import {CancellationWarning} from '../CancellationWarning';
import {StepScreen} from './StepScreen';

interface ReviewStepProps extends DraftEditor {
  reason: DeferralReason;
  licence: Licence;
  option: DeferralWindow & {obligation: Obligation};
  submission: ApplicationSubmission;
  onSend(): void;
}

export function ReviewStep({
  draft,
  attachments,
  updateDraft,
  reason,
  licence,
  option,
  submission,
  onSend,
}: ReviewStepProps): ReactNode {
  const {t} = useTranslation();
  // Not part of the draft: the user acknowledges at the moment of sending.
  const [acknowledged, setAcknowledged] = useState(false);
  const [hasPressedSubmit, setHasPressedSubmit] = useState(false);
  // The date of a resumed draft may have left the allowed range.
  const requestedDate = createRequestedDateSchema(option.range).safeParse(
    draft.requestedDate,
  ).data;

  function createStepOpener(step: DeferralStep): (() => void) | undefined {
    return submission.isSubmitting ? undefined : () => updateDraft({step});
  }

  function sendRequest(): void {
    setHasPressedSubmit(true);
    if (acknowledged && requestedDate && draft.photos.length > 0) {
      const request = {
        kind: getDeferralKind(option.obligation),
        targetId: licence.id,
        reason,
        note: draft.note,
        requestedDate,
        acknowledged,
        draftId: draft.id,
      };
      onSend();
      submission.submit(ids => ({...request, attachments: ids}), draft.id);
    }
  }

  return (
    <StepScreen
      step="review"
      draft={draft}
      footer={
        <>
          <CheckboxRow
            label={t('deferralRequest.acknowledgement')}
            isChecked={acknowledged}
            error={
              hasPressedSubmit && !acknowledged
                ? t('inputErrors.acknowledgement_required')
                : undefined
            }
            onChange={setAcknowledged}
          />
          <SubmitButton
            label={t('applications.submit')}
            gate={getDeferralGate(licence, option.dueDate)}
            submission={submission}
            onPress={sendRequest}
          />
          <ExistingApplicationLink error={submission.error} />
        </>
      }>
      <Column>
        <ListGroup>
          <ListRow
            label={t(`deadlines.${option.obligation}`)}
            detail={t('deferrals.due', {date: formatDate(option.dueDate)})}
            onPress={createStepOpener('type')}
          />
          <ListRow
            label={t('deferralRequest.newDate')}
            value={
              requestedDate ? formatDate(requestedDate) : draft.requestedDate
            }
            detail={requestedDate && formatLocalDeadline(requestedDate)}
            onPress={createStepOpener('date')}
          />
          <ListRow
            label={t('applications.reason')}
            value={t(`applicationReasons.${reason}`)}
            detail={draft.note.trim()}
            onPress={createStepOpener('reason')}
          />
        </ListGroup>
        {!requestedDate && (
          <FieldError
            message={formatDateError('date_out_of_range', option.range, t)}
          />
        )}
        <CancellationWarning dueDate={option.dueDate} />
      </Column>
      <Section title={t('applications.proof')}>
        <AttachmentField
          attachments={attachments}
          reportsEmpty
          isLocked={submission.isSubmitting}
        />
      </Section>
    </StepScreen>
  );
}
