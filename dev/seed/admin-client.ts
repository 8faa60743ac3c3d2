import type { z } from 'zod';

import { TEST_TOKENS } from './test-tokens.ts';

type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Calls the API with a test token. Both methods reject unless the status is 2xx. */
export interface AdminClient {
  getResource<Body>(path: string, schema: z.ZodType<Body>): Promise<Body>;
  /** Resolves to the response's JSON body, or to null if it has none. */
  sendRequest(method: HttpMethod, path: string, body?: object): Promise<unknown>;
}

export function createAdminClient(apiBaseUrl: string, role: keyof typeof TEST_TOKENS): AdminClient {
  async function sendRequest(method: HttpMethod, path: string, body?: object): Promise<unknown> {
    const response = await fetch(new URL(path, apiBaseUrl), {
      method,
      headers: {
        authorization: `Bearer ${TEST_TOKENS[role]}`,
        ...(body && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : null;
  }

  return {
    sendRequest,
    getResource: async (path, schema) => schema.parse(await sendRequest('GET', path)),
  };
}
