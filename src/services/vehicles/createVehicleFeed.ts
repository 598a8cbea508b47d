import type { BoundingBox } from '../../domain/geometry/boundingBox';
import { SECOND_MS } from '../../domain/time/duration';
import type { ServiceEnvironment } from '../http/Fetch';
import { createEmptyReport, createLiveReport, createSnapshotReport, type SourceReport } from './createReports';
import { createThrottledResource, type ThrottledResource } from './createThrottledResource';
import { createLiveClient, type LiveSegments } from './live/createLiveClient';
import { createLiveSource } from './live/createLiveSource';
import { fitsSpan, MAX_LIVE_SPAN_DEGREES, PREFERRED_LIVE_SPAN_DEGREES } from './live/liveBoxes';
import { ADDED_TRIP_ID_PREFIX } from './realtime/createAddedRun';
import { createTripUpdatesClient } from './realtime/createTripUpdatesClient';
import { isRealtimeCurrent } from './realtime/realtimeAge';
import type { RealtimeState } from './realtime/RealtimeState';
import { createSnapshotSource, type SnapshotSource } from './snapshot/createSnapshotSource';
import { openSnapshot } from './snapshot/openSnapshot';
import { coversInstant } from './snapshot/serviceDays';
import { listStations } from './snapshot/stations';
import { SCHEDULED_TRIP_ID_PREFIX } from './snapshot/TripRun';
import type { VehicleFeed, VehicleReport } from './VehicleFeed';

const REQUEST_INTERVAL_MS = 30 * SECOND_MS;
const CELLULAR_REQUEST_INTERVAL_MS = 120 * SECOND_MS;

interface VehicleFeedOptions extends ServiceEnvironment {
  /** The origin of transport.opendata.ch, which serves the live segments. */
  timetableBaseUrl: string;
  tripUpdatesUrl: string;
  /** Without a token, snapshot vehicles have no delays. */
  tripUpdatesToken: string | null;
  /** Called once, on first use. Resolves to null in a build without a snapshot. */
  loadSnapshot: () => Promise<Uint8Array | null>;
  isCellular: () => boolean;
}

type BoxReport = SourceReport & Pick<VehicleReport, 'error'>;

/** An unreadable or damaged snapshot counts as none: the feed then works with live segments alone. */
async function loadSnapshotSource({ loadSnapshot }: VehicleFeedOptions): Promise<SnapshotSource | null> {
  try {
    const bytes = await loadSnapshot();
    return bytes && createSnapshotSource(openSnapshot(bytes));
  } catch {
    return null;
  }
}

export function createVehicleFeed(options: VehicleFeedOptions): VehicleFeed {
  const { timetableBaseUrl, tripUpdatesUrl, tripUpdatesToken, isCellular, fetch, getCurrentTime } = options;
  const environment = { fetch, getCurrentTime };
  const listeners = new Set<() => void>();
  const notifyListeners = (): void => listeners.forEach((listener) => listener());
  const liveClient = createLiveClient(timetableBaseUrl, environment);
  const liveSource = createLiveSource(liveClient, notifyListeners);
  const loadTripUpdates = tripUpdatesToken && createTripUpdatesClient(tripUpdatesUrl, tripUpdatesToken, environment);
  let snapshotSourcePromise: Promise<SnapshotSource | null> | undefined;
  let tripUpdates: ThrottledResource<RealtimeState> | undefined;
  let shownSegments: LiveSegments | undefined;

  const getSnapshotSource = (): Promise<SnapshotSource | null> =>
    (snapshotSourcePromise ??= loadSnapshotSource(options));
  const getIntervalMs = (): number => (isCellular() ? CELLULAR_REQUEST_INTERVAL_MS : REQUEST_INTERVAL_MS);

  function getCurrentRealtime(nowMs: number): RealtimeState | null {
    const realtime = tripUpdates?.getData();
    return realtime && isRealtimeCurrent(realtime.updatedAtMs, nowMs) ? realtime : null;
  }

  function pollTripUpdates(snapshotSource: SnapshotSource, nowMs: number): void {
    if (!loadTripUpdates) return;
    tripUpdates ??= createThrottledResource(() => loadTripUpdates(snapshotSource), notifyListeners);
    if (tripUpdates.isDue(nowMs, getIntervalMs())) tripUpdates.startRequest(nowMs);
  }

  function reportWithSnapshot(snapshotSource: SnapshotSource, box: BoundingBox, nowMs: number): BoxReport {
    const isNarrow = fitsSpan(box, PREFERRED_LIVE_SPAN_DEGREES);
    const live = isNarrow ? liveSource.pollBox(box, nowMs, getIntervalMs()) : null;
    const segments = live?.getData();
    const liveError = live?.getError() ?? null;
    if (segments && nowMs < segments.expiresAtMs) {
      return { ...createLiveReport(segments, box, nowMs), error: liveError };
    }

    // The national feed is megabytes, so it is not requested for the moment that live segments take to arrive.
    if (!isNarrow || liveError) pollTripUpdates(snapshotSource, nowMs);
    const error = isNarrow ? liveError : (tripUpdates?.getError() ?? null);
    return { ...createSnapshotReport(snapshotSource, getCurrentRealtime(nowMs), box, nowMs), error };
  }

  function reportWithoutSnapshot(box: BoundingBox, nowMs: number): BoxReport {
    if (!fitsSpan(box, MAX_LIVE_SPAN_DEGREES)) return { ...createEmptyReport('boxTooWide', nowMs), error: null };
    const live = liveSource.pollBox(box, nowMs, getIntervalMs());
    const error = live?.getError() ?? null;
    const boxSegments = live?.getData();
    // Nothing can take over, so the previous box bridges a pan, and after a failure positions stay at any age.
    shownSegments = boxSegments ?? shownSegments;
    if (shownSegments && (error || isRealtimeCurrent(shownSegments.receivedAtMs, nowMs))) {
      const report = createLiveReport(shownSegments, box, nowMs);
      if (boxSegments || report.vehicles.length > 0) return { ...report, error };
    }
    return { ...createEmptyReport('pending', nowMs), error };
  }

  return {
    async getPositions(box, signal) {
      const snapshotSource = await getSnapshotSource();
      // A request that has started is shared by later polls, so `signal` only prevents one from starting.
      if (signal?.aborted) throw new Error('getPositions was aborted');
      const nowMs = getCurrentTime().getTime();
      return snapshotSource && coversInstant(snapshotSource.snapshot, nowMs)
        ? { ...reportWithSnapshot(snapshotSource, box, nowMs), snapshotDate: snapshotSource.snapshot.releaseDate }
        : { ...reportWithoutSnapshot(box, nowMs), snapshotDate: null };
    },

    allowRetry() {
      liveSource.allowRetry();
      // The token's quota counts failed requests too, so only the longer interval on cellular is lifted.
      tripUpdates?.allowRetry(REQUEST_INTERVAL_MS);
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async getRoute(tripId, signal) {
      const isSnapshotTrip = tripId.startsWith(SCHEDULED_TRIP_ID_PREFIX) || tripId.startsWith(ADDED_TRIP_ID_PREFIX);
      if (!isSnapshotTrip) return liveClient.getRoute(tripId, signal);
      return (await getSnapshotSource())?.getRoute(tripId, tripUpdates?.getData() ?? null) ?? null;
    },

    async getStops(box, limit) {
      const snapshotSource = await getSnapshotSource();
      return snapshotSource && listStations(snapshotSource.snapshot, box, limit);
    },
  };
}
