import type { Queryable } from '../../core/database/database.ts';
import type { Tables } from '../../core/database/tables.ts';
import { HttpError } from '../../core/http-error.ts';
import { createKeyedHasher, type KeyedHasher } from '../../core/keyed-hash.ts';
import { OperatorError } from '../../core/operator-error.ts';
import { decryptText, encryptText } from '../../core/secret-encryption.ts';
import { probeSecret } from './probe-secret.ts';

const FINGERPRINT_INPUT = 'card secret fingerprint';
const WRONG_SECRET_MESSAGE =
  "CARD_HASH_SECRET: is not the secret of this database's cards; set that one, or replace it with npm run rotate:card-secret";

interface WarningLog {
  warn(message: string): void;
}

/** Each rotation hashes the stored hashes again, so a value passes through every secret in turn. */
function createChainedHasher(secrets: readonly string[]): KeyedHasher {
  const hashers = secrets.map(createKeyedHasher);
  return (value) => hashers.reduce((hash, hashValue) => hashValue(hash), value);
}

export function createSecretRecord(
  previousSecrets: readonly string[],
  secret: string,
): Tables['cardSecret'] {
  return {
    fingerprint: createChainedHasher([...previousSecrets, secret])(FINGERPRINT_INPUT),
    encryptedPreviousSecrets: encryptText(JSON.stringify(previousSecrets), secret),
  };
}

function findSecretRecord(database: Queryable): Promise<Tables['cardSecret'] | undefined> {
  return database.selectFrom('cardSecret').selectAll().executeTakeFirst();
}

/** Records `secret` in a database that has no record yet, unless its cards prove it wrong. */
async function adoptSecret(database: Queryable, secret: string, log: WarningLog): Promise<void> {
  const verdict = await probeSecret(database, createKeyedHasher(secret));
  if (verdict === 'wrong') throw new OperatorError(WRONG_SECRET_MESSAGE);
  if (verdict === 'inconclusive') {
    log.warn(
      'CARD_HASH_SECRET is recorded unverified, because too few stored cards have an ID number. If a known card now answers 404, run DELETE FROM card_secret and restart with the previous secret.',
    );
  }
  await database
    .insertInto('cardSecret')
    .values(createSecretRecord([], secret))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Returns the database's secrets, oldest first. Throws unless `secret` is the current one. */
export async function loadSecrets(
  database: Queryable,
  secret: string,
  log: WarningLog,
): Promise<string[]> {
  if (!(await findSecretRecord(database))) await adoptSecret(database, secret, log);
  const record = await findSecretRecord(database);
  const json = record && decryptText(record.encryptedPreviousSecrets, secret);
  if (json === undefined) throw new OperatorError(WRONG_SECRET_MESSAGE);
  return [...JSON.parse(json), secret];
}

export async function loadCardHasher(
  database: Queryable,
  secret: string,
  log: WarningLog,
): Promise<KeyedHasher> {
  return createChainedHasher(await loadSecrets(database, secret, log));
}

/** True if the secret was rotated after this replica started. */
export async function isSecretOutdated(
  database: Queryable,
  hashValue: KeyedHasher,
): Promise<boolean> {
  const record = await findSecretRecord(database);
  return record !== undefined && record.fingerprint !== hashValue(FINGERPRINT_INPUT);
}

/** Keeps a replica with an outdated secret from denying known cards or storing duplicates. */
export async function assertCurrentSecret(
  database: Queryable,
  hashValue: KeyedHasher,
): Promise<void> {
  if (!(await isSecretOutdated(database, hashValue))) return;
  const message = 'CARD_HASH_SECRET was rotated; restart this replica with the new one';
  throw new HttpError(503, 'card_secret_outdated', message, { 'retry-after': '5' });
}
