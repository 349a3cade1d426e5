import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  findSlotRefusal,
  getBeijingDate,
  isCancellationOpen,
  type ExamSlot,
  type Page,
} from '@lutong/contract';
import {
  ChoiceCard,
  Column,
  FieldFrame,
  Notice,
  ResourcePlaceholder,
} from '../../../components';
import type {Resource} from '../../../hooks/useResource';
import {useServerTime} from '../../../hooks/useServerTime';
import {formatSeatsLeft, formatStartTime} from '../examFormat';

interface SlotChoicesProps {
  slots: Resource<Page<ExamSlot>>;
  selectedSlot: ExamSlot | undefined;
  onChange(slotId: string): void;
}

export function SlotChoices({
  slots,
  selectedSlot,
  onChange,
}: SlotChoicesProps): ReactNode {
  const {t} = useTranslation();
  const nowMs = useServerTime();
  if (!slots.data) {
    return <ResourcePlaceholder resource={slots} />;
  }
  if (slots.data.items.length === 0) {
    return <Notice tone="muted" title={t('exams.noSlotsTitle')} />;
  }
  return (
    <>
      <FieldFrame label={t('exams.time')}>
        <Column gap="sm" role="radiogroup" aria-label={t('exams.time')}>
          {slots.data.items.map(slot => (
            <ChoiceCard
              key={slot.id}
              label={formatStartTime(slot.startsAt)}
              detail={formatSeatsLeft(slot.capacity - slot.booked)}
              isSelected={slot.id === selectedSlot?.id}
              isDisabled={findSlotRefusal(slot, getBeijingDate(nowMs)) !== null}
              onPress={() => onChange(slot.id)}
            />
          ))}
        </Column>
      </FieldFrame>
      {selectedSlot && !isCancellationOpen(selectedSlot.startsAt, nowMs) && (
        <Notice
          tone="warning"
          title={t('exams.finalTitle')}
          detail={t('exams.finalHint')}
        />
      )}
    </>
  );
}
