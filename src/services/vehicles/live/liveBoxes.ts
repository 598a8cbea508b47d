import type { BoundingBox } from '../../../domain/geometry/boundingBox';

/** With a snapshot, wider maps use it instead of live segments. */
export const PREFERRED_LIVE_SPAN_DEGREES = 0.3;
/** The provider rejects a wider box, and asks clients not to tile around this limit. */
export const MAX_LIVE_SPAN_DEGREES = 1;

/** Just under the provider's limit, which rounding errors could otherwise exceed. */
const MAX_REQUEST_SPAN_DEGREES = 0.999;
const PADDING_RATIO = 0.25;
const MIN_PADDING_DEGREES = 0.01;
/** In floating point, 47.2 - 46.9 is above 0.3. */
const TOLERANCE_DEGREES = 1e-9;

export function fitsSpan({ south, west, north, east }: BoundingBox, spanDegrees: number): boolean {
  return Math.max(north - south, east - west) <= spanDegrees + TOLERANCE_DEGREES;
}

function getPaddingDegrees(spanDegrees: number): number {
  const preferredDegrees = Math.max(MIN_PADDING_DEGREES, spanDegrees * PADDING_RATIO);
  return Math.min(preferredDegrees, (MAX_REQUEST_SPAN_DEGREES - spanDegrees) / 2);
}

/** The box to request for the visible `box`: small pans stay inside it. */
export function padBox({ south, west, north, east }: BoundingBox): BoundingBox {
  const latPadding = getPaddingDegrees(north - south);
  const lonPadding = getPaddingDegrees(east - west);
  return { south: south - latPadding, west: west - lonPadding, north: north + latPadding, east: east + lonPadding };
}

/** Whether the segments of `paddedBox` serve `box`. The margin admits a `box` that `padBox` had to trim. */
export function coversBox(paddedBox: BoundingBox, box: BoundingBox): boolean {
  const margin = MAX_LIVE_SPAN_DEGREES - MAX_REQUEST_SPAN_DEGREES;
  return (
    box.south >= paddedBox.south - margin &&
    box.west >= paddedBox.west - margin &&
    box.north <= paddedBox.north + margin &&
    box.east <= paddedBox.east + margin
  );
}
