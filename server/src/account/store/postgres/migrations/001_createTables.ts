import { type Kysely, sql } from "kysely";

/** Columns of every table of records. `insertion_index` orders query results. */
const COMMON_COLUMNS = sql`
  insertion_index bigint generated always as identity,
  expires_at timestamptz`;

export async function createInitialTables(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table accounts (
      id uuid primary key,
      email text unique,
      profile jsonb,
      store_account_token uuid not null unique,
      ${COMMON_COLUMNS}
    );
    create index on accounts (expires_at) where expires_at is not null;

    create table sessions (
      id text primary key,
      account_id uuid not null references accounts on delete cascade,
      push_token text,
      push_service text,
      push_language text,
      ${COMMON_COLUMNS}
    );
    create index on sessions (account_id);
    create index on sessions (push_token) where push_token is not null;
    create index on sessions (expires_at);

    create table sign_in_codes (
      id text primary key,
      salt text not null,
      code_hash text not null,
      ${COMMON_COLUMNS}
    );

    create table idempotency_keys (
      id text primary key,
      request_hash text not null,
      response jsonb not null,
      ${COMMON_COLUMNS}
    );
    create index on idempotency_keys (expires_at);

    create table rate_counters (
      id text primary key,
      call_count integer not null,
      expires_at timestamptz not null
    );
    create index on rate_counters (expires_at);

    create table subscriptions (
      id text primary key,
      account_id uuid not null references accounts on delete cascade,
      store text not null,
      paid_until timestamptz not null,
      is_trial boolean not null,
      is_refunded boolean not null,
      will_renew boolean not null,
      checked_at timestamptz not null,
      ${COMMON_COLUMNS}
    );
    create index on subscriptions (account_id);
    create index on subscriptions (expires_at) where expires_at is not null;

    create table members (
      id uuid primary key references accounts on delete cascade,
      family_id uuid not null,
      role text not null check (role in ('admin', 'member')),
      is_marked_as_child boolean not null,
      public_key text not null,
      consent_given_by_id uuid,
      consent_given_at timestamptz,
      ${COMMON_COLUMNS}
    );
    create index on members (family_id);
    create index on members (expires_at) where expires_at is not null;

    create table invites (
      id uuid primary key,
      creator_id uuid not null references members on delete cascade,
      kind text not null,
      replaced_member_id uuid references members on delete cascade,
      ${COMMON_COLUMNS}
    );
    create index on invites (creator_id);
    create index on invites (replaced_member_id);

    create table joins (
      id uuid primary key,
      account_id uuid not null references accounts on delete cascade,
      session_id text not null references sessions on delete cascade,
      public_key text not null,
      proof text not null,
      is_rejected boolean not null,
      ${COMMON_COLUMNS}
    );
    create index on joins (account_id);
    create index on joins (session_id);

    create table introductions (
      id uuid primary key,
      sender_id uuid not null,
      recipient_id uuid not null references members on delete cascade,
      invite_id uuid not null,
      envelope jsonb not null,
      ${COMMON_COLUMNS}
    );
    create index on introductions (recipient_id);

    create table shares (
      id text primary key,
      member_id uuid not null references members on delete cascade,
      occurrence_id text not null,
      recipient_ids jsonb not null,
      deadline_at timestamptz not null,
      check_at timestamptz,
      status text not null,
      missed_connection_count integer not null,
      reported_at timestamptz,
      registered_at timestamptz not null,
      ${COMMON_COLUMNS}
    );
    create index on shares (member_id);
    create index on shares (check_at) where check_at is not null;
    create index on shares (expires_at);

    -- Free space in each page lets a new position stay in its page, without index updates.
    create table trips (
      id text primary key references shares on delete cascade,
      member_id uuid not null,
      details jsonb not null,
      accepts_locations boolean not null,
      route_envelopes jsonb not null,
      location_envelopes jsonb not null,
      location_sent_at timestamptz,
      ${COMMON_COLUMNS}
    ) with (fillfactor = 50);
    create index on trips (member_id);
    create index on trips (expires_at);

    create table notices (
      id uuid primary key,
      recipient_id uuid not null references members on delete cascade,
      member_id uuid not null references members on delete cascade,
      kind text not null,
      occurrence_id text not null,
      title text,
      reported_at timestamptz not null,
      created_at timestamptz not null,
      ${COMMON_COLUMNS}
    );
    create index on notices (recipient_id);
    create index on notices (member_id);
    create index on notices (expires_at);

    create table proposals (
      id uuid primary key,
      from_member_id uuid not null references members on delete cascade,
      to_member_id uuid not null references members on delete cascade,
      author_id uuid not null,
      revision integer not null,
      status text not null,
      message text not null,
      appointment_draft jsonb not null,
      updated_at timestamptz not null,
      ${COMMON_COLUMNS}
    );
    create index on proposals (from_member_id);
    create index on proposals (to_member_id);
    create index on proposals (expires_at);

    create table cant_go_requests (
      id uuid primary key,
      child_id uuid not null references members on delete cascade,
      occurrence_id text not null,
      title text not null,
      reason text not null,
      answer text not null,
      later_time text,
      answered_by_id uuid references members on delete set null,
      created_at timestamptz not null,
      remind_at timestamptz,
      ${COMMON_COLUMNS}
    );
    create index on cant_go_requests (child_id);
    create index on cant_go_requests (answered_by_id);
    create index on cant_go_requests (remind_at) where remind_at is not null;
    create index on cant_go_requests (expires_at);

    create table nudges (
      id uuid primary key,
      from_member_id uuid not null references members on delete cascade,
      to_member_id uuid not null references members on delete cascade,
      kind text not null,
      sent_at timestamptz not null,
      ${COMMON_COLUMNS}
    );
    create index on nudges (from_member_id);
    create index on nudges (to_member_id);
  `.execute(db);
}
