export default `
create table invoices (
  id uuid primary key default gen_random_uuid(),
  vin text collate "C" not null unique,
  number text not null,
  issued_on date not null,
  buyer_person_id uuid not null,
  model text not null,
  plate_type text not null,
  region text not null,
  -- The next three are written by plate picking, never by an import.
  last_offered_numbers text[] not null default '{}',
  refresh_date date,
  refresh_count integer not null default 0
);
create index on invoices (buyer_person_id);

create table plate_series (
  id integer generated always as identity primary key,
  plate_type text not null,
  first_number text collate "C" not null,
  last_number text collate "C" not null,
  -- A number of the series with %s for each digit, as format() takes it.
  template text not null,
  region text not null,
  status text not null check (status in ('open', 'closed')),
  unique (plate_type, first_number)
);
create index on plate_series (template);

-- The numbers of the open series that are on no vehicle.
create table plate_pool (
  number text collate "C" not null,
  plate_type text not null,
  series_id integer not null references plate_series,
  region text not null,
  random_key double precision not null default random(),
  primary key (number, plate_type)
);
create index on plate_pool (region, plate_type, random_key);
create index on plate_pool (series_id);

-- One token for each character and its position. A wildcard gives none, so a
-- number matches a pattern when it has all of the pattern's tokens.
create function list_serial_tokens(region text, serial text) returns text[]
language sql immutable as $$
  select array(
    select region || ordinal::text || symbol
    from unnest(string_to_array(serial, null)) with ordinality symbols (symbol, ordinal)
    where symbol ~ '[A-Z0-9]')
$$;
create index on plate_pool using gin (list_serial_tokens(region, substr(number, 3)));

-- A released offer is deleted, so every row in another state is or was a hold.
create table plate_candidates (
  id uuid primary key default gen_random_uuid(),
  person_id uuid not null references people,
  vin text collate "C" not null references invoices (vin),
  number text collate "C" not null,
  plate_type text not null,
  region text not null,
  state text not null check (state in ('offered', 'held', 'used', 'expired')),
  end_reason text,
  held_until timestamptz not null,
  updated_at timestamptz not null
);
create index on plate_candidates (person_id, held_until);
create index on plate_candidates (vin);
create index on plate_candidates (updated_at);
create index on plate_candidates (held_until) where state in ('offered', 'held');
create unique index plate_candidates_one_per_number on plate_candidates (number, plate_type)
  where state in ('offered', 'held');
create unique index plate_candidates_one_hold_per_vin on plate_candidates (vin)
  where state = 'held';
`;
