import { STATUS_CODES } from 'node:http';

import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isDatabaseUnavailable } from './database/database-errors.ts';
import { HttpError } from './http-error.ts';

const MAX_REPORTED_ISSUE_COUNT = 5;

function describeValidationIssues({ validation = [], validationContext }: FastifyError): string {
  return validation
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ instancePath, message }) => {
      const fieldPath = instancePath.slice(1).replaceAll('/', '.');
      return `${fieldPath || validationContext}: ${message}`;
    })
    .join('; ');
}

function toHttpError(error: FastifyError, request: FastifyRequest): HttpError | undefined {
  if (error instanceof HttpError) return error;
  if (error.validation) {
    return new HttpError(400, 'invalid_request', describeValidationIssues(error));
  }
  if (error.statusCode === 413) {
    const message = `body: exceeds the limit of ${request.routeOptions.bodyLimit} bytes`;
    return new HttpError(413, 'payload_too_large', message);
  }
  if (error.statusCode === 400) return new HttpError(400, 'invalid_request', error.message);
  if (error.statusCode !== undefined && error.statusCode < 500) {
    const code = String(STATUS_CODES[error.statusCode]).toLowerCase().replaceAll(' ', '_');
    return new HttpError(error.statusCode, code, error.message);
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
    reply.code(statusCode).headers(headers).send({ code, message });
    return;
  }

  // Only the stack: the other properties of a PostgreSQL error can hold the values of a row.
  request.log.error({ route: request.routeOptions.url, stack: error.stack }, 'unexpected error');
  reply.code(500).send({ code: 'internal_error', message: 'Internal server error' });
}
