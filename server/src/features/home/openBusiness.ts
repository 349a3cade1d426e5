import {OPEN_APPLICATION_STATES} from '@lutong/contract';

// Until the account is verified, its person_id is only a claim.
const VERIFIED_PERSON_SQL = `case when account.verification = 'verified' then account.person_id end`;
const OPEN_STATES_SQL = OPEN_APPLICATION_STATES.map(state => `'${state}'`).join(
  ', ',
);

export const OPEN_BUSINESS_SQL = `
  select json_build_object(
    'deferrals', coalesce(
      json_agg(json_build_object('id', id, 'kind', kind)) filter (where kind like 'defer%'), '[]'),
    'replacementCount', count(*) filter (where kind like 'reissue%'),
    'examCount', (
      select count(*) from exam_bookings join exam_slots slot on slot.id = slot_id
      where person_id = ${VERIFIED_PERSON_SQL} and state = 'booked' and starts_at > request.now),
    'plateCount', (
      select count(*) from plate_candidates
      where person_id = ${VERIFIED_PERSON_SQL} and state = 'held' and held_until > request.now))
  from applications
  where person_id = ${VERIFIED_PERSON_SQL} and state in (${OPEN_STATES_SQL})`;

/** The regions of the invoices whose vehicles are not registered yet. */
export const INVOICE_REGIONS_SQL = `
  select distinct region from invoices
  where buyer_person_id = ${VERIFIED_PERSON_SQL}
    and not exists (select from vehicles where vin = invoices.vin)`;
