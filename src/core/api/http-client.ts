import { errorResponseSchema } from '@ochava/contract';
import { err, ok, Result, ResultAsync } from 'neverthrow';
import type { z } from 'zod';

import { ApiError } from '../errors/api-error';
import { type ApiResult, REQUEST_TIMEOUT_MS } from './transit-api';

/**
 * The download timeout. A large city's lines are about 1 MB compressed, which can take over 10 s.
 */
const BODY_TIMEOUT_MS = 60_000;

interface HttpRequest {
  readonly method?: 'GET' | 'POST' | 'DELETE';
  readonly path: string;
  readonly query?: Readonly<Record<string, string | number | null | undefined>>;
  readonly body?: unknown;
}

interface HttpResponse {
  readonly isSuccess: boolean;
  readonly status: number;
  readonly body: unknown;
}

export interface HttpClientOptions {
  readonly baseUrl: string;
  readonly fetchResponse: (url: string, init: RequestInit) => Promise<Response>;
}

type SendRequest = <Value>(schema: z.ZodType<Value>, request: HttpRequest) => ApiResult<Value>;

const parseJson = Result.fromThrowable((text: string): unknown => JSON.parse(text));

export function buildUrl(baseUrl: string, { path, query = {} }: HttpRequest): string {
  const searchParams = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== null && value !== undefined) searchParams.append(name, String(value));
  }
  const queryString = searchParams.toString();
  return baseUrl.replace(/\/$/, '') + path + (queryString ? `?${queryString}` : '');
}

async function fetchWithTimeout(
  { baseUrl, fetchResponse }: HttpClientOptions,
  request: HttpRequest,
): Promise<Result<HttpResponse, ApiError>> {
  const abortController = new AbortController();
  let timer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetchResponse(buildUrl(baseUrl, request), {
      method: request.method ?? 'GET',
      headers: request.body === undefined ? {} : { 'content-type': 'application/json' },
      body: JSON.stringify(request.body),
      signal: abortController.signal,
    });
    clearTimeout(timer);
    timer = setTimeout(() => abortController.abort(), BODY_TIMEOUT_MS);
    const body = parseJson(await response.text()).unwrapOr(undefined);
    return ok({ isSuccess: response.ok, status: response.status, body });
  } catch (error) {
    return abortController.signal.aborted
      ? err(new ApiError('timeout', { message: `the request for ${request.path} timed out` }))
      : err(new ApiError('offline', { message: String(error) }));
  } finally {
    clearTimeout(timer);
  }
}

function parseResponse<Value>(
  schema: z.ZodType<Value>,
  { isSuccess, status, body }: HttpResponse,
): Result<Value, ApiError> {
  if (!isSuccess) {
    const errorBody = errorResponseSchema.safeParse(body).data;
    return err(new ApiError('refused', { message: `HTTP status ${status}`, ...errorBody, status }));
  }
  const parsed = schema.safeParse(body);
  return parsed.success
    ? ok(parsed.data)
    : err(new ApiError('invalidResponse', { message: parsed.error.message }));
}

/** Returns a function that sends one JSON request and validates the response against a schema. */
export function createHttpClient(options: HttpClientOptions): SendRequest {
  return (schema, request) =>
    new ResultAsync(fetchWithTimeout(options, request)).andThen((response) =>
      parseResponse(schema, response),
    );
}
