import type { Readable } from 'node:stream';

import type { CardBalanceRequest } from '@ochava/contract';
import type { LightMyRequestResponse } from 'fastify';
import { sql } from 'kysely';

import type { Database } from '../src/core/database/database.ts';
import type { HttpServer } from '../src/core/http-server.ts';
import { createKeyedHasher } from '../src/core/keyed-hash.ts';
import { registerCardRoutes } from '../src/features/cards/routes.ts';
import { UPLOAD_LIMITS, type UploadLimits } from '../src/features/cards/upload-limits.ts';
import { registerCardUploadRoute } from '../src/features/cards/upload-route.ts';
import { TEST_CITY, TEST_HASH_SECRET } from './test-city.ts';
import { createAuthorizationHeaders } from './test-database.ts';
import { createTestHttpServer } from './test-http-server.ts';
import { waitUntil } from './wait-until.ts';

export const TEST_CARD = {
  number: '6061268012345678',
  idNumber: '30123456',
  balance: 1250.5,
  balanceAt: '2026-01-15T08:30:00.000Z',
};

export const CARD_CSV_HEADER = 'number,idNumber,balance,balanceAt';

export function createCardCsv(rowCount: number): string {
  const rows = Array.from({ length: rowCount }, (_, index) => `${1e15 + index},,1,2026-01-15\n`);
  return `${CARD_CSV_HEADER}\n${rows.join('')}`;
}

export function waitForUncommittedCards(database: Database): Promise<void> {
  return waitUntil(async () => {
    const { rows } = await sql`
      SELECT FROM pg_stat_activity
      WHERE datname = current_database()
        AND state = 'idle in transaction'
        AND query LIKE '%INSERT INTO cards%'
    `.execute(database);
    return rows.length > 0;
  });
}

interface CardTestServer {
  readonly server: HttpServer;
  readonly headers: { authorization: string };
  readonly logLines: string[];
  uploadCards(...cards: object[]): Promise<LightMyRequestResponse>;
  uploadCsv(
    content: string | Readable,
    query?: Record<string, string>,
  ): Promise<LightMyRequestResponse>;
  queryBalance(body: CardBalanceRequest): Promise<LightMyRequestResponse>;
  lookUpCards(idNumber: string): Promise<LightMyRequestResponse>;
}

export async function createCardTestServer(
  database: Database,
  limits: Partial<UploadLimits> = {},
): Promise<CardTestServer> {
  const logLines: string[] = [];
  const logStream = { write: (line: string) => logLines.push(line) };
  const server = await createTestHttpServer({ database, logLevel: 'debug', logStream });
  const dependencies = {
    database,
    city: TEST_CITY,
    hashValue: createKeyedHasher(TEST_HASH_SECRET),
  };
  registerCardRoutes(server, dependencies);
  registerCardUploadRoute(server, dependencies, { ...UPLOAD_LIMITS, ...limits });
  const headers = await createAuthorizationHeaders(database, 'fare-system');
  const csvHeaders = { ...headers, 'content-type': 'text/csv; charset=utf-8' };

  return {
    server,
    headers,
    logLines,
    uploadCards: (...cards) => server.inject().put('/admin/cards').headers(headers).body({ cards }),
    uploadCsv: (body, query) =>
      server.inject({ method: 'PUT', url: '/admin/cards', headers: csvHeaders, query, body }),
    queryBalance: (body) => server.inject().post('/cards/balance').body(body),
    lookUpCards: (idNumber) => server.inject().post('/cards/lookup').body({ idNumber }),
  };
}
