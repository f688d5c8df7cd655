create table identities (
  provider text not null,
  -- The provider's lasting id for the person.
  subject text not null,
  member_id id not null references members on delete cascade,
  login text,
  -- Apple's refresh token, encrypted, kept only to revoke it.
  sealed_grant text,
  created_at timestamptz(3) not null,
  primary key (provider, subject),
  unique (member_id, provider)
);

create table sign_in_attempts (
  state text collate "C" primary key,
  provider text not null,
  client text not null,
  -- The hash of the verifier, which only the client that started holds.
  challenge text not null,
  -- Set when the attempt links a provider to this session's member.
  session_id id references sessions on delete cascade,
  -- Apple tells the name once, at the callback, and never again.
  name text,
  expires_at timestamptz(3) not null
);

create index sign_in_attempts_by_session on sign_in_attempts (session_id)
  where session_id is not null;

-- Grants of removed identities that their provider has yet to confirm as revoked.
create table revocations (
  id id primary key,
  provider text not null,
  sealed_grant text not null,
  failures integer not null default 0,
  due_at timestamptz(3) not null
);
