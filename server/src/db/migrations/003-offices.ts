export default `
create extension if not exists cube;

-- lat and lng are GCJ-02. Chord lengths between unit vectors sort exactly as
-- great-circle distances do, which distances in degrees do not.
create table offices (
  id uuid primary key default gen_random_uuid(),
  code text not null unique,
  region text not null,
  name text not null,
  address text not null,
  phone text,
  lat double precision not null,
  lng double precision not null,
  unit_vector cube generated always as (
    cube(array[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)])
  ) stored,
  business_types text[] not null,
  weekly_hours jsonb not null,
  active boolean not null default true
);
create index on offices (region, code) where active;
create index offices_nearest on offices using gist (unit_vector);

-- Null intervals mark a cancelled exception.
create table office_exceptions (
  office_code text not null references offices (code),
  date date not null,
  intervals jsonb,
  note text,
  primary key (office_code, date)
);

create table calendar_days (
  date date primary key,
  kind text not null check (kind in ('holiday', 'workday', 'regular')),
  name_zh text not null,
  name_en text not null
);
`;
