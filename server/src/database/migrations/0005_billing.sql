create type billing_period as enum ('monthly', 'yearly');
create type renewal_status as enum ('renewing', 'cancelled', 'grace_period');

create table subscriptions (
  original_transaction_id text primary key,
  -- Null until a transaction identifies an account.
  user_id uuid references users,
  -- The newest renewal info.
  renewal_signed_at timestamptz,
  is_auto_renew_on boolean not null default true,
  grace_period_expires_at timestamptz,
  -- Derived from the renewal info and store_transactions. Null when no transaction grants access.
  expires_at timestamptz,
  billing_period billing_period,
  renewal_status renewal_status,
  check (num_nulls(expires_at, billing_period, renewal_status) in (0, 3))
);
create index subscriptions_user_index on subscriptions (user_id);

-- A revoked row is kept, because the version that was signed before the refund still verifies.
create table store_transactions (
  transaction_id text primary key,
  original_transaction_id text not null references subscriptions,
  billing_period billing_period not null,
  expires_at timestamptz not null,
  revoked_at timestamptz,
  is_upgraded boolean not null,
  signed_at timestamptz not null
);
create index store_transactions_subscription_index on store_transactions (original_transaction_id);

create table store_notifications (
  notification_uuid text primary key,
  notification_type text not null,
  received_at timestamptz not null
);
