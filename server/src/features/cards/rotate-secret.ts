import { sql } from 'kysely';

import type { Queryable } from '../../core/database/database.ts';
import { createKeyedHasher, type KeyedHasher } from '../../core/keyed-hash.ts';
import { createSecretRecord, loadSecrets } from './card-secret.ts';
import { acquireUploadLock } from './store-cards.ts';
import { UPLOAD_LIMITS } from './upload-limits.ts';

const BATCH_SIZE = 5000;

/** Returns the number of cards. The cursor does not see the rows that this function updates. */
async function rehashCards(transaction: Queryable, hashValue: KeyedHasher): Promise<number> {
  await sql`DECLARE stored_cards CURSOR FOR SELECT number_hash, id_number_hash FROM cards`.execute(
    transaction,
  );
  let cardCount = 0;
  for (;;) {
    const { rows } = await sql<{ numberHash: Buffer; idNumberHash: Buffer | null }>`
      FETCH ${sql.lit(BATCH_SIZE)} FROM stored_cards
    `.execute(transaction);
    if (rows.length === 0) return cardCount;

    const updates = rows.map(({ numberHash, idNumberHash }) => ({
      old_hash: numberHash.toString('hex'),
      new_hash: hashValue(numberHash.toString('hex')),
      new_id_hash: idNumberHash && hashValue(idNumberHash.toString('hex')),
    }));
    await sql`
      UPDATE cards
      SET number_hash = decode(new_hash, 'hex'), id_number_hash = decode(new_id_hash, 'hex')
      FROM json_to_recordset(${JSON.stringify(updates)})
        AS batch (old_hash text, new_hash text, new_id_hash text)
      WHERE number_hash = decode(old_hash, 'hex')
    `.execute(transaction);
    cardCount += rows.length;
  }
}

async function replaceSecretRecord(
  transaction: Queryable,
  previousSecrets: readonly string[],
  secret: string,
): Promise<void> {
  await transaction.deleteFrom('cardSecret').execute();
  await transaction
    .insertInto('cardSecret')
    .values(createSecretRecord(previousSecrets, secret))
    .execute();
}

/** Replaces the secret and keeps every card and token. Returns the number of cards. */
export function rotateSecret(
  database: Queryable,
  currentSecret: string,
  newSecret: string,
): Promise<number> {
  return database.transaction().execute(async (transaction) => {
    await acquireUploadLock(transaction, UPLOAD_LIMITS.lockTimeoutMs);
    const secrets = await loadSecrets(transaction, currentSecret, console);
    await replaceSecretRecord(transaction, secrets, newSecret);
    return rehashCards(transaction, createKeyedHasher(newSecret));
  });
}

/** Replaces a lost secret. The cards are deleted, since no number can be matched without it. */
export function resetSecret(database: Queryable, newSecret: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await acquireUploadLock(transaction, UPLOAD_LIMITS.lockTimeoutMs);
    await sql`TRUNCATE cards`.execute(transaction);
    await replaceSecretRecord(transaction, [], newSecret);
  });
}
