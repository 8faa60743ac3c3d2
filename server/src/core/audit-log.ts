import type { FastifyRequest } from 'fastify';

import type { Queryable } from './database/database.ts';

/**
 * Runs an admin `write` and records it in the audit log in one transaction, so neither exists
 * without the other. The `id` of the result is logged as the target.
 */
export function runAuditedWrite<Result extends { readonly id: string }>(
  database: Queryable,
  request: FastifyRequest,
  write: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  const action = `${request.method} ${request.routeOptions.url}`;
  const accessTokenId = request.accessToken?.id;
  if (accessTokenId === undefined) throw new Error(`${action} has no access token to audit`);

  return database.transaction().execute(async (transaction) => {
    const result = await write(transaction);
    await transaction
      .insertInto('auditLog')
      .values({ accessTokenId, action, targetId: result.id })
      .execute();
    return result;
  });
}
