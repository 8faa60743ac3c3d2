import { STATUS_CODES } from 'node:http';

import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { getSqlState, isDatabaseUnavailable } from './database/database-errors.ts';
import { createSizeError, HttpError, InvalidFieldError } from './http-error.ts';

const MAX_REPORTED_ISSUE_COUNT = 5;
/** The SQLSTATE codes that PostgreSQL raises for U+0000 in `text` and in `jsonb`. */
const NUL_CHARACTER_SQLSTATES = ['22021', '22P05'];

function createValidationError({ validation = [], validationContext }: FastifyError): HttpError {
  const issues = validation.slice(0, MAX_REPORTED_ISSUE_COUNT).map(({ instancePath, message }) => ({
    fieldPath: instancePath.slice(1).replaceAll('/', '.'),
    problem: message,
  }));
  const message = issues
    .map(({ fieldPath, problem }) => `${fieldPath || validationContext}: ${problem}`)
    .join('; ');
  // The path is empty for an issue with the whole body or query string.
  const field = issues.find(({ fieldPath }) => fieldPath !== '')?.fieldPath;
  return field
    ? new InvalidFieldError(field, message)
    : new HttpError(400, 'invalid_request', message);
}

function toHttpError(error: FastifyError, request: FastifyRequest): HttpError | undefined {
  if (error instanceof HttpError) return error;
  if (error.validation) return createValidationError(error);
  if (error.statusCode === 413) return createSizeError(`${request.routeOptions.bodyLimit} bytes`);
  if (error.statusCode === 415) {
    const message = 'Content-Type: must be application/json, or text/csv for a balance upload';
    return new HttpError(415, 'unsupported_media_type', message);
  }
  if (error.statusCode === 400) return new HttpError(400, 'invalid_request', error.message);
  if (error.statusCode !== undefined && error.statusCode < 500) {
    const code = String(STATUS_CODES[error.statusCode]).toLowerCase().replaceAll(' ', '_');
    return new HttpError(error.statusCode, code, error.message);
  }
  if (NUL_CHARACTER_SQLSTATES.includes(getSqlState(error))) {
    return new HttpError(400, 'invalid_request', 'body: text must not contain the NUL character');
  }
  if (isDatabaseUnavailable(error)) {
    return new HttpError(503, 'database_unavailable', 'The database is unavailable', {
      'retry-after': '5',
    });
  }
  return undefined;
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const httpError = toHttpError(error, request);
  if (httpError) {
    const { statusCode, headers, code, message } = httpError;
    const details = httpError instanceof InvalidFieldError && {
      field: httpError.field,
      reason: httpError.reason,
    };
    reply
      .code(statusCode)
      .headers(headers)
      .send({ code, message, ...details });
    return;
  }

  // Only the stack is logged, because the other properties of a PostgreSQL error can hold the values of a row.
  request.log.error({ route: request.routeOptions.url, stack: error.stack }, 'unexpected error');
  reply.code(500).send({ code: 'internal_error', message: 'Internal server error' });
}
