import {
  CLIENT_TIMEOUT_MS,
  MAX_LICENCE_POINTS,
  MAX_LINKED_VEHICLES,
} from '@lutong/contract';

const STORED_FACTS_SQL = `
  select 'linked ' || vehicle_id as fact from vehicle_links
  union all select 'linked ' || licence_id from licence_links
  union all select (entry ->> 'state') || ' ' || id from applications, jsonb_array_elements(history) entry
  union all select 'handled ' || id from violations where state <> 'unhandled'
  union all select 'booked ' || id from exam_bookings
  union all select 'cancelled ' || id from exam_bookings where state = 'cancelled'
  union all select 'refreshed ' || id from invoices, generate_series(1, refresh_count)
  union all select 'held ' || id from plate_candidates where state = 'held'`;

/** Each selects the rows that break its rule. */
const RULE_VIOLATIONS_SQL = {
  'At most 5 vehicles an account': `
    select from vehicle_links group by account_id having count(*) > ${MAX_LINKED_VEHICLES}`,
  'At most 12 points a licence': `
    select from violations where driver_licence_id is not null
    group by driver_licence_id having sum(points) > ${MAX_LICENCE_POINTS}`,
  // A journey withdraws only after both of its submissions, so withdrawn ones count.
  'One open application a kind and target': `
    select from applications group by kind, target_id having count(*) > 1`,
  'One reminder a change of state': `
    select from applications left join reminders on reminders.target_id = applications.id
    group by applications.id having count(reminders.id) <> jsonb_array_length(history) - 1`,
  'Seats equal bookings, within capacity': `
    select from exam_slots slot left join exam_bookings on slot_id = slot.id and state = 'booked'
    group by slot.id having count(slot_id) <> booked or booked > capacity`,
  'One booking a subject': `
    select from exam_bookings where state = 'booked' group by person_id having count(*) > 1`,
  'One held plate a VIN, one VIN a plate': `
    select from plate_candidates where state = 'held'
    group by grouping sets (vin, number) having count(*) > 1`,
};

/** The limits that the journeys contest, and the two outcomes that they retry. */
const EXPECTED_OUTCOMES = [
  'accepted',
  'vehicle_limit',
  'points_limit',
  'application_open',
  'slot_full',
  'subject_already_booked',
  'plate_already_held',
  'service_busy',
  'connection_lost',
];

export interface Check {
  name: string;
  figure: string | number;
  hasPassed: boolean;
}

export function checkZero(name: string, count: number): Check {
  return {name, figure: count, hasPassed: count === 0};
}

export function checkPositive(name: string, count: number): Check {
  return {name, figure: count, hasPassed: count > 0};
}

function formatSeconds(durationMs: number) {
  return `${(durationMs / 1000).toFixed(1)} s`;
}

/** How many of `facts` are not in `others`, counting repeats. */
function countSurplus(facts: string[], others: string[]) {
  const counts = new Map<string, number>();
  facts.forEach(fact => counts.set(fact, (counts.get(fact) ?? 0) + 1));
  others.forEach(fact => counts.set(fact, (counts.get(fact) ?? 0) - 1));
  return [...counts.values()].reduce(
    (total, count) => total + Math.max(count, 0),
    0,
  );
}

export async function checkDatabase(db, acknowledgedFacts: string[]) {
  const storedFacts = (await db.raw(STORED_FACTS_SQL)).rows.map(
    row => row.fact,
  );
  const checks = [
    checkPositive('Acknowledged writes', acknowledgedFacts.length),
    checkZero('Lost writes', countSurplus(acknowledgedFacts, storedFacts)),
    checkZero(
      'Doubled or unacknowledged writes',
      countSurplus(storedFacts, acknowledgedFacts),
    ),
  ];
  for (const [rule, sql] of Object.entries(RULE_VIOLATIONS_SQL)) {
    checks.push(checkZero(`Breaches: ${rule}`, (await db.raw(sql)).rowCount));
  }
  return checks;
}

export function checkAttempts(attempts): Check[] {
  const outcomes = attempts.map(({outcome}) => outcome);
  const longestMs = attempts.reduce(
    (longest, {startMs, endMs}) => Math.max(longest, endMs - startMs),
    0,
  );
  return [
    ...[...new Set([...EXPECTED_OUTCOMES, ...outcomes])].map(outcome => {
      const checkCount = EXPECTED_OUTCOMES.includes(outcome)
        ? checkPositive
        : checkZero;
      return checkCount(
        `Requests ending in ${outcome}`,
        outcomes.filter(other => other === outcome).length,
      );
    }),
    {
      name: 'Longest request',
      figure: formatSeconds(longestMs),
      hasPassed: longestMs < CLIENT_TIMEOUT_MS,
    },
  ];
}

export function checkRecovery({name, recoveryMs}): Check {
  return {
    name: `Resumed after: ${name}`,
    figure: recoveryMs === null ? 'no' : formatSeconds(recoveryMs),
    hasPassed: recoveryMs !== null,
  };
}
