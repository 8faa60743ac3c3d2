import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE taxi_requests (
      id uuid PRIMARY KEY,
      pickup_lat double precision,
      pickup_lon double precision,
      note text,
      phone text,
      status text NOT NULL
        CHECK (status IN ('searching', 'assigned', 'arrived', 'cancelled', 'failed')),
      plate text,
      eta_min integer,
      created_at timestamptz NOT NULL,
      ended_at timestamptz,
      CHECK ((ended_at IS NULL) = (status IN ('searching', 'assigned')))
    );
    CREATE UNIQUE INDEX ON taxi_requests (phone) WHERE ended_at IS NULL;
    CREATE INDEX ON taxi_requests (ended_at) WHERE phone IS NOT NULL;
  `.execute(database);
}
