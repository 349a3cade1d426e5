import type {Knex} from 'knex';
import type {ExamBooking, Page} from '@lutong/contract';
import type {ExamBookingRow, ExamSlotRow} from '../../db/rows/exams';
import type {AccountContext} from '../common/context';
import {readPageBySequence} from '../common/paging';
import {requireFound} from '../common/refusal';

type BookingWithSlot = ExamBookingRow &
  Pick<ExamSlotRow, 'subject' | 'starts_at'> & {name: string; address: string};

function toExamBooking(row: BookingWithSlot, accountId: string): ExamBooking {
  return {
    id: row.id,
    userId: accountId,
    slotId: row.slot_id,
    state: row.state,
    createdAt: row.created_at.toISOString(),
    subject: row.subject,
    startsAt: row.starts_at.toISOString(),
    siteName: row.name,
    siteAddress: row.address,
  };
}

function selectOwnBookings({db, account}: AccountContext): Knex.QueryBuilder {
  return (
    db('exam_bookings as booking')
      .join('exam_slots as slot', 'slot.id', 'slot_id')
      .join('exam_sites as site', 'site.id', 'site_id')
      .where({person_id: account.personId})
      // An unverified account may have claimed another person's ID number.
      .whereRaw('?', [account.verification === 'verified'])
      .select('booking.*', 'subject', 'starts_at', 'name', 'address')
  );
}

/** The SQL form of `isBookingActive`. */
function filterActive(now: Date): Knex.QueryCallback {
  return query => {
    query.where({state: 'booked'}).where('starts_at', '>', now);
  };
}

export async function listActiveBookings(
  context: AccountContext,
): Promise<ExamBooking[]> {
  const rows: BookingWithSlot[] = await selectOwnBookings(context)
    .where(filterActive(context.now))
    .orderBy('starts_at');
  return rows.map(row => toExamBooking(row, context.account.id));
}

/** The first page starts with the active bookings, of which there are at most four. */
export async function listExamBookings(
  context: AccountContext,
  after: string | undefined,
): Promise<Page<ExamBooking>> {
  const active = after ? [] : await listActiveBookings(context);
  const history = await readPageBySequence(
    selectOwnBookings(context).whereNot(filterActive(context.now)),
    after,
    (row: BookingWithSlot) => toExamBooking(row, context.account.id),
  );
  return {...history, items: [...active, ...history.items]};
}

export async function getExamBooking(
  context: AccountContext,
  bookingId: string,
): Promise<ExamBooking> {
  const row = await selectOwnBookings(context)
    .where('booking.id', bookingId)
    .first();
  return toExamBooking(requireFound(row), context.account.id);
}
