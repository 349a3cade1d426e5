import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  getCancellationDeadline,
  isCancellationOpen,
  type ExamSlot,
} from '@lutong/contract';
import {examsApi} from '../../api/exams';
import {useAskConfirmation} from '../../context/dialog';
import {useShowToast} from '../../context/toast';
import {usePagedResource} from '../../hooks/useResource';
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
  const bookings = usePagedResource(examsApi.listExamBookings, {query: {}});
  const [sentSlotId, setSentSlotId] = useState<string>();

  function finishBooking(): void {
    showToast(t('exams.booked'));
    onBooked();
  }

  // After a lost response, the user's own booking could make the slot look full.
  const isBookedDespiteError =
    status.error !== undefined &&
    bookings.data?.some(
      ({slotId, state}) => slotId === sentSlotId && state === 'booked',
    );
  const recoverBooking = useEffectEvent(finishBooking);
  useEffect(() => {
    if (isBookedDespiteError) {
      recoverBooking();
    }
  }, [isBookedDespiteError]);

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
    if (!isConfirmed) {
      return;
    }
    setSentSlotId(slot.id);
    const {data} = await submit({body: {slotId: slot.id}});
    if (data) {
      finishBooking();
    }
  }

  return {...status, confirmAndBook};
}
