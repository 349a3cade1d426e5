import type {ReactNode} from 'react';
import {getUrgency, type IsoDate, type Urgency} from '@lutong/contract';
import {useToday} from '../../hooks/useServerTime';
import {formatDaysLeft} from '../../i18n/format';
import type {Tone} from '../../theme/colors';
import {StatusChip} from '../basic/StatusChip';

const URGENCY_TONES: Record<Urgency, Tone> = {
  overdue: 'danger',
  soon: 'warning',
  later: 'muted',
};

export const DEADLINE_ICONS = {
  inspection: 'car-wrench',
  insurance: 'shield-car',
  renewal: 'card-account-details-outline',
  review: 'clipboard-check-outline',
  medical: 'stethoscope',
} as const;

export function DueChip({date}: {date: IsoDate}): ReactNode {
  const today = useToday();
  return (
    <StatusChip
      label={formatDaysLeft(date, today)}
      tone={URGENCY_TONES[getUrgency(date, today)]}
    />
  );
}
