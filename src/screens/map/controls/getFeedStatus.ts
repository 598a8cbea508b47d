import type { IsoInstant } from '../../../domain/time/duration';
import type { VehicleReportQuery } from '../../../hooks/queries/useVehicleReport';

export type FeedStatus =
  | { kind: 'pending' | 'zoomIn' | 'offline' | 'offlinePlanned' | 'planned' }
  | { kind: 'age' | 'offlineAge'; updatedAt: IsoInstant };

/** What the rider must know about the positions on the map; null while they are current. */
export function getFeedStatus({ report, error }: VehicleReportQuery, isOnline: boolean): FeedStatus | null {
  const hasFailed = error !== null || Boolean(report?.error);
  if (report?.source !== 'live' && report?.source !== 'snapshot') {
    if (!isOnline) return { kind: 'offline' };
    if (report?.source === 'boxTooWide') return { kind: 'zoomIn' };
    return report && !hasFailed ? { kind: 'pending' } : null;
  }
  if (isOnline && !hasFailed) return null;
  const updatedAt = error === null ? report.realtimeUpdatedAt : report.computedAt;
  if (updatedAt === null) return { kind: isOnline ? 'planned' : 'offlinePlanned' };
  return { kind: isOnline ? 'age' : 'offlineAge', updatedAt };
}
