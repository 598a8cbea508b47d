import { hasErrorKind, ServiceError } from '../http/ServiceError';

/** The latest result of a request that is repeated in the background. */
export interface ThrottledResource<Data> {
  /** Stays when a later request fails. */
  getData(): Data | null;
  /** The failure of the latest request that has ended. */
  getError(): ServiceError | null;
  /** False while a request is running, and until `intervalMs` after its start. */
  isDue(nowMs: number, intervalMs: number): boolean;
  startRequest(nowMs: number): void;
  /** After a failure other than a rate limit, makes the next request due `intervalMs` after the failed one's start. */
  allowRetry(intervalMs: number): void;
}

/** The wait until `intervalMs` has passed since `startMs`. A clock that was set back ends the wait. */
export function getRemainingMs(startMs: number, nowMs: number, intervalMs: number): number {
  return nowMs < startMs ? 0 : Math.max(0, startMs + intervalMs - nowMs);
}

function toServiceError(cause: unknown): ServiceError {
  return cause instanceof ServiceError
    ? cause
    : new ServiceError('invalidResponse', 'Response is malformed', { cause });
}

export function createThrottledResource<Data>(
  loadData: () => Promise<Data>,
  onSettled: () => void,
): ThrottledResource<Data> {
  let data: Data | null = null;
  let error: ServiceError | null = null;
  let isLoading = false;
  let requestStartMs = -Infinity;
  let retryIntervalMs: number | null = null;

  async function sendRequest(): Promise<void> {
    isLoading = true;
    try {
      data = await loadData();
      error = null;
    } catch (cause) {
      error = toServiceError(cause);
    }
    isLoading = false;
    onSettled();
  }

  return {
    getData: () => data,
    getError: () => error,
    isDue: (nowMs, intervalMs) =>
      !isLoading && getRemainingMs(requestStartMs, nowMs, retryIntervalMs ?? intervalMs) === 0,
    startRequest(nowMs) {
      requestStartMs = nowMs;
      retryIntervalMs = null;
      void sendRequest();
    },
    allowRetry(intervalMs) {
      if (error !== null && !isLoading && !hasErrorKind(error, 'rateLimited')) retryIntervalMs = intervalMs;
    },
  };
}
