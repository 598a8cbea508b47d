import { screen, within } from '@testing-library/react-native';
import { buildDirectConnection, buildHabitProfile } from '../../support/builders';
import { renderApp } from '../../support/renderApp';
import { createScriptedTimetableApi } from '../../support/scriptedFakes';
import { returnToApp } from '../../support/skipTime';

/** Both arguments are ISO instants, because a Zurich time is ambiguous in the repeated hour. */
function buildNightTrain(departPlanned: string, arrivePlanned: string) {
  return buildDirectConnection({ departPlanned, arrivePlanned, departDelay: null });
}

function renderHome(now: string, connections) {
  return renderApp({ now, profile: buildHabitProfile(), timetableApi: createScriptedTimetableApi({ connections }) });
}

/** The departure and arrival time of each connection, from top to bottom. */
function getShownTimes() {
  return screen.getAllByTestId('connection').map((row) =>
    within(row)
      .getAllByText(/^\d\d:\d\d$/)
      .map(({ props }) => props.children),
  );
}

describe('when summer time starts, and 02:00 becomes 03:00 at 01:00 UTC', () => {
  const NOW = '2027-03-28T00:45:00Z';
  const ACROSS_CHANGE = buildNightTrain('2027-03-28T00:50:00Z', '2027-03-28T01:10:00Z');
  const AFTER_CHANGE = buildNightTrain('2027-03-28T01:05:00Z', '2027-03-28T01:25:00Z');

  test('shows the times of the station clock', async () => {
    await renderHome(NOW, [ACROSS_CHANGE, AFTER_CHANGE]);

    expect(getShownTimes()).toEqual([
      ['01:50', '03:10'],
      ['03:05', '03:25'],
    ]);
  });

  test('leaves the skipped hour out of the countdown', async () => {
    await renderHome(NOW, [AFTER_CHANGE]);

    expect(screen.getByText('Departs in 20 min')).toBeOnTheScreen();
  });

  test('leaves the skipped hour out of the duration', async () => {
    await renderHome(NOW, [ACROSS_CHANGE]);

    expect(screen.getByText('Direct · 20 min')).toBeOnTheScreen();
  });

  test('continues the countdown after the change', async () => {
    await renderHome(NOW, [AFTER_CHANGE]);

    await returnToApp(16 * 60_000);

    expect(screen.getByText('Departs in 4 min')).toBeOnTheScreen();
  });
});

describe('when summer time ends, and 03:00 becomes 02:00 at 01:00 UTC', () => {
  const NOW = '2027-10-31T00:45:00Z';
  const ACROSS_CHANGE = buildNightTrain('2027-10-31T00:50:00Z', '2027-10-31T01:10:00Z');
  const AFTER_CHANGE = buildNightTrain('2027-10-31T01:05:00Z', '2027-10-31T01:25:00Z');

  test('lists the first 02:50 before the second 02:05', async () => {
    await renderHome(NOW, [AFTER_CHANGE, ACROSS_CHANGE]);

    expect(getShownTimes()).toEqual([
      ['02:50', '02:10'],
      ['02:05', '02:25'],
    ]);
  });

  test('counts down from the first 02:45 to the second 02:05', async () => {
    await renderHome(NOW, [AFTER_CHANGE]);

    expect(screen.getByText('Departs in 20 min')).toBeOnTheScreen();
  });

  test('includes the repeated hour in the duration', async () => {
    await renderHome(NOW, [ACROSS_CHANGE]);

    expect(screen.getByText('Direct · 20 min')).toBeOnTheScreen();
  });

  test('does not offer a departed train again in the repeated hour', async () => {
    await renderHome(NOW, [ACROSS_CHANGE, AFTER_CHANGE]);

    await returnToApp(16 * 60_000);

    expect(getShownTimes()).toEqual([['02:05', '02:25']]);
    expect(screen.getByText('Departs in 4 min')).toBeOnTheScreen();
  });
});
