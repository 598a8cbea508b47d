import { z } from 'zod';
import type { Position } from '../../../domain/geometry/position';
import type { Stop } from '../../../domain/timetable/types';
import { getModeOfTransportation } from './mode';
import { allowMissing, optionalTextSchema } from './values';

export const LOCATION_FIELDS = ['id', 'name', 'coordinate/x', 'coordinate/y'];
export const STOP_FIELDS = [...LOCATION_FIELDS, 'icon'];

/** The provider's `x` is the latitude and `y` the longitude. 0,0 is a placeholder, not a position. */
const coordinateSchema = allowMissing(
  z
    .object({ x: z.number().min(-90).max(90), y: z.number().min(-180).max(180) })
    .transform(({ x, y }): Position | null => (x === 0 && y === 0 ? null : { lat: x, lon: y })),
);

export const locationSchema = z.object({
  id: optionalTextSchema,
  name: optionalTextSchema,
  coordinate: coordinateSchema,
});

/** Null for a valid entry that is not a usable stop, such as an address. */
export const stopSchema = locationSchema
  .extend({ id: z.string().nullable(), icon: optionalTextSchema })
  .transform(({ id, name, coordinate, icon }): Stop | null => {
    if (!id || name === null || coordinate === null) return null;
    const mode = getModeOfTransportation(icon);
    return { id, name, ...coordinate, modes: mode === undefined ? [] : [mode] };
  });
