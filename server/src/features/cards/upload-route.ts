import { Readable } from 'node:stream';

import { cardUploadResultSchema } from '@ochava/contract';

import { runAuditedWrite } from '../../core/audit-log.ts';
import { createFieldError, HttpError } from '../../core/http-error.ts';
import type { HttpServer } from '../../core/http-server.ts';
import { acceptCsvStreams, readCsvBody } from './csv-body.ts';
import { readCardJson } from './read-card-json.ts';
import type { CardDependencies } from './routes.ts';
import { storeCards } from './store-cards.ts';
import { UPLOAD_LIMITS, type UploadLimits } from './upload-limits.ts';
import { csvFormatSchema, documentJsonAndCsvBodies, jsonUploadSchema } from './upload-schemas.ts';

function createCsvRowError(lineNumbers: readonly number[], problem: string): HttpError {
  return new HttpError(400, 'invalid_csv', `CSV lines ${lineNumbers.join(', ')}: ${problem}`);
}

function createJsonRowError(indexes: readonly number[], problem: string): HttpError {
  return createFieldError('cards', `items ${indexes.join(', ')} ${problem}`);
}

function registerPutRoute(
  server: HttpServer,
  { database, hashValue, city }: CardDependencies,
  limits: UploadLimits,
): void {
  const storeOptions = { ...limits, hashValue, currency: city.currency };

  server.put(
    '/admin/cards',
    {
      config: {
        role: 'fare-system',
        allowsSlowBody: true,
        swaggerTransform: documentJsonAndCsvBodies,
      },
      bodyLimit: limits.maxJsonByteCount,
      schema: {
        tags: ['Cards'],
        summary: 'Upload balances',
        description:
          'An upload is atomic. A row never replaces a balance with a later `balanceAt`.',
        querystring: csvFormatSchema,
        body: jsonUploadSchema,
        response: { 200: cardUploadResultSchema },
      },
    },
    async (request) => {
      const { body, query, headers } = request;
      const declaredByteCount = Number(headers['content-length'] ?? 0);
      const batches =
        body instanceof Readable
          ? readCsvBody(
              { stream: body, declaredByteCount, maxByteCount: limits.maxCsvByteCount },
              { ...query, timeZone: city.timeZone },
            )
          : [readCardJson(body.cards)];
      const createRowError = body instanceof Readable ? createCsvRowError : createJsonRowError;
      try {
        return await runAuditedWrite(database, request, async (transaction) => {
          const result = await storeCards(transaction, batches, {
            ...storeOptions,
            createRowError,
          });
          return { ...result, id: `${result.rowCount} rows` };
        });
      } finally {
        // Discards the rest of a refused file: most clients read no response while they send.
        request.raw.resume();
      }
    },
  );
}

export function registerCardUploadRoute(
  server: HttpServer,
  dependencies: CardDependencies,
  limits = UPLOAD_LIMITS,
): void {
  server.register(async (scope) => {
    acceptCsvStreams(scope);
    registerPutRoute(scope, dependencies, limits);
  });
}
