import { parseArgs } from 'node:util';

import { createAccessToken } from '../core/access-tokens.ts';
import { readDatabaseUrl } from '../core/configuration.ts';
import { openDatabase } from '../core/database/database.ts';
import { ROLES } from '../core/database/tables.ts';
import { OperatorError, runCommand } from '../core/operator-error.ts';

await runCommand(async () => {
  const { values } = parseArgs({ options: { role: { type: 'string' }, name: { type: 'string' } } });
  const role = ROLES.find((knownRole) => knownRole === values.role);
  const name = values.name?.trim();
  if (!role || !name) {
    throw new OperatorError(
      `Usage: npm run create:token -- --role <${ROLES.join('|')}> --name <name>`,
    );
  }

  await using database = await openDatabase(readDatabaseUrl(process.env));
  const token = await createAccessToken(database, { name, role });
  console.error(`Created the ${role} token "${name}". Store it now: it cannot be shown again.`);
  console.log(token);
});
