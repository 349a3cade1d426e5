export default `
create table applications (
  id uuid primary key default gen_random_uuid(),
  -- Also the reference that the applicant quotes.
  sequence bigint generated always as identity (start with 10000001) unique,
  person_id uuid not null references people,
  draft_id text,
  kind text not null,
  -- A licence or a vehicle, depending on kind.
  target_id uuid not null,
  record_at_submission json not null,
  region text not null,
  reason text not null,
  note text,
  attachment_ids uuid[] not null,
  -- The next three are set for deferrals. original_date precedes any earlier deferral.
  original_date date,
  due_date date,
  requested_date date check (requested_date > due_date),
  delivery_address text,
  pickup_office_id uuid references offices,
  state text not null check (state in
    ('submitted', 'under_review', 'approved', 'rejected', 'completed', 'withdrawn')),
  reviewer_id uuid references staff,
  reject_reason text check ((reject_reason is not null) = (state = 'rejected')),
  closure_cause text,
  history jsonb not null,
  submitted_at timestamptz not null,
  updated_at timestamptz not null,
  -- The desk queue of an open application. Replacements have no due date and sort last.
  queue text generated always as (case
    when state not in ('submitted', 'under_review', 'approved') then null
    when due_date is not null then 'deferrals'
    when state = 'approved' then 'issuing'
    else 'replacements'
  end) stored,
  queue_date date generated always as (coalesce(due_date, 'infinity')) stored
);
create index on applications (person_id, sequence);
create index on applications (updated_at);
create unique index on applications (person_id, draft_id) where draft_id is not null;
create unique index applications_one_open on applications (target_id, kind)
  where state in ('submitted', 'under_review', 'approved');
create index applications_region_queue on applications (region, queue, queue_date, sequence)
  where queue is not null;
create index applications_province_queue
  on applications ((left(region, 2) || '0000'), queue, queue_date, sequence) include (region)
  where queue is not null;
`;
