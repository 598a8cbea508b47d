import { z } from 'zod';
import { MINUTE_MS } from '../../../domain/time/duration';
import type { TransportMode } from '../../../domain/timetable/modes';
import { formatLineName } from '../../../domain/vehicles/formatLineName';
import { raiseToAscending } from '../../../domain/vehicles/raiseToAscending';
import { spreadZeroDurationSegments } from '../../../domain/vehicles/spreadZeroDurationSegments';
import type { VehicleSegment } from '../../../domain/vehicles/types';
import { selectValidRows } from '../../http/parseResponse';
import { mapInSlices } from '../../timeSlicing';
import { parseGtfsDate } from '../gtfsValues';
import { getServiceDayStartMs } from '../snapshot/serviceDays';
import { decodePath, instantSchema, stopSchema, textSchema } from './schemas';

export interface LiveTrip {
  tripId: string;
  line: string;
  mode: TransportMode;
  /** The vehicle is hidden before this instant, because its trip has not started. */
  startMs: number;
  /** In order, and not empty. */
  segments: VehicleSegment[];
  /** The delay of each segment; null without realtime data. */
  delaysMin: (number | null)[];
}

const POLYLINE_PRECISION = 5;
/** `YYYYMMDD_HH:MM_ch_<GTFS trip_id>`, with the service day and the planned start. */
const TRIP_ID_PATTERN = /^(\d{8})_(\d+):(\d\d)_/;

/** BUS, COACH, ODM, OTHER and unknown modes are buses. */
const MODE_BY_PROVIDER_MODE = new Map<string, TransportMode>([
  ['HIGHSPEED_RAIL', 'train'],
  ['LONG_DISTANCE', 'train'],
  ['NIGHT_RAIL', 'train'],
  ['REGIONAL_RAIL', 'train'],
  ['SUBURBAN', 'train'],
  ['SUBWAY', 'tram'],
  ['TRAM', 'tram'],
  ['FERRY', 'boat'],
  ['FUNICULAR', 'cableway'],
  ['AERIAL_LIFT', 'cableway'],
]);

const rowSchema = z.object({
  trip: z.string().min(1),
  name: textSchema,
  mode: textSchema,
  from: stopSchema,
  to: stopSchema,
  departure: instantSchema,
  arrival: instantSchema,
  delay: z.number().nullable().catch(null),
  realTime: z.boolean().catch(false),
  polyline: textSchema,
});

type Row = z.output<typeof rowSchema>;

/** Sorts by time. Rows with equal times are zero-duration segments, whose order only their stops reveal. */
function orderRows(rows: Row[]): Row[] {
  const remainingRows = [...rows].sort((a, b) => a.departure - b.departure || a.arrival - b.arrival);
  const leadsTo = (row: Row, nextRow: Row): boolean =>
    row !== nextRow && row.to.lat === nextRow.from.lat && row.to.lon === nextRow.from.lon;
  const orderedRows: Row[] = [];
  while (remainingRows.length > 0) {
    const [{ departure, arrival }] = remainingRows;
    const tiedRows = remainingRows.filter((row) => row.departure === departure && row.arrival === arrival);
    const firstIndex = tiedRows.findIndex((row) => !tiedRows.some((otherRow) => leadsTo(otherRow, row)));
    orderedRows.push(...remainingRows.splice(Math.max(firstIndex, 0), 1));
  }
  return orderedRows;
}

/** The rows do not tell a stopover from a wait at the origin, but the trip id does. */
function getPlannedStartMs(tripId: string): number {
  const [, date = '', hours, minutes] = TRIP_ID_PATTERN.exec(tripId) ?? [];
  const epochDay = parseGtfsDate(date);
  if (epochDay === null) return -Infinity;
  return getServiceDayStartMs(epochDay) + (Number(hours) * 60 + Number(minutes)) * MINUTE_MS;
}

function createLiveTrip(rows: Row[]): LiveTrip {
  const [{ trip: tripId, name, mode: providerMode, departure }] = rows;
  const mode = MODE_BY_PROVIDER_MODE.get(providerMode) ?? 'bus';
  const timesMs = raiseToAscending(rows.flatMap((row) => [row.departure, row.arrival]));
  spreadZeroDurationSegments(timesMs);
  return {
    tripId,
    line: formatLineName(name, mode),
    mode,
    startMs: Math.min(departure, getPlannedStartMs(tripId)),
    segments: rows.map(({ from, to, polyline }, index) => ({
      departureMs: timesMs[2 * index],
      arrivalMs: timesMs[2 * index + 1],
      path: decodePath(polyline, POLYLINE_PRECISION, [from, to]),
      toStopId: to.id,
      toStopName: to.name,
    })),
    delaysMin: rows.map(({ realTime, delay }) => (realTime && delay !== null ? Math.max(0, Math.floor(delay)) : null)),
  };
}

/** Groups the `segments` of /v2/map/vehicles by trip. Skips invalid rows, and rejects when every row is invalid. */
export async function parseLiveTrips(segmentRows: unknown[]): Promise<LiveTrip[]> {
  const rowsByTripId = new Map<string, Row[]>();
  for (const row of selectValidRows(await mapInSlices(segmentRows, (segmentRow) => rowSchema.safeParse(segmentRow)))) {
    rowsByTripId.set(row.trip, [...(rowsByTripId.get(row.trip) ?? []), row]);
  }
  return mapInSlices([...rowsByTripId.values()], (rows) => createLiveTrip(orderRows(rows)));
}
