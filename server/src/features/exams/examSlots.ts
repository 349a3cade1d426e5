import type {Knex} from 'knex';
import {
  addToDate,
  getBeijingDate,
  getBeijingDayStart,
  getFirstBookableDate,
  type ExamDate,
  type ExamScheduleQuery,
  type ExamSlot,
  type IsoDate,
} from '@lutong/contract';
import type {ExamSlotRow} from '../../db/rows/exams';
import type {Context} from '../common/context';
import {requireFound} from '../common/refusal';

type SlotWithRegion = ExamSlotRow & {region: string};

function toExamSlot(row: SlotWithRegion): ExamSlot {
  return {
    id: row.id,
    region: row.region,
    siteId: row.site_id,
    subject: row.subject,
    date: getBeijingDate(row.starts_at),
    startsAt: row.starts_at.toISOString(),
    capacity: row.capacity,
    booked: row.booked,
  };
}

function selectSlots({db}: Context): Knex.QueryBuilder {
  return db('exam_slots as slot')
    .join('exam_sites as site', 'site.id', 'site_id')
    .select('slot.*', 'site.region');
}

function filterBySchedule(
  {siteId, subject}: ExamScheduleQuery,
  today: IsoDate,
): Knex.QueryCallback {
  const firstDate = getFirstBookableDate(today);
  return query => {
    query
      .where({site_id: siteId, subject})
      .where('capacity', '>', 0)
      .where(filterByDates(firstDate, addToDate(firstDate, 1, 'years')));
  };
}

/** `endDate` is exclusive. */
function filterByDates(
  startDate: IsoDate,
  endDate: IsoDate,
): Knex.QueryCallback {
  return query => {
    query
      .where('starts_at', '>=', getBeijingDayStart(startDate))
      .where('starts_at', '<', getBeijingDayStart(endDate));
  };
}

export function listExamDates(
  {db, today}: Context,
  query: ExamScheduleQuery,
): Promise<ExamDate[]> {
  return db('exam_slots')
    .where(filterBySchedule(query, today))
    .select(
      db.raw(`
        (starts_at at time zone 'Asia/Shanghai')::date as date,
        sum(capacity - booked)::integer as "seatsLeft"`),
    )
    .groupBy('date')
    .orderBy('date');
}

export async function listExamSlots(
  context: Context,
  query: ExamScheduleQuery & {date: IsoDate},
): Promise<ExamSlot[]> {
  const rows: SlotWithRegion[] = await selectSlots(context)
    .where(filterBySchedule(query, context.today))
    .where(filterByDates(query.date, addToDate(query.date, 1, 'days')))
    .orderBy('starts_at');
  return rows.map(toExamSlot);
}

export async function getExamSlot(
  context: Context,
  slotId: string,
): Promise<ExamSlot> {
  const row = await selectSlots(context).where('slot.id', slotId).first();
  return toExamSlot(requireFound(row));
}
