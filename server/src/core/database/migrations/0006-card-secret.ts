import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE card_secret (
      is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
      fingerprint text NOT NULL,
      encrypted_previous_secrets bytea NOT NULL
    );
  `.execute(database);
}
