import { hash, randomBytes } from 'node:crypto';

import type { Selectable } from 'kysely';

import type { Queryable } from './database/database.ts';
import type { Tables } from './database/tables.ts';
import { OperatorError } from './operator-error.ts';

export type AccessToken = Readonly<Omit<Selectable<Tables['accessTokens']>, 'tokenHash'>>;
type TokenHolder = Pick<AccessToken, 'name' | 'role'>;

const PUBLIC_COLUMNS = ['id', 'name', 'role', 'createdAt', 'revokedAt'] as const;

function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

/** The database keeps only a hash of `token`. */
export async function storeAccessToken(
  database: Queryable,
  { name, role, token }: TokenHolder & { readonly token: string },
): Promise<void> {
  const insertedRow = await database
    .insertInto('accessTokens')
    .values({ name, role, tokenHash: hashToken(token) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!insertedRow) {
    throw new OperatorError(`An active token is named "${name}"; revoke it or use another name`);
  }
}

/** Stores and returns a new random token. */
export async function createAccessToken(database: Queryable, holder: TokenHolder): Promise<string> {
  const token = `ochava_${randomBytes(32).toString('base64url')}`;
  await storeAccessToken(database, { ...holder, token });
  return token;
}

/** Returns whether an active token had that `name`. */
export async function revokeAccessToken(database: Queryable, name: string): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('accessTokens')
    .set({ revokedAt: new Date() })
    .where('name', '=', name)
    .where('revokedAt', 'is', null)
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}

export function listAccessTokens(database: Queryable): Promise<AccessToken[]> {
  return database.selectFrom('accessTokens').select(PUBLIC_COLUMNS).orderBy('id').execute();
}

export function findActiveAccessToken(
  database: Queryable,
  token: string,
): Promise<AccessToken | undefined> {
  return database
    .selectFrom('accessTokens')
    .select(PUBLIC_COLUMNS)
    .where('tokenHash', '=', hashToken(token))
    .where('revokedAt', 'is', null)
    .executeTakeFirst();
}
