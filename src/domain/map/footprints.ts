import type { Size } from '../geometry/mercator';

// A footprint is the visible part of a marker, without its transparent margin.

/** The disc and its ring. */
export const VEHICLE_FOOTPRINT: Size = { width: 36, height: 36 };
/** The capsule of a car or bike station. */
export const OFFER_FOOTPRINT: Size = { width: 48, height: 28 };
export const STOP_FOOTPRINT: Size = { width: 16, height: 16 };
/** The solid centre without the halo, plus the radius of a dot. */
export const RIDER_FOOTPRINT: Size = { width: 26, height: 26 };
