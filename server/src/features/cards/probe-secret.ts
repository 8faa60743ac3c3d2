import { sql } from 'kysely';

import type { Queryable } from '../../core/database/database.ts';
import type { KeyedHasher } from '../../core/keyed-hash.ts';
import { hashIdNumber } from './card-queries.ts';

const ID_NUMBER_COUNT = 1e8;
/** Coprime to `ID_NUMBER_COUNT` and near its golden section, so candidates spread evenly. */
const CANDIDATE_STRIDE = 61_803_399;
/** With this many matches expected, the right secret has none with a probability of 2e-9. */
const EXPECTED_MATCH_COUNT = 20;
const MAX_CANDIDATE_COUNT = 1_000_000;
const MAX_SAMPLE_SIZE = 100_000;

/**
 * Tests a secret against cards that were stored without a record of theirs, by hashing candidate ID
 * numbers until one matches a stored hash. That is conclusive from 2,000 distinct ID numbers.
 */
export async function probeSecret(
  database: Queryable,
  hashValue: KeyedHasher,
): Promise<'right' | 'wrong' | 'inconclusive'> {
  const anyCard = await database.selectFrom('cards').select('status').limit(1).executeTakeFirst();
  if (!anyCard) return 'right';

  const rows = await database
    .selectFrom('cards')
    .select(sql<string>`encode(id_number_hash, 'hex')`.as('hash'))
    .where('idNumberHash', 'is not', null)
    .limit(MAX_SAMPLE_SIZE)
    .execute();
  const storedHashes = new Set(rows.map(({ hash }) => hash));
  const candidateCount = (EXPECTED_MATCH_COUNT * ID_NUMBER_COUNT) / storedHashes.size;
  if (candidateCount > MAX_CANDIDATE_COUNT) return 'inconclusive';

  for (let index = 0; index < candidateCount; index++) {
    const idNumber = String((index * CANDIDATE_STRIDE) % ID_NUMBER_COUNT);
    if (storedHashes.has(hashIdNumber(hashValue, idNumber))) return 'right';
  }
  return 'wrong';
}
