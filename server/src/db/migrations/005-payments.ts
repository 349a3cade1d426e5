export default `
create table payment_orders (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  violation_id uuid not null references violations,
  person_id uuid not null references people,
  amount_fen integer not null check (amount_fen > 0),
  status text not null check (status in
    ('open', 'pending', 'paid', 'failed', 'closed', 'mismatched', 'duplicate')),
  -- The next two hold what the authority reported, whatever the order asked for.
  paid_amount_fen integer,
  payment_ref text,
  -- When the payment page was last requested.
  opened_at timestamptz not null,
  updated_at timestamptz not null
);
create unique index payment_orders_one_live on payment_orders (violation_id)
  where status in ('open', 'pending');
create index payment_orders_unsettled on payment_orders (sequence)
  where status in ('open', 'pending', 'mismatched');
create index on payment_orders (violation_id);
create index on payment_orders (person_id);
create index on payment_orders (updated_at);
`;
