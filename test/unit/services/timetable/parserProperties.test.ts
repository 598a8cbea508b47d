import * as fc from 'fast-check';
import { boardRowSchema } from '../../../../src/services/timetable/parse/boardRow';
import { checkpointSchema } from '../../../../src/services/timetable/parse/checkpoint';
import { connectionSchema } from '../../../../src/services/timetable/parse/connection';
import { stopSchema } from '../../../../src/services/timetable/parse/location';
import { tripSchema } from '../../../../src/services/timetable/parse/trip';
import {
  BERN,
  buildProviderBoardRow,
  buildProviderCheckpoint,
  buildProviderConnection,
  buildProviderRide,
  buildProviderWalk,
  OLTEN,
} from '../../../support/timetableFixtures';

const RUN_OPTIONS = { seed: 20270111, numRuns: 300 };
const ride = buildProviderRide({ from: { delay: 1 }, via: [{ station: OLTEN, arrival: '2027-01-11T07:26:00Z' }] });

function listPaths(value, path = []) {
  if (value === null || typeof value !== 'object') return [path];
  return [path, ...Object.entries(value).flatMap(([key, child]) => listPaths(child, [...path, key]))];
}

function replaceAtPath(value, [key, ...remainingPath], replacement) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  copy[key] = replaceAtPath(value[key], remainingPath, replacement);
  return copy;
}

function listLeaves(value) {
  return value === null || typeof value !== 'object' ? [value] : Object.values(value).flatMap(listLeaves);
}

describe.each([
  ['stop', stopSchema, BERN],
  ['checkpoint', checkpointSchema, ride.departure],
  ['board row', boardRowSchema, buildProviderBoardRow({ stop: { delay: 1 }, passList: ride.journey.passList })],
  ['connection', connectionSchema, buildProviderConnection([buildProviderWalk(), ride])],
  ['trip', tripSchema, ride.journey],
])('the %s parser', (_concept, schema, row) => {
  const replacements = fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.double(), fc.constantFrom(undefined, null, [], ''));

  test('neither throws nor yields undefined or NaN when any one value is replaced', () => {
    const property = fc.property(fc.constantFrom(...listPaths(row)), replacements, (path, replacement) => {
      const { data = null } = schema.safeParse(replaceAtPath(row, path, replacement));

      expect(listLeaves(data).filter((leaf) => leaf === undefined || Number.isNaN(leaf))).toEqual([]);
    });

    fc.assert(property, RUN_OPTIONS);
  });

  test('ignores unknown keys', () => {
    const property = fc.property(fc.jsonValue({ maxDepth: 1 }), (unknownValue) => {
      expect(schema.parse({ ...row, unknownKey: unknownValue })).toEqual(schema.parse(row));
    });

    fc.assert(property, { ...RUN_OPTIONS, numRuns: 20 });
  });
});

describe.each([
  ['start', '2027-03-28T01:00:00Z'],
  ['end', '2027-10-31T01:00:00Z'],
])('around the %s of DST', (_transition, transitionInstant) => {
  test.each([
    ['timestamps', { departure: undefined, prognosis: undefined }],
    ['time strings', { departureTimestamp: undefined, delay: undefined }],
  ])('%s give the planned and realtime instants', (_format, omittedKeys) => {
    const property = fc.property(fc.integer({ min: -120, max: 120 }), fc.nat(90), (offsetMinutes, delay) => {
      const plannedMs = Date.parse(transitionInstant) + offsetMinutes * 60_000;
      const departure = new Date(plannedMs).toISOString();

      expect(
        checkpointSchema.parse({ ...buildProviderCheckpoint({ departure, delay }), ...omittedKeys }),
      ).toMatchObject({
        departPlanned: departure,
        departRealtime: new Date(plannedMs + delay * 60_000).toISOString(),
      });
    });

    fc.assert(property, RUN_OPTIONS);
  });
});
