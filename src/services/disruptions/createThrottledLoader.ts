import { MINUTE_MS } from '../../domain/time/duration';
import { hasErrorKind } from '../http/ServiceError';
import { DISRUPTION_REFRESH_INTERVAL_MS } from './DisruptionFeed';

/** The provider allows a token 2 requests a minute. */
const QUOTA_WINDOW_MS = MINUTE_MS;

/**
 * Wraps `load` so that all callers share its latest result. A success is reused for 5 minutes. A failure is reused
 * only while another request would exceed the provider's quota, so that a rider's first retry is sent at once.
 */
export function createThrottledLoader<Result>(
  load: () => Promise<Result>,
  getCurrentTime: () => Date,
): () => Promise<Result> {
  let latest: { result: Promise<Result>; startMs: number; expiryMs: number } | null = null;

  return () => {
    const nowMs = getCurrentTime().getTime();
    // A start in the future means that the device clock was set back.
    if (latest !== null && nowMs >= latest.startMs && nowMs < latest.expiryMs) return latest.result;
    const previous = latest;
    const previousStartMs = Math.min(previous?.startMs ?? -Infinity, nowMs);
    const request = { result: load(), startMs: nowMs, expiryMs: nowMs + DISRUPTION_REFRESH_INTERVAL_MS };
    request.result.catch((error: unknown) => {
      // Attempts without a network use no quota, and must not delay the request that follows a reconnect.
      if (hasErrorKind(error, 'offline')) latest = previous;
      request.expiryMs = (hasErrorKind(error, 'rateLimited') ? nowMs : previousStartMs) + QUOTA_WINDOW_MS;
    });
    latest = request;
    return request.result;
  };
}
