import type { z } from 'zod';
import { HOUR_MS, SECOND_MS } from '../../domain/time/duration';
import type { ServiceEnvironment } from './Fetch';
import { parseJsonBody } from './parseResponse';
import { sendRequest, type CompleteResponse, type RequestOptions } from './sendRequest';
import { ServiceError } from './ServiceError';

export interface HttpClient {
  getBytes(url: string, options?: RequestOptions): Promise<Uint8Array>;
  getJson<Body>(url: string, schema: z.ZodType<Body>, options?: RequestOptions): Promise<Body>;
}

interface HttpClientOptions extends ServiceEnvironment {
  /** The wait before each retry of a 429 or 5xx. Empty for a provider whose quota counts every request. */
  retryDelaysMs?: readonly number[];
}

const DEFAULT_RETRY_DELAYS_MS = [400, 1200];
const MAX_RATE_LIMIT_MS = 24 * HOUR_MS;

function createStatusError({ status, body }: CompleteResponse): ServiceError {
  const kind = status === 429 ? 'rateLimited' : status >= 500 ? 'server' : 'rejected';
  const responseText = new TextDecoder().decode(body);
  return new ServiceError(kind, `Request failed with status ${status}`, { status, responseText });
}

/** `Retry-After` holds either seconds or an HTTP date. Returns epoch milliseconds, or 0 without a valid value. */
function parseRetryAfter(value: string | null, nowMs: number): number {
  if (value === null) return 0;
  return /^\d+$/.test(value) ? nowMs + Number(value) * SECOND_MS : Date.parse(value) || 0;
}

/** The end of the rate limit that a 429 announces, in epoch milliseconds; not after `nowMs` when it announces none. */
function getRateLimitEndMs({ headers }: CompleteResponse, nowMs: number): number {
  const resetEpochSeconds = Number(headers.get('X-Ratelimit-Reset')) || 0;
  const announcedMs = Math.max(parseRetryAfter(headers.get('Retry-After'), nowMs), resetEpochSeconds * SECOND_MS);
  return Math.min(announcedMs, nowMs + MAX_RATE_LIMIT_MS);
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
function waitForRetry(delayMs: number, signal: AbortSignal | undefined): Promise<void> {
  return new Promise((resolve) => {
    const endWait = (): void => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', endWait);
      resolve();
    };
    const timer = setTimeout(endWait, delayMs);
    signal?.addEventListener('abort', endWait);
  });
}

/** Creates the client of one provider. After a 429 that names its end, it sends no request until then. */
export function createHttpClient(clientOptions: HttpClientOptions): HttpClient {
  const { fetch, getCurrentTime, retryDelaysMs = DEFAULT_RETRY_DELAYS_MS } = clientOptions;
  let rateLimitEndMs = 0;

  function assertNotRateLimited(): void {
    if (getCurrentTime().getTime() >= rateLimitEndMs) return;
    const message = `Rate limited until ${new Date(rateLimitEndMs).toISOString()}`;
    throw new ServiceError('rateLimited', message, { status: 429 });
  }

  async function getBytes(url: string, options: RequestOptions = {}): Promise<Uint8Array> {
    for (let retryIndex = 0; ; retryIndex++) {
      assertNotRateLimited();
      const response = await sendRequest(fetch, url, options);
      if (response.status >= 200 && response.status < 300) return response.body;
      const error = createStatusError(response);
      if (error.kind === 'rateLimited') rateLimitEndMs = getRateLimitEndMs(response, getCurrentTime().getTime());
      const hasAnnouncedEnd = rateLimitEndMs > getCurrentTime().getTime();
      if (error.kind === 'rejected' || hasAnnouncedEnd || retryIndex === retryDelaysMs.length) throw error;
      await waitForRetry(retryDelaysMs[retryIndex], options.signal);
    }
  }

  return {
    getBytes,
    getJson: async (url, schema, options) => parseJsonBody(await getBytes(url, options), schema),
  };
}
