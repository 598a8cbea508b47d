import { createZurichInstant, getZurichMinuteOfDay, getZurichWeekday } from '../../src/domain/time/zurichTime';

/** A Monday in winter time, and the default day of every builder. */
export const TEST_DATE = '2027-01-11';

/** The ISO instant of a Zurich `HH:mm`. */
export function toInstant(time: string, date = TEST_DATE) {
  const [hours, minutes] = time.split(':').map(Number);
  return createZurichInstant(date, hours * 60 + minutes).toISOString();
}

export const BERN = { id: '8507000', name: 'Bern', lat: 46.9489, lon: 7.4391, modes: ['train'] };
export const THUN = { id: '8507100', name: 'Thun', lat: 46.7549, lon: 7.6296, modes: ['train'] };
export const SPIEZ = { id: '8507483', name: 'Spiez', lat: 46.6864, lon: 7.6801, modes: ['train'] };
export const KOENIZ = { id: '8507083', name: 'Köniz', lat: 46.9243, lon: 7.4152, modes: ['train'] };
/** About 800 m from Bern station. */
export const OFFICE = { lat: 46.948, lon: 7.4495 };

export function buildEndpoint({ id, name, lat, lon }) {
  return { stopId: id, name, lat, lon };
}

/** `depart` and `arrive` are Zurich times; the delays are minutes, or null for no realtime data. */
export function buildLeg({
  from = BERN,
  to = THUN,
  depart = '08:10',
  arrive = '08:30',
  date = TEST_DATE,
  departDelay = 0,
  arriveDelay = departDelay,
  ...overrides
} = {}) {
  const addDelay = (time, delay) =>
    delay === null ? null : new Date(Date.parse(toInstant(time, date)) + delay * 60_000).toISOString();
  return {
    mode: 'train',
    line: 'IC 8',
    direction: 'Brig',
    fromStopId: from.id ?? null,
    fromStopName: from.name ?? '',
    fromPosition: { lat: from.lat, lon: from.lon },
    toStopId: to.id ?? null,
    toStopName: to.name ?? '',
    toPosition: { lat: to.lat, lon: to.lon },
    platform: '7',
    previousPlatform: null,
    arrivalPlatform: null,
    previousArrivalPlatform: null,
    departPlanned: toInstant(depart, date),
    departRealtime: addDelay(depart, departDelay),
    arrivePlanned: toInstant(arrive, date),
    arriveRealtime: addDelay(arrive, arriveDelay),
    cancelled: false,
    intermediateStops: [],
    tripReference: { id: `trip-${depart}`, date },
    ...overrides,
  };
}

export function buildWalk(overrides = {}) {
  const walkFields = { mode: 'walk', line: '', direction: '', platform: null, tripReference: null, departDelay: null };
  return buildLeg({ from: OFFICE, to: BERN, ...walkFields, ...overrides });
}

export function buildStopCall({ stop, time, ...overrides }) {
  return {
    stopId: stop.id,
    stopName: stop.name,
    position: { lat: stop.lat, lon: stop.lon },
    platform: null,
    arrivePlanned: toInstant(time),
    arriveRealtime: null,
    departPlanned: toInstant(time),
    departRealtime: null,
    ...overrides,
  };
}

/** A connection of the given legs; one default ride without arguments. */
export function buildConnection(...givenLegs) {
  const legs = givenLegs.length > 0 ? givenLegs : [buildLeg()];
  const rides = legs.filter((leg) => leg.mode !== 'walk');
  return {
    id: rides.map((ride) => `${ride.line}@${ride.departPlanned}`).join('|'),
    from: legs[0].fromStopId,
    to: legs.at(-1).toStopId,
    departPlanned: legs[0].departPlanned,
    departRealtime: legs[0].departRealtime,
    arrivePlanned: legs.at(-1).arrivePlanned,
    arriveRealtime: legs.at(-1).arriveRealtime,
    transfers: Math.max(0, rides.length - 1),
    legs,
  };
}

/** A connection of one ride, from the options of `buildLeg`. */
export function buildDirectConnection(legOptions = {}) {
  return buildConnection(buildLeg(legOptions));
}

export function buildDeparture(overrides = {}) {
  return {
    stopId: BERN.id,
    line: 'IC 8',
    mode: 'train',
    destination: 'Brig',
    platform: '7',
    planned: toInstant('08:10'),
    realtime: null,
    cancelled: false,
    tripReference: { id: 'trip-08:10', date: TEST_DATE },
    ...overrides,
  };
}

export function buildPlace({ stop = THUN, ...overrides } = {}) {
  return {
    id: `place-${stop.id}`,
    label: stop.name,
    kind: 'learned',
    stopId: stop.id,
    stopName: stop.name,
    lat: stop.lat,
    lon: stop.lon,
    createdAt: toInstant('08:00', '2026-12-01'),
    ...overrides,
  };
}

/** An event of a trip to `place` that started, and was logged, at the Zurich `time` on `date`. */
export function buildTripEvent({
  place = buildPlace(),
  date = '2027-01-04',
  time = '08:00',
  origin = OFFICE,
  ...overrides
} = {}) {
  const instant = toInstant(time, date);
  return {
    id: `event-${place.id}-${instant}`,
    originLat: origin.lat,
    originLon: origin.lon,
    destPlaceId: place.id,
    weekday: getZurichWeekday(instant),
    minuteOfDay: getZurichMinuteOfDay(instant),
    chosenConnectionId: null,
    source: 'search',
    createdAt: instant,
    ...overrides,
  };
}

/** A profile in which `place` is the Monday 08:00 habit from the office, at medium confidence. */
export function buildHabitProfile(place = buildPlace()) {
  const tripEvents = ['2026-12-21', '2026-12-28', '2027-01-04'].map((date) => buildTripEvent({ place, date }));
  return { places: [place], tripEvents };
}
