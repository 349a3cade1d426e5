import {
  findSlotRefusal,
  isCancellationOpen,
  isWithinRegion,
  type ExamBooking,
  type ExamSlot,
} from '@lutong/contract';
import type {AccountContext} from '../common/context';
import {Refusal} from '../common/refusal';
import {requireFeatureEnabled} from '../regions/regions';
import {getExamBooking, listActiveBookings} from './examBookings';
import {getExamRegion} from './examSites';
import {getExamSlot} from './examSlots';

async function requireSlotInExamRegion(
  context: AccountContext,
  slot: ExamSlot,
): Promise<void> {
  const region = await getExamRegion(context);
  await requireFeatureEnabled(context, 'exams', region);
  if (!isWithinRegion(slot.region, region)) {
    throw new Refusal('slot_outside_region');
  }
  // A province includes its cities' sites, but a city may have exams disabled.
  if (slot.region !== region) {
    await requireFeatureEnabled(context, 'exams', slot.region);
  }
}

async function reserveSeat(
  {db, today}: AccountContext,
  slot: ExamSlot,
): Promise<void> {
  const refusalCode = findSlotRefusal(slot, today);
  if (refusalCode) {
    throw new Refusal(refusalCode);
  }
  const rowCount = await db('exam_slots')
    .where({id: slot.id})
    .whereRaw('booked < capacity')
    .increment('booked');
  if (rowCount === 0) {
    throw new Refusal('slot_full');
  }
}

/** Runs as a business write, whose account lock keeps one active booking per subject. */
export async function bookExam(
  context: AccountContext,
  slotId: string,
): Promise<ExamBooking> {
  const {db, now, account} = context;
  const slot = await getExamSlot(context, slotId);
  await requireSlotInExamRegion(context, slot);
  const activeBookings = await listActiveBookings(context);
  if (activeBookings.some(({subject}) => subject === slot.subject)) {
    throw new Refusal('subject_already_booked');
  }
  await reserveSeat(context, slot);
  const [{id}] = await db('exam_bookings')
    .insert({
      person_id: account.personId,
      slot_id: slotId,
      state: 'booked',
      created_at: now,
      updated_at: now,
    })
    .returning('id');
  return getExamBooking(context, id);
}

/** Runs as a business write, whose account lock frees the seat only once. */
export async function cancelExamBooking(
  context: AccountContext,
  bookingId: string,
): Promise<ExamBooking> {
  const {db, now} = context;
  const booking = await getExamBooking(context, bookingId);
  if (booking.state === 'cancelled') {
    return booking;
  }
  if (!isCancellationOpen(booking.startsAt, now.getTime())) {
    throw new Refusal('cancellation_closed');
  }
  await db('exam_bookings')
    .where({id: bookingId})
    .update({state: 'cancelled', updated_at: now});
  await db('exam_slots').where({id: booking.slotId}).decrement('booked');
  return {...booking, state: 'cancelled'};
}
