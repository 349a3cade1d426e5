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
  updated_at timestamptz not null
);
create index on applications (person_id, sequence);
create index on applications (updated_at);
create unique index on applications (person_id, draft_id) where draft_id is not null;
create unique index applications_one_open on applications (target_id, kind)
  where state in ('submitted', 'under_review', 'approved');
create index applications_queue on applications (coalesce(due_date, 'infinity'), sequence)
  where state in ('submitted', 'under_review', 'approved');
-- For a reviewer whose regions hold few of the open applications.
create index on applications (region)
  where state in ('submitted', 'under_review', 'approved');
create index on applications ((left(region, 2) || '0000'))
  where state in ('submitted', 'under_review', 'approved');
`;
