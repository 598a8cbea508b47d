import { screen } from '@testing-library/react-native';
import { formatZurichDate, formatZurichTime } from '../../src/domain/time/zurichTime';
import { BERN, buildDirectConnection, KOENIZ, THUN, toInstant } from '../support/builders';
import { openConnection, searchDestination } from '../support/flows';
import { readStoredProfile, renderApp } from '../support/renderApp';
import {
  createScriptedLocationSource,
  createScriptedStorage,
  createScriptedTimetableApi,
} from '../support/scriptedFakes';

const [HOME, WORK, GYM] = [KOENIZ, BERN, THUN];
const STOPS = [HOME, WORK, GYM];

const WEEKS = [
  ['2027-01-11', '2027-01-12', '2027-01-13', '2027-01-14', '2027-01-15'],
  ['2027-01-18', '2027-01-19', '2027-01-20', '2027-01-21', '2027-01-22'],
  ['2027-01-25', '2027-01-26', '2027-01-27', '2027-01-28', '2027-01-29'],
];
const WEDNESDAY_INDEX = 2;

function findStop(target) {
  return STOPS.find(({ id, lat }) => target === id || Math.abs(target.lat - lat) < 0.002);
}

/** Offers one ride between the requested stops, 10 minutes after the requested time. */
function createTimetableApi() {
  const timetableApi = createScriptedTimetableApi();
  timetableApi.getNearbyStops.mockImplementation(async (position) => [findStop(position)]);
  timetableApi.getConnections.mockImplementation(async ({ from, to, dateTime }) => {
    const [depart, arrive] = [10, 30].map((minutes) => formatZurichTime(new Date(+dateTime + minutes * 60_000)));
    const date = formatZurichDate(dateTime);
    return [buildDirectConnection({ from: findStop(from), to: findStop(to), date, depart, arrive })];
  });
  return timetableApi;
}

function listTrips(dayIndex: number) {
  const toWork = { time: '07:30', origin: HOME, destination: WORK };
  if (dayIndex !== WEDNESDAY_INDEX) return [toWork, { time: '17:30', origin: WORK, destination: HOME }];
  return [toWork, { time: '17:30', origin: WORK, destination: GYM }, { time: '20:00', origin: GYM, destination: HOME }];
}

/** Starts the app before a trip, and closes it again. The rider searches only for a destination that Home lacks. */
async function openAppBeforeTrip(storage, date: string, { time, origin, destination }) {
  const locationSource = createScriptedLocationSource({ position: origin });
  await renderApp({ now: toInstant(time, date), storage, locationSource, timetableApi: createTimetableApi() });
  const opening = {
    date,
    time,
    title: screen.getAllByRole('heading')[0].props.children,
    hasCountdown: screen.queryByText('Departs in 10 min') !== null,
    hasSearched: screen.queryByText(new RegExp(`^(Back to )?${destination.name}$`)) === null,
  };
  if (opening.hasSearched) {
    await searchDestination(destination.name);
    await openConnection();
  }
  screen.unmount();
  return opening;
}

describe('a commuter who only glances at Home for three weeks, and goes to the gym on Wednesdays', () => {
  const storage = createScriptedStorage();
  const openings = [];
  const getTitles = (date: string) => openings.filter((opening) => opening.date === date).map(({ title }) => title);

  beforeAll(async () => {
    for (const dates of WEEKS) {
      for (const [dayIndex, date] of dates.entries()) {
        for (const trip of listTrips(dayIndex)) openings.push(await openAppBeforeTrip(storage, date, trip));
      }
    }
  });

  test('searches only for the first trip to work and the first trip to the gym', () => {
    expect(openings.filter(({ hasSearched }) => hasSearched)).toMatchObject([
      { date: '2027-01-11', time: '07:30' },
      { date: '2027-01-13', time: '17:30' },
    ]);
  });

  test('is offered the way back on the first evening', () => {
    expect(getTitles('2027-01-11')[1]).toBe('Back to Köniz');
  });

  test('sees both directions of the commute on the second day', () => {
    expect(getTitles('2027-01-12')).toEqual(['Bern', 'Köniz']);
  });

  test('sees the right destination at every opening of the third week', () => {
    expect(WEEKS[2].map(getTitles)).toEqual([
      ['Bern', 'Köniz'],
      ['Bern', 'Köniz'],
      ['Bern', 'Thun', 'Köniz'],
      ['Bern', 'Köniz'],
      ['Bern', 'Köniz'],
    ]);
  });

  test('sees a current countdown in the large card at every opening of the third week', () => {
    expect(openings.filter(({ date, hasCountdown }) => WEEKS[2].includes(date) && !hasCountdown)).toEqual([]);
  });

  test('ends with one learned Place for each stop', async () => {
    const { places } = await readStoredProfile({ storage });

    expect(places.map(({ label }) => label)).toEqual(['Bern', 'Köniz', 'Thun']);
  });
});
