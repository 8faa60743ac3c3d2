import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import pg from 'pg';

import {
  explainDatabaseError,
  getSqlState,
  INSUFFICIENT_PRIVILEGE_SQLSTATE,
} from '../src/core/database/database-errors.ts';
import { OperatorError } from '../src/core/operator-error.ts';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const DUPLICATE_DATABASE_SQLSTATE = '42P04';

/**
 * Returns `DATABASE_URL`, or else the local server's URL. A Unix socket is preferred, since it
 * needs no password.
 */
function getDatabaseServerUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const url = new URL('postgres://localhost:5432/postgres');
  url.username = userInfo().username;
  const socketDirectory = SOCKET_DIRECTORIES.find((path) => existsSync(`${path}/.s.PGSQL.5432`));
  if (socketDirectory) url.searchParams.set('host', socketDirectory);
  return url.href;
}

async function executeServerStatement(statement: string): Promise<void> {
  const serverUrl = getDatabaseServerUrl();
  const client = new pg.Client({ connectionString: serverUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } catch (error) {
    if (getSqlState(error) === INSUFFICIENT_PRIVILEGE_SQLSTATE) {
      throw new OperatorError(
        `"${client.user}" may not create databases; run ALTER ROLE "${client.user}" CREATEDB as a superuser`,
      );
    }
    throw explainDatabaseError(error, serverUrl);
  } finally {
    await client.end();
  }
}

/** Creates a development or test database unless it exists, and returns its URL. */
export async function createDatabase(name: string): Promise<string> {
  try {
    await executeServerStatement(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  } catch (error) {
    if (getSqlState(error) !== DUPLICATE_DATABASE_SQLSTATE) throw error;
  }
  const url = new URL(getDatabaseServerUrl());
  url.pathname = name;
  return url.href;
}

export async function dropDatabase(name: string): Promise<void> {
  await executeServerStatement(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
}
