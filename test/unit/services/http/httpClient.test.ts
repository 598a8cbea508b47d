import { gzipSync } from 'node:zlib';
import { z } from 'zod';
import { createHttpClient } from '../../../../src/services/http/createHttpClient';
import { startLoopbackServer } from '../../../support/loopbackServer';

const bodySchema = z.object({ value: z.number() });
let server;
let now;

beforeEach(async () => {
  server = await startLoopbackServer((_request, response) => response.end('{"value":1}'));
  now = new Date('2027-01-11T07:00:00Z');
});
afterEach(() => server.close());

function createClient(retryDelaysMs = [1, 1]) {
  return createHttpClient({ fetch, getCurrentTime: () => now, retryDelaysMs });
}

function getJson(options = {}, client = createClient()) {
  return client.getJson(server.origin, bodySchema, options);
}

/** Answers the first `failureCount` requests with `status`, and later ones with a valid body. */
function failRequests(failureCount, status, headers = {}) {
  server.setHandler((_request, response) => {
    if (server.requests.length > failureCount) response.end('{"value":1}');
    else response.writeHead(status, headers).end('failure');
  });
}

describe('a successful response', () => {
  test('is parsed by the schema', async () => {
    await expect(getJson()).resolves.toEqual({ value: 1 });
  });

  test('is requested with the given headers', async () => {
    await getJson({ headers: { Authorization: 'Bearer test' } });

    expect(server.requests[0].headers.authorization).toBe('Bearer test');
  });

  test('is reached through a redirect', async () => {
    failRequests(1, 302, { Location: '/moved' });

    await expect(getJson()).resolves.toEqual({ value: 1 });
  });

  test('keeps a character that is split between two chunks', async () => {
    const bytes = Buffer.from('"ü"');
    server.setHandler((_request, response) => response.write(bytes.subarray(0, 2), () => response.end(bytes.slice(2))));

    await expect(createClient().getJson(server.origin, z.string())).resolves.toBe('ü');
  });
});

describe('an invalid response', () => {
  test.each([
    ['HTML', '<html>Maintenance</html>'],
    ['truncated JSON', '{"value":'],
    ['an empty body', ''],
    ['another shape', '{"errors":["failure"]}'],
  ])('is reported for %s', async (_description, body) => {
    server.setHandler((_request, response) => response.end(body));

    await expect(getJson()).rejects.toMatchObject({ kind: 'invalidResponse' });
  });

  test('is reported when the decompressed body exceeds maxBodyBytes', async () => {
    const body = gzipSync(`{"value":1}${' '.repeat(100_000)}`);
    server.setHandler((_request, response) => response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(body));

    await expect(getJson({ maxBodyBytes: 10_000 })).rejects.toMatchObject({ kind: 'invalidResponse' });
  });
});

describe('a failed connection', () => {
  test('times out without headers', async () => {
    server.setHandler(() => {});

    await expect(getJson({ timeoutMs: 20 })).rejects.toMatchObject({ kind: 'timeout' });
  });

  test('times out when the body stalls', async () => {
    server.setHandler((_request, response) => response.write('{'));

    await expect(getJson({ timeoutMs: 100 })).rejects.toMatchObject({ kind: 'timeout' });
  });

  test('is offline after a reset', async () => {
    server.setHandler((request) => request.socket.destroy());

    await expect(getJson()).rejects.toMatchObject({ kind: 'offline' });
  });

  test('is offline when it breaks within the body', async () => {
    server.setHandler((request, response) => response.write('{', () => request.socket.destroy()));

    await expect(getJson()).rejects.toMatchObject({ kind: 'offline' });
  });
});

describe('retries', () => {
  test.each([429, 500, 503])('recover from status %i', async (status) => {
    failRequests(2, status);

    await expect(getJson()).resolves.toEqual({ value: 1 });
  });

  test('wait 400 ms and then 1,200 ms by default', async () => {
    jest.useFakeTimers({ now: 0 });
    const requestTimesMs = [];
    const fetchBusyResponse = async () => {
      requestTimesMs.push(Date.now());
      return { status: 429, headers: new Headers(), body: null };
    };
    const client = createHttpClient({ fetch: fetchBusyResponse, getCurrentTime: () => now });

    await Promise.allSettled([getJson({}, client), jest.runAllTimersAsync()]);
    jest.useRealTimers();

    expect(requestTimesMs).toEqual([0, 400, 1600]);
  });

  test.each([
    [429, 'rateLimited', 3],
    [503, 'server', 3],
    [400, 'rejected', 1],
    [404, 'rejected', 1],
  ])('of status %i end as %s after %i requests', async (status, kind, requestCount) => {
    failRequests(Infinity, status);

    await expect(getJson()).rejects.toMatchObject({ kind, status, responseText: 'failure' });
    expect(server.requests).toHaveLength(requestCount);
  });
});

describe.each([
  ['Retry-After in seconds', { 'Retry-After': '60' }],
  ['Retry-After as a date', { 'Retry-After': 'Mon, 11 Jan 2027 07:01:00 GMT' }],
  ['X-Ratelimit-Reset', { 'X-Ratelimit-Reset': '1799650860' }],
])('a 429 with %s', (_description, headers) => {
  let client;

  beforeEach(async () => {
    client = createClient();
    failRequests(1, 429, headers);
    await expect(getJson({}, client)).rejects.toMatchObject({ kind: 'rateLimited' });
  });

  test('blocks requests until the announced time', async () => {
    now = new Date('2027-01-11T07:00:59Z');

    await expect(getJson({}, client)).rejects.toMatchObject({ kind: 'rateLimited' });
    expect(server.requests).toHaveLength(1);
  });

  test('allows requests from the announced time on', async () => {
    now = new Date('2027-01-11T07:01:00Z');

    await expect(getJson({}, client)).resolves.toEqual({ value: 1 });
  });
});

describe('cancellation', () => {
  test('sends no request with an aborted signal', async () => {
    await expect(getJson({ signal: AbortSignal.abort() })).rejects.toMatchObject({ name: 'AbortError' });
    expect(server.requests).toHaveLength(0);
  });

  test('ends a pending request without a ServiceError', async () => {
    const controller = new AbortController();
    server.setHandler(() => controller.abort());

    await expect(getJson({ signal: controller.signal })).rejects.toMatchObject({ name: 'AbortError' });
  });

  test('ends the wait for a retry', async () => {
    failRequests(1, 503);

    const result = getJson({ signal: AbortSignal.timeout(100) }, createClient([3_600_000]));

    await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  });
});
