/** Switzerland fills a phone's width at about zoom 7, a city at 12 and a neighbourhood at 15. */
export const FALLBACK_ZOOM = 8;
export const STREET_ZOOM = 15;

/** The zoom levels from which each kind of marker appears. Below `longDistanceVehicles` every vehicle is a dot. */
export const MIN_ZOOM = {
  longDistanceVehicles: 10,
  stops: 10,
  /** Without a snapshot only the few stops around the centre are known. */
  nearbyStops: 13,
  localVehicles: 13,
  offers: 13.5,
  stationNames: 13,
  movingDots: 14,
  stopNames: 16,
} as const;

const STOP_LIMITS = [
  { minZoom: 14, limit: 60 },
  { minZoom: 13, limit: 40 },
  { minZoom: 11.5, limit: 20 },
  { minZoom: MIN_ZOOM.stops, limit: 10 },
];

/** How many of the most important stops in view are shown at `zoom`. */
export function getStopLimit(zoom: number): number {
  return STOP_LIMITS.find(({ minZoom }) => zoom >= minZoom)?.limit ?? 0;
}
