import { randomBytes } from 'node:crypto';
import { after } from 'node:test';

import { createAccessToken } from '../src/core/access-tokens.ts';
import { type Database, openDatabase } from '../src/core/database/database.ts';
import type { Role } from '../src/core/database/tables.ts';
import { createDatabase, dropDatabase } from './database-server.ts';

/** Returns the URL of an empty database, dropped after the current test or, at top level, the file. */
export function createEmptyTestDatabase(): Promise<string> {
  const name = `ochava_test_${randomBytes(8).toString('hex')}`;
  after(() => dropDatabase(name));
  return createDatabase(name);
}

/** Creates a migrated database. Call it once, at the top level of a test file. */
export async function createTestDatabase(): Promise<Database> {
  const database = await openDatabase(await createEmptyTestDatabase());
  after(() => database.destroy());
  return database;
}

export async function createAuthorizationHeaders(
  database: Database,
  role: Role,
): Promise<{ authorization: string }> {
  const name = `${role}-${randomBytes(4).toString('hex')}`;
  return { authorization: `Bearer ${await createAccessToken(database, { name, role })}` };
}
