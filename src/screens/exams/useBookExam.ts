import {useTranslation} from 'react-i18next';
import {
  getCancellationDeadline,
  isCancellationOpen,
  type ExamSlot,
} from '@lutong/contract';
import {examsApi} from '../../api/exams';
import {useAskConfirmation} from '../../context/dialog';
import {useShowToast} from '../../context/toast';
import {useServerTime} from '../../hooks/useServerTime';
import {useSubmission, type SubmissionStatus} from '../../hooks/useSubmission';
import {formatOfficialTime} from '../../i18n/format';

interface ExamSubmission extends SubmissionStatus {
  confirmAndBook(slot: ExamSlot): Promise<void>;
  clearError(): void;
}

export function useBookExam(onBooked: () => void): ExamSubmission {
  const {t} = useTranslation();
  const askConfirmation = useAskConfirmation();
  const showToast = useShowToast();
  const nowMs = useServerTime();
  const {submit, ...status} = useSubmission(examsApi.bookExam);

  function formatCancellationTerms(startsAt: string): string {
    const time = formatOfficialTime(getCancellationDeadline(startsAt));
    return isCancellationOpen(startsAt, nowMs)
      ? t('exams.cancellableUntil', {time})
      : t('exams.finalTitle');
  }

  async function confirmAndBook(slot: ExamSlot): Promise<void> {
    const subject = t(`exams.subjects.${slot.subject}`);
    const isConfirmed = await askConfirmation({
      title: t('exams.confirmTitle', {subject}),
      message: `${formatOfficialTime(slot.startsAt)}\n\n${formatCancellationTerms(slot.startsAt)}`,
      confirmLabel: t('exams.confirmAction'),
    });
    if (isConfirmed && (await submit({body: {slotId: slot.id}})).data) {
      showToast(t('exams.booked', {subject}));
      onBooked();
    }
  }

  return {...status, confirmAndBook};
}
