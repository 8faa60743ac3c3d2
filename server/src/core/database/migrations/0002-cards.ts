import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE cards (
      number_hash bytea PRIMARY KEY,
      id_number_hash bytea,
      card_token uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
      last_four_digits text NOT NULL,
      balance_minor_units bigint NOT NULL,
      balance_at timestamptz NOT NULL,
      status text NOT NULL CHECK (status IN ('active', 'blocked'))
    ) WITH (fillfactor = 80); -- Free space lets a balance update skip the indexes.
    CREATE INDEX ON cards (id_number_hash) WHERE id_number_hash IS NOT NULL;
  `.execute(database);
}
