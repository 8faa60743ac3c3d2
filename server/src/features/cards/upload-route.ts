import { Readable } from 'node:stream';

import type { SwaggerTransform } from '@fastify/swagger';
import { cardUploadResultSchema } from '@ochava/contract';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { formatInputFault } from '../../city/city-input-error.ts';
import { runAuditedWrite } from '../../core/audit-log.ts';
import { CsvError } from '../../core/csv/csv-row.ts';
import { createSizeError, HttpError } from '../../core/http-error.ts';
import type { HttpServer } from '../../core/http-server.ts';
import { type CardCsvFormat, readCardCsv } from './read-card-csv.ts';
import type { CardDependencies } from './routes.ts';
import { storeCards } from './store-cards.ts';
import { type UploadedCard, uploadedCardSchema } from './uploaded-card.ts';

const MAX_JSON_CARD_COUNT = 10_000;
const MAX_JSON_BYTE_COUNT = 4 * 1024 ** 2;
const MAX_CSV_ROW_COUNT = 5_000_000;
const MAX_CSV_BYTE_COUNT = 1024 ** 3;

const EXAMPLE_CARD = {
  number: '0000000000000001',
  idNumber: '00000001',
  balance: 12.5,
  balanceAt: '2026-01-31T18:30:00Z',
  status: 'active',
};
const EXAMPLE_CSV = `${Object.keys(EXAMPLE_CARD).join()}\n${Object.values(EXAMPLE_CARD).join()}\n`;

/** Checked first, because zod would otherwise report on every item of an oversized array. */
function checkCardCount(cards: unknown, context: z.RefinementCtx): unknown {
  if (Array.isArray(cards) && cards.length > MAX_JSON_CARD_COUNT) {
    context.addIssue(`must have at most ${MAX_JSON_CARD_COUNT} items; send more as text/csv`);
  }
  return cards;
}

const jsonUploadSchema = z.object({
  cards: z.preprocess(checkCardCount, z.array(uploadedCardSchema)),
});

const csvFormatSchema = z.object({
  dateOrder: z
    .enum(['day-first', 'month-first'])
    .optional()
    .describe('For CSV dates such as 01/02/2026'),
  decimalMark: z.enum(['point', 'comma']).optional().describe('For CSV amounts such as 1.234'),
});

/** Hands a CSV body to the route as an unvalidated stream; `readCardCsv` checks it row by row. */
function acceptCsvStreams(scope: FastifyInstance): void {
  scope.addContentTypeParser('text/csv', (_request, body, done) => done(null, body));
  scope.setValidatorCompiler<z.ZodType>((route) => {
    const validate = validatorCompiler(route);
    return (data) => (data instanceof Readable ? { value: data } : validate(data));
  });
}

const documentBothMediaTypes: SwaggerTransform = (route) => {
  const { schema, url } = jsonSchemaTransform(route);
  const content = {
    'application/json': { schema: { allOf: [schema.body], examples: [{ cards: [EXAMPLE_CARD] }] } },
    'text/csv': { schema: { type: 'string', examples: [EXAMPLE_CSV] } },
  };
  return { url, schema: { ...schema, body: { content } } };
};

async function* readChunks(body: Readable): AsyncGenerator<Uint8Array> {
  let byteCount = 0;
  // The stream outlives an error, because destroying it would close the socket before the response.
  for await (const chunk of body.iterator({ destroyOnReturn: false })) {
    byteCount += chunk.length;
    if (byteCount > MAX_CSV_BYTE_COUNT) throw createSizeError(`${MAX_CSV_BYTE_COUNT} bytes`);
    yield chunk;
  }
}

async function* readCsvBody(body: Readable, format: CardCsvFormat): AsyncGenerator<UploadedCard[]> {
  try {
    yield* readCardCsv(readChunks(body), format);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new HttpError(400, 'invalid_csv', formatInputFault({ fileName: 'CSV', ...error.fault }));
  }
}

function registerPutRoute(
  server: HttpServer,
  { database, hashValue, city }: CardDependencies,
): void {
  const storeOptions = { hashValue, currency: city.currency, maxRowCount: MAX_CSV_ROW_COUNT };

  server.put(
    '/admin/cards',
    {
      config: { role: 'fare-system', swaggerTransform: documentBothMediaTypes },
      bodyLimit: MAX_JSON_BYTE_COUNT,
      schema: {
        tags: ['Cards'],
        summary: 'Upload balances',
        description: 'All or nothing. A row never replaces a balance with a later `balanceAt`.',
        querystring: csvFormatSchema,
        body: jsonUploadSchema,
        response: { 200: cardUploadResultSchema },
      },
    },
    async (request) => {
      const { body, query } = request;
      const batches =
        body instanceof Readable
          ? readCsvBody(body, { ...query, timeZone: city.timeZone })
          : [body.cards];
      try {
        return await runAuditedWrite(database, request, async (transaction) => {
          const result = await storeCards(transaction, batches, storeOptions);
          return { ...result, id: `${result.rowCount} rows` };
        });
      } finally {
        // Discards the rest of a refused file: most clients read no response while they send.
        request.raw.resume();
      }
    },
  );
}

export function registerCardUploadRoute(server: HttpServer, dependencies: CardDependencies): void {
  server.register(async (scope) => {
    acceptCsvStreams(scope);
    registerPutRoute(scope, dependencies);
  });
}
