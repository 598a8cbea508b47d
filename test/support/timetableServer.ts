import { createTimetableApi } from '../../src/services/timetable/createTimetableApi';
import { startLoopbackServer } from './loopbackServer';
import { applyFields } from './timetableProvider';

/** Starts a loopback provider before each test of the file and closes it afterwards. */
export function setUpTimetableServer() {
  let server: Awaited<ReturnType<typeof startLoopbackServer>>;
  beforeEach(async () => {
    server = await startLoopbackServer((_request, response) => response.writeHead(404).end());
  });
  afterEach(() => server.close());

  return {
    /** The real service, with its clock at `now`. */
    createApi(now = '2027-01-11T07:00:00Z') {
      return createTimetableApi({ baseUrl: server.origin, fetch, getCurrentTime: () => new Date(now) });
    },
    /** Answers with `body`, or with `body(url)`, reduced to the requested fields. Undefined gives status 503. */
    serveJson(body: object | ((url: URL) => object | undefined)) {
      server.setHandler((request, response) => {
        const url = new URL(request.url, server.origin);
        const json = typeof body === 'function' ? body(url) : body;
        if (json === undefined) response.writeHead(503).end();
        else response.end(JSON.stringify(applyFields(json, url.searchParams)));
      });
    },
    /** Answers with exactly `body`. */
    serveRaw(body: string | Uint8Array, status = 200) {
      server.setHandler((_request, response) => response.writeHead(status).end(body));
    },
    getRequestUrls: (): URL[] => server.requests.map(({ url }) => url),
    getQuery: (requestIndex = 0): URLSearchParams => server.requests[requestIndex].url.searchParams,
  };
}
