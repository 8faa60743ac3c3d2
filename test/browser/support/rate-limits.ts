import pg from 'pg';

import { getDevelopmentCity } from '../../../dev/cli/development-city.ts';
import { createDatabase } from '../../../server/test/database-server.ts';

/** All tests call from one address, so together they would exhaust its strict limits. */
export async function resetRateLimits(): Promise<void> {
  const databaseName =
    process.env.PREVIEW_DATABASE_NAME ??
    getDevelopmentCity(process.env.CITY_DIRECTORY).databaseName;
  const client = new pg.Client(await createDatabase(databaseName));
  await client.connect();
  try {
    await client.query('DELETE FROM rate_limits');
  } finally {
    await client.end();
  }
}
