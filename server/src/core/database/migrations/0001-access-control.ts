import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE access_tokens (
      id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
      name text NOT NULL,
      role text NOT NULL CHECK (role IN ('editor', 'fare-system', 'dispatcher')),
      token_hash bytea NOT NULL UNIQUE,
      created_at timestamptz NOT NULL DEFAULT now(),
      revoked_at timestamptz
    );
    CREATE UNIQUE INDEX ON access_tokens (name) WHERE revoked_at IS NULL;

    CREATE TABLE audit_log (
      id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
      access_token_id integer NOT NULL REFERENCES access_tokens,
      action text NOT NULL,
      target_id text NOT NULL,
      created_at timestamptz NOT NULL DEFAULT now()
    );

    -- The columns that rate-limiter-flexible expects, in its order.
    CREATE TABLE rate_limits (
      key text PRIMARY KEY,
      points integer NOT NULL DEFAULT 0,
      expire bigint
    );
  `.execute(database);
}
