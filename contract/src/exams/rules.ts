import {addToDate, HOUR_MS, type IsoDate} from '../common/dates';
import type {ExamBooking, ExamSlot} from './schemas';

const MIN_BOOKING_LEAD_DAYS = 1;
const CANCELLATION_NOTICE_MS = 24 * HOUR_MS;

export function getFirstBookableDate(today: IsoDate): IsoDate {
  return addToDate(today, MIN_BOOKING_LEAD_DAYS, 'days');
}

/** Null means that the slot is bookable. */
export function findSlotRefusal(
  slot: ExamSlot,
  today: IsoDate,
): 'slot_closed' | 'slot_full' | null {
  if (slot.date < getFirstBookableDate(today)) {
    return 'slot_closed';
  }
  return slot.booked < slot.capacity ? null : 'slot_full';
}

/** The last instant at which cancelling is allowed, in Unix milliseconds. */
export function getCancellationDeadline(startsAt: string): number {
  return Date.parse(startsAt) - CANCELLATION_NOTICE_MS;
}

export function isCancellationOpen(startsAt: string, nowMs: number): boolean {
  return nowMs <= getCancellationDeadline(startsAt);
}

/** A booking stops being active when its exam starts, with or without a result. */
export function isBookingActive(booking: ExamBooking, nowMs: number): boolean {
  return booking.state === 'booked' && Date.parse(booking.startsAt) > nowMs;
}
