import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    ALTER TABLE news ADD COLUMN translations jsonb NOT NULL DEFAULT '{}';

    ALTER TABLE tours
      ADD COLUMN mode text NOT NULL DEFAULT 'walk',
      ADD COLUMN point_texts text[] NOT NULL DEFAULT '{}',
      ADD COLUMN translations jsonb NOT NULL DEFAULT '{}';

    ALTER TABLE taxi_requests ADD COLUMN expected_arrival_at timestamptz;
  `.execute(database);
}
