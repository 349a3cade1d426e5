export default `
create table exam_sites (
  id uuid primary key default gen_random_uuid(),
  code text not null unique,
  region text not null,
  name text not null,
  address text not null
);
create index on exam_sites (region);
create index on exam_sites ((left(region, 2) || '0000'));

create table exam_slots (
  id uuid primary key default gen_random_uuid(),
  site_id uuid not null references exam_sites,
  subject integer not null check (subject between 1 and 4),
  starts_at timestamptz not null,
  capacity integer not null,
  booked integer not null default 0 check (booked between 0 and capacity),
  unique (site_id, subject, starts_at)
);

create table exam_bookings (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  person_id uuid not null references people,
  slot_id uuid not null references exam_slots,
  state text not null check (state in ('booked', 'cancelled', 'attended', 'absent')),
  created_at timestamptz not null,
  updated_at timestamptz not null
);
create index on exam_bookings (person_id, sequence);
create index on exam_bookings (updated_at);
create unique index on exam_bookings (slot_id, person_id) where state <> 'cancelled';
`;
