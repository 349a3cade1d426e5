import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Divider} from 'react-native-paper';
import {
  isBookingActive,
  type ExamBooking,
  type ExamBookingState,
} from '@lutong/contract';
import {
  AppText,
  Card,
  Column,
  Icon,
  Row,
  StatusChip,
} from '../../../components';
import {useServerTime} from '../../../hooks/useServerTime';
import {formatOfficialTime} from '../../../i18n/format';
import type {Tone} from '../../../theme/colors';
import {CancelBookingButton} from './CancelBookingButton';

const STATUS_TONES: Record<ExamBookingState | 'awaiting_result', Tone> = {
  booked: 'accent',
  awaiting_result: 'warning',
  cancelled: 'muted',
  attended: 'success',
  absent: 'danger',
};

export function BookingCard({booking}: {booking: ExamBooking}): ReactNode {
  const {t} = useTranslation();
  const isActive = isBookingActive(booking, useServerTime());
  const status =
    booking.state === 'booked' && !isActive ? 'awaiting_result' : booking.state;
  return (
    <Card>
      <Row isSpread gap="sm">
        <AppText variant="title" role="heading">
          {t(`exams.subjects.${booking.subject}`)}
        </AppText>
        <StatusChip
          label={t(`exams.status.${status}`)}
          tone={STATUS_TONES[status]}
        />
      </Row>
      <Row gap="sm">
        <Icon name="clock-outline" size={18} />
        <AppText>{formatOfficialTime(booking.startsAt)}</AppText>
      </Row>
      <Row gap="sm">
        <Icon name="map-marker-outline" size={18} />
        <Column gap="xs" isFlexible>
          <AppText>{booking.siteName}</AppText>
          <AppText variant="caption" color="muted" selectable>
            {booking.siteAddress}
          </AppText>
        </Column>
      </Row>
      {isActive && (
        <>
          <Divider />
          {/* The key resets the button's state when the row is recycled. */}
          <CancelBookingButton key={booking.id} booking={booking} />
        </>
      )}
    </Card>
  );
}
