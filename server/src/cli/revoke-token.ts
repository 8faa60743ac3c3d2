import { parseArgs } from 'node:util';

import { revokeAccessToken } from '../core/access-tokens.ts';
import { readDatabaseUrl } from '../core/configuration.ts';
import { openDatabase } from '../core/database/database.ts';
import { OperatorError, runCommand } from '../core/operator-error.ts';

await runCommand(async () => {
  const name = parseArgs({ options: { name: { type: 'string' } } }).values.name?.trim();
  if (!name) throw new OperatorError('Usage: npm run revoke:token -- --name <name>');

  await using database = await openDatabase(readDatabaseUrl(process.env));
  if (!(await revokeAccessToken(database, name))) {
    throw new OperatorError(`No active token is named "${name}"; see npm run list:tokens`);
  }
  console.log(`Revoked the token "${name}".`);
});
