import { parseArgs } from 'node:util';

import { readDatabaseUrl, readSecret } from '../core/configuration.ts';
import { openDatabase } from '../core/database/database.ts';
import { HttpError } from '../core/http-error.ts';
import { OperatorError, runCommand } from '../core/operator-error.ts';
import { resetSecret, rotateSecret } from '../features/cards/rotate-secret.ts';

async function replaceSecret(): Promise<string> {
  const { values } = parseArgs({ options: { 'delete-cards': { type: 'boolean' } } });
  const newSecret = readSecret(process.env, 'NEW_CARD_HASH_SECRET');
  await using database = await openDatabase(readDatabaseUrl(process.env));
  if (values['delete-cards']) {
    await resetSecret(database, newSecret);
    return 'Deleted all cards; upload them again.';
  }
  const currentSecret = readSecret(process.env, 'CARD_HASH_SECRET');
  return `Rehashed ${await rotateSecret(database, currentSecret, newSecret)} cards.`;
}

await runCommand(async () => {
  const summary = await replaceSecret().catch((error: unknown) => {
    throw error instanceof HttpError ? new OperatorError(error.message) : error;
  });
  console.log(`${summary} Restart every replica with the new secret as CARD_HASH_SECRET.`);
});
