import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  getCancellationDeadline,
  isCancellationOpen,
  type ExamBooking,
} from '@lutong/contract';
import {examsApi} from '../../../api/exams';
import {AppText, Notice, SubmitButton} from '../../../components';
import {useAskConfirmation} from '../../../context/dialog';
import {useShowToast} from '../../../context/toast';
import {useServerTime} from '../../../hooks/useServerTime';
import {useSubmission} from '../../../hooks/useSubmission';
import {formatOfficialTime} from '../../../i18n/format';

export function CancelBookingButton({
  booking,
}: {
  booking: ExamBooking;
}): ReactNode {
  const {t} = useTranslation();
  const askConfirmation = useAskConfirmation();
  const showToast = useShowToast();
  const cancellation = useSubmission(examsApi.cancelExamBooking);
  const {id, subject, startsAt} = booking;
  const isOpen = isCancellationOpen(startsAt, useServerTime());

  async function confirmAndCancel(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('exams.cancelTitle', {subject: t(`exams.subjects.${subject}`)}),
      message: t('exams.cancelMessage', {time: formatOfficialTime(startsAt)}),
      confirmLabel: t('exams.cancel'),
      cancelLabel: t('exams.keep'),
      isDestructive: true,
    });
    if (isConfirmed && (await cancellation.submit({params: {id}})).data) {
      showToast(t('exams.cancelled'));
    }
  }

  return (
    <>
      {isOpen ? (
        <AppText variant="caption" color="muted">
          {t('exams.cancellableUntil', {
            time: formatOfficialTime(getCancellationDeadline(startsAt)),
          })}
        </AppText>
      ) : (
        <Notice
          tone="warning"
          title={t('refusals.cancellation_closed')}
          detail={t('refusalHints.cancellation_closed')}
        />
      )}
      <SubmitButton
        variant="danger"
        label={t('exams.cancel')}
        submission={isOpen ? cancellation : undefined}
        isDisabled={!isOpen}
        onPress={confirmAndCancel}
      />
    </>
  );
}
