import fs from 'node:fs/promises';
import path from 'node:path';

import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { FileMigrationProvider, Migrator } from 'kysely/migration';
import pg from 'pg';

import { explainDatabaseError } from './database-errors.ts';
import type { Tables } from './tables.ts';

const CONNECTION_TIMEOUT_MS = 4000;
/** The client's own timeout, for a server that does not answer at all. */
const QUERY_TIMEOUT_MS = 8000;
const STATEMENT_TIMEOUT_MS = 7000;
/** A request that waits for a lock holds one of the pool's connections. */
const LOCK_TIMEOUT_MS = 1000;
/** Frees the locks of a replica that lost its network inside a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 10_000;
/** Bounds how long a connection that a failover silently cut can stay in the pool. */
const CONNECTION_LIFETIME_SECONDS = 60;

/** The database or one of its transactions. */
export type Queryable = Kysely<Tables>;

/** Kysely with its connection pool exposed, for the libraries that take a pg client. */
export class Database extends Kysely<Tables> {
  readonly pool: pg.Pool;

  constructor(poolConfig: pg.PoolConfig) {
    const pool = new pg.Pool({
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      maxLifetimeSeconds: CONNECTION_LIFETIME_SECONDS,
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
      ...poolConfig,
    });
    // A lost connection fails its query and leaves the pool. Its `error` event adds nothing, but
    // would end the process without a listener.
    pool.on('error', () => undefined);
    pool.on('connect', (client) => client.on('error', () => undefined));

    super({
      dialect: new PostgresDialect({ pool }),
      plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
    });
    this.pool = pool;
  }
}

/** Kysely holds an advisory lock while it migrates, so replicas may start at the same time. */
async function migrateDatabase(databaseUrl: string): Promise<void> {
  // Migrations use a separate pool without the query timeouts, which a large table could exceed.
  await using database = new Database({ connectionString: databaseUrl });
  const migrationFolder = path.join(import.meta.dirname, 'migrations');
  const provider = new FileMigrationProvider({ fs, path, migrationFolder });

  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error) throw explainDatabaseError(error, databaseUrl);
}

/** Applies pending migrations and connects. Close the result with `destroy()`. */
export async function openDatabase(databaseUrl: string): Promise<Database> {
  await migrateDatabase(databaseUrl);
  return new Database({
    connectionString: databaseUrl,
    query_timeout: QUERY_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    lock_timeout: LOCK_TIMEOUT_MS,
  });
}
