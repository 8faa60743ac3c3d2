import { findActiveAccessToken, storeAccessToken } from '@ochava/server/core/access-tokens.ts';
import { openDatabase } from '@ochava/server/core/database/database.ts';
import { ROLES } from '@ochava/server/core/database/tables.ts';

import { TEST_TOKENS } from '../seed/test-tokens.ts';

/** Migrates the database, and adds the test tokens that it lacks. */
export async function storeTestTokens(databaseUrl: string): Promise<void> {
  await using database = await openDatabase(databaseUrl);
  for (const role of ROLES) {
    const token = TEST_TOKENS[role];
    if (await findActiveAccessToken(database, token)) continue;
    await storeAccessToken(database, { name: `Development ${role}`, role, token });
  }
}
