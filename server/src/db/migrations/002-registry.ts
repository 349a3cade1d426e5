export default `
create table vehicles (
  id uuid primary key default gen_random_uuid(),
  vin text collate "C" not null unique,
  plate_number text collate "C" not null,
  plate_type text not null,
  model text not null,
  region text not null,
  owner_name text not null,
  owner_person_id uuid not null,
  owned_since date not null,
  status text not null,
  inspection_due date not null,
  insurance_due date not null
);
create index on vehicles (owner_person_id);
create index on vehicles (plate_number);

create table vehicle_links (
  vehicle_id uuid primary key references vehicles,
  account_id uuid not null references accounts on delete cascade,
  bound_at timestamptz not null
);
create index on vehicle_links (account_id);

create table licences (
  id uuid primary key default gen_random_uuid(),
  person_id uuid not null unique,
  holder_name text not null,
  file_number text not null,
  class text not null,
  region text not null,
  valid_until date,
  review_due date,
  medical_due date,
  status text not null,
  points_used integer not null,
  as_of timestamptz not null
);

create table licence_links (
  licence_id uuid primary key references licences,
  account_id uuid not null unique references accounts on delete cascade,
  -- The points at the last check, so that only a rise creates a reminder.
  last_points_used integer not null default 0
);

-- Every deferral ever granted. applyDeferrals decides which are in force.
create table licence_deferrals (
  sequence bigint generated always as identity primary key,
  licence_id uuid not null references licences,
  obligation text not null,
  original_date date not null,
  deferred_until date not null check (deferred_until > original_date),
  granted_at timestamptz not null
);
create index on licence_deferrals (licence_id);

create type violation_state as enum ('unhandled', 'handled_unpaid', 'paid');

create table violations (
  id uuid primary key default gen_random_uuid(),
  number text collate "C" not null unique,
  vehicle_id uuid not null references vehicles,
  -- The plate at import, so that a seller never learns the buyer's new plate.
  plate_number text not null,
  occurred_at timestamptz not null,
  place text not null,
  region text not null,
  code text not null,
  description text not null,
  fine integer not null,
  points integer not null,
  state violation_state not null,
  evidence_photo_ids uuid[] not null default '{}',
  -- The next three are set only when the violation was handled in Lutong.
  handler_person_id uuid references people,
  driver_licence_id uuid references licences,
  handled_at timestamptz,
  payment_ref text,
  -- When it was last handled or paid in Lutong. Imports leave it alone.
  updated_at timestamptz
);
create index on violations (updated_at) where updated_at is not null;
create index on violations (vehicle_id, occurred_at);
create index on violations (region);
create index on violations (handler_person_id) where handler_person_id is not null;
create index on violations (driver_licence_id) where driver_licence_id is not null;
`;
