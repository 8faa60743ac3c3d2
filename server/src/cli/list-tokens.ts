import { listAccessTokens } from '../core/access-tokens.ts';
import { readDatabaseUrl } from '../core/configuration.ts';
import { openDatabase } from '../core/database/database.ts';
import { runCommand } from '../core/operator-error.ts';

await runCommand(async () => {
  await using database = await openDatabase(readDatabaseUrl(process.env));
  const tokens = await listAccessTokens(database);
  if (tokens.length === 0) {
    console.log('No token exists; create one with npm run create:token.');
    return;
  }
  console.table(
    tokens.map(({ name, role, createdAt, revokedAt }) => ({ name, role, createdAt, revokedAt })),
  );
});
