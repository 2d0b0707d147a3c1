create type identity_provider as enum ('apple', 'google');

create table identities (
  provider identity_provider not null,
  subject text not null,
  user_id uuid not null references users,
  -- Apple only. It is revoked when the account is deleted.
  encrypted_refresh_token text,
  primary key (provider, subject)
);
create index identities_user_index on identities (user_id);

-- One row for each Apple ID token, until it expires. It names no person.
create table apple_authorizations (
  nonce_hash text primary key,
  -- Held here during the age gate. Null once the nonce is used.
  encrypted_refresh_token text,
  expires_at timestamptz not null
);
