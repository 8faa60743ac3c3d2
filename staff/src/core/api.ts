import { errorResponseSchema } from '@ochava/contract';
import type { z } from 'zod';

import { useSessionStore } from './session-store.ts';

const REQUEST_TIMEOUT_MS = 30_000;

type ErrorBody = z.infer<typeof errorResponseSchema>;

export class ApiError extends Error {
  readonly code: string;
  readonly field?: string;
  readonly reason?: string;

  constructor({ code, message, field, reason }: ErrorBody) {
    super(message);
    this.code = code;
    this.field = field;
    this.reason = reason;
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

interface RequestOptions {
  readonly method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  readonly body?: object;
  /** Default: the session's token. */
  readonly token?: string | null;
}

/** Resolves to the response's JSON body, or to null if it has none. Rejects with an `ApiError`. */
export async function sendRequest(
  path: string,
  { method = 'GET', body, token = useSessionStore.getState().token }: RequestOptions = {},
): Promise<unknown> {
  const needsToken = path.startsWith('/admin');
  // Polling with a rejected token would exhaust the server's limit on failed sign-ins.
  if (needsToken && !token) throw new ApiError({ code: 'unauthorized', message: 'token is null' });

  const response = await fetch(`..${path}`, {
    method,
    headers: {
      ...(needsToken && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': 'application/json' }),
    },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch((error: unknown) => {
    throw new ApiError({ code: 'network', message: String(error) });
  });
  const responseBody: unknown = await response.json().catch(() => null);
  if (response.ok) return responseBody;

  if (response.status === 401) useSessionStore.setState({ token: null });
  throw new ApiError(
    errorResponseSchema.safeParse(responseBody).data ?? {
      code: 'internal_error',
      message: `${method} ${path} returned ${response.status}`,
    },
  );
}

export async function fetchResource<Body>(
  path: string,
  schema: z.ZodType<Body>,
  options?: RequestOptions,
): Promise<Body> {
  return schema.parse(await sendRequest(path, options));
}
