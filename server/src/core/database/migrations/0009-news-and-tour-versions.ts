import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    ALTER TABLE news ADD COLUMN version integer NOT NULL DEFAULT 1;
    ALTER TABLE tours ADD COLUMN version integer NOT NULL DEFAULT 1;
  `.execute(database);
}
