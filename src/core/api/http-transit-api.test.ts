import { FAKE_LINES } from '../../../dev/fakes/fake-city';
import { createHttpTransitApi } from './http-transit-api';

function createApi(fetchResponse) {
  return createHttpTransitApi({ baseUrl: 'https://transit.example/api/', fetchResponse });
}

function respondWith(status: number, text: string) {
  return jest.fn(async () => ({ ok: status < 400, status, text: async () => text }));
}

test('encodes an id in the path and the query', async () => {
  const fetchResponse = respondWith(404, '');

  await createApi(fetchResponse).getTrip('a/b c', '2026-03-04');

  expect(fetchResponse).toHaveBeenCalledWith(
    'https://transit.example/api/trips/a%2Fb%20c?serviceDate=2026-03-04',
    expect.anything(),
  );
});

test('a request without a response in 10 s is a timeout', async () => {
  jest.useFakeTimers();
  const result = createApi(
    (_url, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  ).getFares();

  await jest.advanceTimersByTimeAsync(10_000);

  expect((await result)._unsafeUnwrapErr().kind).toBe('timeout');
});

test('a body may take longer than 10 s to download', async () => {
  jest.useFakeTimers();
  const readText = (signal) =>
    new Promise((resolve, reject) => {
      setTimeout(() => resolve('{"lines":[]}'), 30_000);
      signal.addEventListener('abort', reject);
    });
  const result = createApi(async (_url, { signal }) => ({
    ok: true,
    text: () => readText(signal),
  })).getLines();

  await jest.advanceTimersByTimeAsync(30_000);

  expect((await result)._unsafeUnwrap()).toEqual([]);
});

test.each([
  [[41.5, -90.5], true],
  [[41.5, null], false],
])('a line shape with the coordinate %j is valid: %s', async (coordinate, isValid) => {
  const body = JSON.stringify({ lines: [{ ...FAKE_LINES[120], shape: [coordinate] }] });

  const result = await createApi(respondWith(200, body)).getLines();

  expect(result.isOk()).toBe(isValid);
});

test.each([
  [
    'a network failure',
    () => Promise.reject(new TypeError('Network request failed')),
    { messageKey: 'errors.offline' },
  ],
  [
    'an error body',
    respondWith(404, '{"code":"not_found","message":"x"}'),
    { kind: 'refused', status: 404, code: 'not_found' },
  ],
  [
    'an error body with a field',
    respondWith(400, '{"code":"invalid_request","message":"x","field":"phone"}'),
    { kind: 'refused', field: 'phone' },
  ],
  ["a proxy's HTML error page", respondWith(502, '<html>'), { kind: 'refused', status: 502 }],
  ['a rate limit', respondWith(429, '{}'), { messageKey: 'errors.rateLimited' }],
  ["a captive portal's page", respondWith(200, '<html>'), { kind: 'invalidResponse' }],
  [
    'a body that violates the response schema',
    respondWith(200, '{"fares":[{"id":1}]}'),
    { kind: 'invalidResponse' },
  ],
])('%s becomes a typed error', async (_description, fetchResponse, expectedError) => {
  const result = await createApi(fetchResponse).getFares();

  expect({ ...result._unsafeUnwrapErr() }).toMatchObject(expectedError);
});
