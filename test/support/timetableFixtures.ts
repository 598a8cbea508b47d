// Builders of transport.opendata.ch responses, with every key that the provider sends by default.
import { MINUTE_MS, SECOND_MS } from '../../src/domain/time/duration';
import { formatZurichDate, formatZurichTime, getZurichOffsetMinutes } from '../../src/domain/time/zurichTime';

type Overrides = Record<string, unknown>;

export function buildProviderLocation(overrides: Overrides = {}) {
  const coordinate = { type: 'WGS84', x: 46.948832, y: 7.439131 };
  return { id: '8507000', name: 'Bern', score: null, coordinate, distance: null, ...overrides };
}

function buildStation(id: string, name: string, lat: number, lon: number) {
  return buildProviderLocation({ id, name, coordinate: { type: 'WGS84', x: lat, y: lon } });
}

export const BERN = buildProviderLocation();
export const OLTEN = buildStation('8500218', 'Olten', 47.351935, 7.907699);
export const ZURICH = buildStation('8503000', 'Zürich HB', 47.378177, 8.540212);
export const WINTERTHUR = buildStation('8506000', 'Winterthur', 47.500333, 8.723818);
export const ADDRESS = buildProviderLocation({ id: null, name: 'Musterweg 1, 3011 Bern' });

/** `2027-01-11T08:00:00+0100`; null without an `instant` or a delay. */
function formatProviderTime(instant: string | null, delayMinutes: number | null): string | null {
  if (instant === null || delayMinutes === null) return null;
  const date = new Date(Date.parse(instant) + delayMinutes * MINUTE_MS);
  return `${formatZurichDate(date)}T${formatZurichTime(date)}:00+0${getZurichOffsetMinutes(date) / 60}00`;
}

interface CheckpointOptions {
  station?: Overrides;
  /** The planned time as an ISO instant; likewise `departure`. */
  arrival?: string | null;
  departure?: string | null;
  delay?: number | null;
  arrivalDelay?: number | null;
  platform?: string | null;
}

export function buildProviderCheckpoint(options: CheckpointOptions = {}) {
  const { station = BERN, arrival = null, departure = null, delay = null, platform = null } = options;
  return {
    station,
    arrival: formatProviderTime(arrival, 0),
    arrivalTimestamp: arrival === null ? null : Date.parse(arrival) / SECOND_MS,
    departure: formatProviderTime(departure, 0),
    departureTimestamp: departure === null ? null : Date.parse(departure) / SECOND_MS,
    delay,
    platform,
    prognosis: {
      platform: null,
      arrival: formatProviderTime(arrival, options.arrivalDelay ?? delay),
      departure: formatProviderTime(departure, delay),
      capacity1st: null,
      capacity2nd: null,
    },
    realtimeAvailability: null,
    location: station,
  };
}

export function buildProviderJourney(overrides: Overrides = {}) {
  return {
    name: '000707',
    category: 'IC',
    subcategory: null,
    categoryCode: 1,
    number: '1',
    operator: 'SBB',
    to: 'St. Gallen',
    passList: [],
    capacity1st: null,
    capacity2nd: null,
    trip: { id: 'ic-1', date: '2027-01-11' },
    ...overrides,
  };
}

/** A row planned for 08:00 at Bern. `stop` holds checkpoint options; other keys replace those of the journey. */
export function buildProviderBoardRow({ stop, ...overrides }: Overrides & { stop?: CheckpointOptions } = {}) {
  return {
    stop: buildProviderCheckpoint({ departure: '2027-01-11T07:00:00Z', ...stop }),
    ...buildProviderJourney({ cancelled: false, ...overrides }),
  };
}

interface SectionOptions {
  from?: CheckpointOptions;
  to?: CheckpointOptions;
}

/** Bern 08:00 to Zürich HB 09:00. */
export function buildProviderRide(options: SectionOptions & { via?: CheckpointOptions[]; journey?: Overrides } = {}) {
  const departure = buildProviderCheckpoint({ departure: '2027-01-11T07:00:00Z', ...options.from });
  const arrival = buildProviderCheckpoint({ station: ZURICH, arrival: '2027-01-11T08:00:00Z', ...options.to });
  const passList = [departure, ...(options.via ?? []).map(buildProviderCheckpoint), arrival];
  return { journey: buildProviderJourney({ passList, ...options.journey }), walk: null, departure, arrival };
}

/** An address 07:55 to Bern 08:00. */
export function buildProviderWalk({ from, to }: SectionOptions = {}) {
  const departure = buildProviderCheckpoint({ station: ADDRESS, departure: '2027-01-11T06:55:00Z', ...from });
  const arrival = buildProviderCheckpoint({ arrival: '2027-01-11T07:00:00Z', ...to });
  const duration = Number(arrival.arrivalTimestamp) - Number(departure.departureTimestamp);
  return { journey: null, walk: { duration }, departure, arrival };
}

export function buildProviderConnection(sections: Overrides[] = [buildProviderRide()]) {
  return { from: sections[0]?.departure, to: sections.at(-1)?.arrival, service: null, sections };
}

/** A day of departures at Bern from 06:00, each with the 10 stops of an average `passList`. */
export function buildProviderBoard(departuresPerHour: number, hourCount = 6) {
  return Array.from({ length: departuresPerHour * hourCount }, (_row, index) => {
    const plannedMs = Date.parse('2027-01-11T05:00:00Z') + Math.floor((index * 60) / departuresPerHour) * MINUTE_MS;
    const getInstant = (stopIndex: number) => new Date(plannedMs + stopIndex * 5 * MINUTE_MS).toISOString();
    const passList = Array.from({ length: 10 }, (_stop, stopIndex) =>
      buildProviderCheckpoint({ arrival: getInstant(stopIndex), departure: getInstant(stopIndex), delay: 0 }),
    );
    const trip = { id: `.ojp-91-1-A.1.TA.${index}.j27`, date: '2027-01-11' };
    return buildProviderBoardRow({ stop: { departure: getInstant(0), delay: 0, platform: '7' }, passList, trip });
  });
}
