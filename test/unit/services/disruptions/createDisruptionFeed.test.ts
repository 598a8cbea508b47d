import { gzipSync } from 'node:zlib';
import { createDisruptionFeed } from '../../../../src/services/disruptions/createDisruptionFeed';
import { startLoopbackServer } from '../../../support/loopbackServer';
import { buildSiriXml, buildSituationXml } from '../../../support/siriFixtures';

let server;
let feed;
let now: Date;

beforeEach(async () => {
  server = await startLoopbackServer((_, response) => response.end(buildSiriXml()));
  feed = createDisruptionFeed({ url: `${server.origin}/sx`, token: 'test-token', fetch, getCurrentTime: () => now });
});

afterEach(() => server.close());

function respondWith(status: number, body = '', headers = {}) {
  server.setHandler((_, response) => response.writeHead(status, headers).end(body));
}

/** `time` is UTC on 2027-01-11. */
function listAt(time: string, language = 'en', signal?: AbortSignal) {
  now = new Date(`2027-01-11T${time}Z`);
  return feed.listDisruptions(language, signal);
}

/** Calls the feed at each of `times` and returns the number of requests that the server has received. */
async function countRequests(times: string[]) {
  for (const time of times) await listAt(time).catch(() => []);
  return server.requests.length;
}

test('sends the token and a User-Agent', async () => {
  await listAt('07:00:00');

  expect(server.requests[0].headers).toMatchObject({ authorization: 'Bearer test-token', 'user-agent': 'Perron' });
});

test('follows a redirect to a gzip-encoded body on another host', async () => {
  const fileHost = await startLoopbackServer((_, response) =>
    response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(gzipSync(buildSiriXml())),
  );
  respondWith(302, '', { Location: `${fileHost.origin}/signed` });

  expect(await listAt('07:00:00').finally(fileHost.close)).toHaveLength(1);
});

test('refuses a body past the size limit', async () => {
  respondWith(200, buildSiriXml([' '.repeat(5_000_000)]));

  await expect(listAt('07:00:00')).rejects.toMatchObject({ kind: 'invalidResponse' });
});

test('omits a night closure during the day between its periods', async () => {
  const periods = [
    ['2027-01-10T21:00:00Z', '2027-01-11T04:00:00Z'],
    ['2027-01-11T21:00:00Z', '2027-01-12T04:00:00Z'],
  ];
  respondWith(200, buildSiriXml([buildSituationXml({ periods })]));

  expect(await listAt('12:00:00')).toEqual([]);
});

test('omits a notice that has ended since the request', async () => {
  await listAt('10:29:00');

  expect(await listAt('10:31:00')).toEqual([]);
});

describe('request limit', () => {
  test('sends no second request within 5 minutes', async () => {
    expect(await countRequests(['07:00:00', '07:04:59'])).toBe(1);
  });

  test('sends the next request after 5 minutes', async () => {
    expect(await countRequests(['07:00:00', '07:05:00'])).toBe(2);
  });

  test('serves concurrent callers in different languages from one request', async () => {
    const [english, german] = await Promise.all([listAt('07:00:00', 'en'), listAt('07:00:00', 'de')]);

    expect([english[0].title, german[0].title]).toEqual(['Limited service', 'Einschränkung Zofingen – Sursee']);
    expect(server.requests).toHaveLength(1);
  });

  test("keeps the shared request when one caller's signal aborts", async () => {
    const controller = new AbortController();
    const abortedResult = listAt('07:00:00', 'en', controller.signal);
    const otherResult = listAt('07:00:00');

    controller.abort();

    await expect(abortedResult).rejects.toMatchObject({ name: 'AbortError' });
    expect(await otherResult).toHaveLength(1);
  });

  test('requests again after the device clock was set back', async () => {
    expect(await countRequests(['09:00:00', '07:00:00'])).toBe(2);
  });

  test('does not repeat a failed request by itself', async () => {
    respondWith(503);

    expect(await countRequests(['07:00:00'])).toBe(1);
  });

  test('sends the first retry after a failure at once', async () => {
    respondWith(503);
    await countRequests(['07:00:00']);
    respondWith(200, buildSiriXml());

    expect(await listAt('07:00:01')).toHaveLength(1);
  });

  test('sends at most 2 requests in any minute while the provider fails', async () => {
    respondWith(503);

    expect(await countRequests(['07:00:00', '07:00:10', '07:00:20', '07:00:59'])).toBe(2);
    expect(await countRequests(['07:01:00', '07:01:09'])).toBe(3);
  });

  test('does not count attempts without a network', async () => {
    const networkError = new TypeError('Network request failed');
    const flakyFetch = jest.fn(fetch).mockRejectedValueOnce(networkError).mockRejectedValueOnce(networkError);
    feed = createDisruptionFeed({
      url: server.origin,
      token: 'test-token',
      fetch: flakyFetch,
      getCurrentTime: () => now,
    });

    expect(await countRequests(['07:00:00', '07:00:05', '07:00:10'])).toBe(1);
  });

  test('waits a minute after a 429 that names no end', async () => {
    respondWith(429);

    expect(await countRequests(['07:00:00', '07:00:59'])).toBe(1);
  });

  test('waits until X-Ratelimit-Reset after a 429', async () => {
    respondWith(429, '', { 'X-Ratelimit-Reset': Date.parse('2027-01-11T08:00:00Z') / 1000 });

    expect(await countRequests(['07:00:00', '07:10:00', '07:59:00'])).toBe(1);
    expect(await countRequests(['08:00:00'])).toBe(2);
  });
});
