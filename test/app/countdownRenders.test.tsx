import { Text } from '../../src/components/Text';
import { buildDirectConnection, buildHabitProfile } from '../support/builders';
import { getDepartureTimes, searchDestination } from '../support/flows';
import { advanceTime, renderApp } from '../support/renderApp';
import { createScriptedTimetableApi } from '../support/scriptedFakes';
import { skipTime } from '../support/skipTime';

// Every visible string passes through `Text`, so its calls tell what was rendered.
jest.mock('../../src/components/Text', () => ({ Text: jest.fn(jest.requireActual('../../src/components/Text').Text) }));

const CONNECTIONS = [
  buildDirectConnection({ depart: '08:10', arrive: '08:30' }),
  buildDirectConnection({ depart: '08:20', arrive: '08:40' }),
  buildDirectConnection({ depart: '09:30', arrive: '09:50' }),
];

/** The header is among them because Home predicts the destination again every minute. */
const HOME_MINUTE_TEXTS = [
  'Search',
  'Thun',
  'From your location',
  'Medium confidence',
  'Departs in 9\u00a0min',
  'Pl. 7',
  'in 19\u00a0min',
];

/** Starts at 08:00:50, so that the minute changes after 10 s and no refresh is due. */
function openHome() {
  const timetableApi = createScriptedTimetableApi({ connections: CONNECTIONS });
  return renderApp({ now: '2027-01-11T07:00:50Z', profile: buildHabitProfile(), timetableApi });
}

async function openSearchResults() {
  await openHome();
  await searchDestination('Spiez');
}

async function getTextsRenderedWithin(durationMs: number) {
  jest.mocked(Text).mockClear();
  await advanceTime(durationMs);
  return jest.mocked(Text).mock.calls.map(([{ children }]) => children);
}

test.each([
  ['Home', openHome],
  ['Search', openSearchResults],
])('%s renders nothing on a tick within the minute', async (_name, openScreen) => {
  await openScreen();

  expect(await getTextsRenderedWithin(5000)).toEqual([]);
});

test('in a new minute, Home renders its header and the changed countdowns, and no connection details', async () => {
  await openHome();

  expect(await getTextsRenderedWithin(11_000)).toEqual(HOME_MINUTE_TEXTS);
});

test('in a new minute, Search adds only its changed countdowns to what Home renders beneath it', async () => {
  await openSearchResults();

  expect(await getTextsRenderedWithin(11_000)).toEqual([...HOME_MINUTE_TEXTS, 'in 9\u00a0min', 'in 19\u00a0min']);
});

test('Search removes a connection on the tick after it has departed', async () => {
  await openSearchResults();

  skipTime(10.5 * 60_000);
  await advanceTime(1000);

  expect(getDepartureTimes()).toEqual(['08:20', '09:30']);
});
