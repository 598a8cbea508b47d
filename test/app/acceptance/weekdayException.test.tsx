import { screen } from '@testing-library/react-native';
import { buildPlace, buildTripEvent, KOENIZ, THUN, toInstant } from '../../support/builders';
import { renderApp } from '../../support/renderApp';

const home = buildPlace({ stop: KOENIZ, label: 'Home', kind: 'home' });
const gym = buildPlace({ stop: THUN, label: 'Gym', kind: 'custom' });

const GYM_DATES = ['2027-01-06', '2027-01-13', '2027-01-20'];
const FIVE_HOME_DATES = ['2027-01-07', '2027-01-11', '2027-01-14', '2027-01-19', '2027-01-21'];
const DAILY_HOME_DATES = ['07', '08', '11', '12', '14', '15', '18', '19', '21', '22', '25', '26'].map(
  (day) => `2027-01-${day}`,
);

function buildProfile(homeDates) {
  const buildEvents = (place, dates) => dates.map((date) => buildTripEvent({ place, date, time: '18:00' }));
  return { places: [home, gym], tripEvents: [...buildEvents(home, homeDates), ...buildEvents(gym, GYM_DATES)] };
}

describe.each([
  ['five trips home', FIVE_HOME_DATES],
  ['a trip home on every other weekday', DAILY_HOME_DATES],
])('check 3, with %s', (_name, homeDates) => {
  test('predicts the gym on Wednesday', async () => {
    await renderApp({ profile: buildProfile(homeDates), now: toInstant('18:05', '2027-01-27') });

    expect(screen.getByRole('heading', { name: 'Gym' })).toBeOnTheScreen();
  });

  test('predicts home on Thursday', async () => {
    await renderApp({ profile: buildProfile(homeDates), now: toInstant('18:05', '2027-01-28') });

    expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
  });
});
