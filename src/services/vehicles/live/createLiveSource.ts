import type { BoundingBox } from '../../../domain/geometry/boundingBox';
import { SECOND_MS } from '../../../domain/time/duration';
import { createThrottledResource, getRemainingMs, type ThrottledResource } from '../createThrottledResource';
import type { LiveClient, LiveSegments } from './createLiveClient';
import { coversBox, padBox } from './liveBoxes';

const MIN_REQUEST_GAP_MS = 5 * SECOND_MS;
/** Enough for a rider who pans back and forth to find every box of the last 30 s again. */
const MAX_AREA_COUNT = 8;

interface Area {
  paddedBox: BoundingBox;
  resource: ThrottledResource<LiveSegments>;
}

export interface LiveSource {
  /**
   * Returns the live segments that serve `box`, or null while its first request is deferred, and starts the request
   * that is due. One padded box is requested at most every `intervalMs`, and any two requests are 5 s apart.
   */
  pollBox(box: BoundingBox, nowMs: number, intervalMs: number): ThrottledResource<LiveSegments> | null;
  /** Exempts the failed request of the box that was polled last from `intervalMs`, but not from the 5 s. */
  allowRetry(): void;
}

/** Calls `onChange` when a request has ended or a deferred one has become due. */
export function createLiveSource(client: LiveClient, onChange: () => void): LiveSource {
  /** Most recently used first. */
  let areas: Area[] = [];
  let lastRequestMs = -Infinity;
  let deferralTimer: ReturnType<typeof setTimeout> | undefined;

  function createArea(box: BoundingBox): Area {
    const paddedBox = padBox(box);
    return { paddedBox, resource: createThrottledResource(() => client.getSegments(paddedBox), onChange) };
  }

  function pollBox(box: BoundingBox, nowMs: number, intervalMs: number): ThrottledResource<LiveSegments> | null {
    const area = areas.find(({ paddedBox }) => coversBox(paddedBox, box)) ?? createArea(box);
    const waitMs = getRemainingMs(lastRequestMs, nowMs, MIN_REQUEST_GAP_MS);
    const isDue = area.resource.isDue(nowMs, intervalMs);
    clearTimeout(deferralTimer);
    if (isDue && waitMs > 0) {
      // The listener polls again with the box at which the camera has come to rest.
      deferralTimer = setTimeout(onChange, waitMs);
      if (!areas.includes(area)) return null;
    } else if (isDue) {
      lastRequestMs = nowMs;
      area.resource.startRequest(nowMs);
    }
    areas = [area, ...areas.filter((otherArea) => otherArea !== area)].slice(0, MAX_AREA_COUNT);
    return area.resource;
  }

  return { pollBox, allowRetry: () => areas[0]?.resource.allowRetry(0) };
}
