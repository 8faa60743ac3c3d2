import { Readable } from 'node:stream';

import type { FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { z } from 'zod';

import { CsvError } from '../../core/csv/csv-row.ts';
import { createSizeError, HttpError } from '../../core/http-error.ts';
import { formatInputFault, type InputFault } from '../../core/input-fault.ts';
import { type CardCsvFormat, readCardCsv } from './read-card-csv.ts';
import type { CardBatch } from './uploaded-card.ts';

/** Matches a card or ID number, with or without its separators. */
const IDENTIFIER_PATTERN = /\d{7}|(\d{4}[ -]){3}\d|\d([. ]\d{3}){2}/;

interface CsvBody {
  readonly stream: Readable;
  /** The request's `Content-Length`, or 0 if it is chunked. */
  readonly declaredByteCount: number;
  readonly maxByteCount: number;
}

/** Passes a CSV body to the route as an unvalidated stream; `readCardCsv` checks it row by row. */
export function acceptCsvStreams(scope: FastifyInstance): void {
  scope.addContentTypeParser('text/csv', (_request, body, done) => done(null, body));
  scope.setValidatorCompiler<z.ZodType>((route) => {
    const validate = validatorCompiler(route);
    return (data) => (data instanceof Readable ? { value: data } : validate(data));
  });
}

async function* readChunks({
  stream,
  declaredByteCount,
  maxByteCount,
}: CsvBody): AsyncGenerator<Uint8Array> {
  let byteCount = 0;
  // The stream outlives an error, because destroying it would close the socket before the response.
  for await (const chunk of stream.iterator({ destroyOnReturn: false })) {
    byteCount += chunk.length;
    if (Math.max(byteCount, declaredByteCount) > maxByteCount) {
      throw createSizeError(`${maxByteCount} bytes`);
    }
    yield chunk;
  }
}

/** Keeps card and ID numbers out of clients' logs, also when they are in the wrong column. */
function maskValue({ field, value }: Pick<InputFault, 'field' | 'value'>): unknown {
  if (typeof value !== 'string') return value;
  const isIdentifier = field === 'number' || field === 'idNumber' || IDENTIFIER_PATTERN.test(value);
  return isIdentifier ? value.replaceAll(/\d/g, '*') : value;
}

export async function* readCsvBody(
  body: CsvBody,
  format: CardCsvFormat,
): AsyncGenerator<CardBatch> {
  try {
    yield* readCardCsv(readChunks(body), format);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new HttpError(
      400,
      'invalid_csv',
      formatInputFault({ fileName: 'CSV', ...error.fault, value: maskValue(error.fault) }),
    );
  }
}
