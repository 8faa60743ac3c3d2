import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE news (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      title text NOT NULL,
      body text NOT NULL,
      published_at timestamptz(3) NOT NULL
    );
    CREATE INDEX ON news (published_at, id);

    CREATE TABLE tours (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      title text NOT NULL,
      description text NOT NULL,
      points jsonb NOT NULL,
      point_names text[] NOT NULL,
      stop_ids text[] NOT NULL,
      created_at timestamptz NOT NULL DEFAULT now()
    );
  `.execute(database);
}
