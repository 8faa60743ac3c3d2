import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`ALTER TABLE tours ADD COLUMN stop_references jsonb`.execute(database);
}
