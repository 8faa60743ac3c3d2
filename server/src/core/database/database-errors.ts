import pg from 'pg';

import { OperatorError } from '../operator-error.ts';

/**
 * Matches the SQLSTATEs of a connection exception, too many connections, and shutdown or startup.
 */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53300|57P0)/;
/**
 * A read-only database, a full disk, and the idle-transaction, lock and statement timeouts. The
 * server is reachable, and the same request can succeed later.
 */
const TRANSIENT_SQLSTATES = ['25006', '53100', '25P03', '55P03', '57014'];
const LOGIN_SQLSTATE_CLASS = '28';
const UNKNOWN_DATABASE_SQLSTATE = '3D000';
export const INSUFFICIENT_PRIVILEGE_SQLSTATE = '42501';

const NETWORK_ERROR_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);

/** pg gives its own connection errors no code. */
const CONNECTION_MESSAGE_PATTERN =
  /^Connection terminated|^timeout exceeded when trying to connect|^Query read timeout|is not queryable$/;

export function getSqlState(error: unknown): string {
  return error instanceof pg.DatabaseError ? (error.code ?? '') : '';
}

function isDatabaseUnreachable(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return (
    UNAVAILABLE_SQLSTATE_PATTERN.test(getSqlState(error)) ||
    CONNECTION_MESSAGE_PATTERN.test(error.message) ||
    ('code' in error && NETWORK_ERROR_CODES.has(String(error.code))) ||
    ('syscall' in error && error.syscall === 'connect')
  );
}

export function isDatabaseUnavailable(error: unknown): boolean {
  return isDatabaseUnreachable(error) || TRANSIENT_SQLSTATES.includes(getSqlState(error));
}

/** Turns a setup failure into a one-line `OperatorError` with its fix; returns any other as it is. */
export function explainDatabaseError(error: unknown, databaseUrl: string): unknown {
  const { host, port, user, database } = new pg.Client(databaseUrl);
  const sqlState = getSqlState(error);
  const isPasswordMissing = error instanceof Error && error.message.startsWith('SASL:');

  if (isDatabaseUnreachable(error)) {
    return new OperatorError(
      `PostgreSQL accepts no connection at ${host}:${port}; start it, or set DATABASE_URL to a running server`,
    );
  }
  if (sqlState.startsWith(LOGIN_SQLSTATE_CLASS) || isPasswordMissing) {
    return new OperatorError(
      `PostgreSQL refused the login of "${user}"; create the role (createuser --createdb ${user}), or set DATABASE_URL=postgres://user:password@host:5432/database`,
    );
  }
  if (sqlState === UNKNOWN_DATABASE_SQLSTATE) {
    return new OperatorError(
      `PostgreSQL has no database "${database}"; create it (createdb ${database}), or correct DATABASE_URL`,
    );
  }
  if (sqlState === INSUFFICIENT_PRIVILEGE_SQLSTATE) {
    return new OperatorError(
      `"${user}" may not create tables in "${database}"; run ALTER DATABASE "${database}" OWNER TO "${user}" as a superuser`,
    );
  }
  return error;
}
