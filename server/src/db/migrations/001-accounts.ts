export default `
create table instance (
  environment text not null,
  key_fingerprint text not null,
  last_daily_run date
);

create table cities (
  code text primary key,
  name_zh text not null,
  name_en text not null
);

create table region_features (
  region text not null,
  feature text not null,
  enabled boolean not null,
  primary key (region, feature)
);

-- id is a keyed digest of the ID number. Only people who registered have a row.
create table people (
  id uuid primary key,
  sealed_id_number bytea not null
);

create table photos (
  id uuid primary key default gen_random_uuid(),
  sender_person_id uuid references people,
  attached boolean not null,
  jpeg bytea not null,
  created_at timestamptz not null
);
alter table photos alter jpeg set storage external;
create index on photos (sender_person_id) where sender_person_id is not null;
create index on photos (created_at) where not attached;

create table accounts (
  id uuid primary key default gen_random_uuid(),
  phone text unique,
  person_id uuid not null references people,
  name text not null,
  id_number_masked text not null,
  home_region text not null,
  verification text not null
    check (verification in ('pending_verification', 'verified', 'rejected')),
  reject_reason text,
  -- Also identifies the identity claim: every correction replaces the photo.
  face_photo_id uuid unique references photos,
  claim_submitted_at timestamptz,
  created_at timestamptz not null,
  last_used_at timestamptz not null
);
create index on accounts (person_id);
create unique index accounts_one_verified_per_person on accounts (person_id)
  where verification = 'verified';
create index accounts_region_queue on accounts (home_region, claim_submitted_at, id)
  where verification = 'pending_verification' and face_photo_id is not null;
create index accounts_province_queue
  on accounts ((left(home_region, 2) || '0000'), claim_submitted_at, id) include (home_region)
  where verification = 'pending_verification' and face_photo_id is not null;

create table sessions (
  token_hash bytea primary key,
  phone text not null,
  account_id uuid references accounts on delete cascade,
  last_used_at timestamptz not null
);
create index on sessions (account_id);
create index on sessions (phone) where account_id is null;

create table sign_in_codes (
  phone_hash bytea primary key,
  code_hash bytea,
  attempt_count integer not null,
  sent_at timestamptz not null
);

create table rate_limit_counters (
  key_hash bytea not null,
  window_end timestamptz not null,
  count integer not null,
  primary key (key_hash, window_end)
);

create table idempotency_keys (
  account_id uuid not null references accounts on delete cascade,
  endpoint text not null,
  key text not null,
  request_hash bytea not null,
  response json not null,
  created_at timestamptz not null,
  primary key (account_id, endpoint, key)
);

create table reminders (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  account_id uuid not null references accounts on delete cascade,
  kind text not null,
  target_id uuid not null,
  details jsonb not null,
  deduplication_key text,
  read boolean not null default false,
  created_at timestamptz not null
);
create index on reminders (account_id, sequence);
create index reminders_unread on reminders (account_id) where not read;
create unique index on reminders (account_id, deduplication_key)
  where deduplication_key is not null;

create table staff (
  id uuid primary key default gen_random_uuid(),
  username text not null unique,
  password_hash text not null,
  regions text[] not null,
  disabled boolean not null default false
);

create table staff_sessions (
  token_hash bytea primary key,
  staff_id uuid not null references staff,
  expires_at timestamptz not null
);

create table audit_events (
  sequence bigint generated always as identity primary key,
  staff_id uuid not null references staff,
  action text not null,
  subject_id uuid not null,
  person_id uuid not null,
  occurred_at timestamptz not null
);
`;
