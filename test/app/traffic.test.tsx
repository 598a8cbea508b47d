import { act, screen } from '@testing-library/react-native';
import { ServiceError } from '../../src/services/http/ServiceError';
import { BERN, buildDirectConnection, buildHabitProfile, buildPlace, KOENIZ, toInstant } from '../support/builders';
import { buildDisruption } from '../support/feedBuilders';
import { advanceTime, openTab, pressControl, renderApp, restartApp, setAppState } from '../support/renderApp';
import { createScriptedDisruptionFeed, createScriptedTimetableApi } from '../support/scriptedFakes';

const MINUTE_MS = 60_000;
const TITLE = 'Limited service: Zofingen – Sursee';
const SERVER_ERROR = new ServiceError('server', 'Request failed with status 503');
const SERVER_ERROR_TEXT = 'The service is unavailable right now';

async function renderTraffic({ disruptions = [buildDisruption()], ...options } = {}) {
  const dependencies = await renderApp({ disruptionFeed: createScriptedDisruptionFeed({ disruptions }), ...options });
  await openTab('Traffic');
  return dependencies;
}

function createFailingFeed(error = SERVER_ERROR) {
  return { listDisruptions: jest.fn().mockRejectedValue(error) };
}

function getTexts(pattern: RegExp) {
  return screen.getAllByText(pattern).map((element) => element.props.children);
}

describe('list', () => {
  test('reads a row as title, lines, stops and validity', async () => {
    await renderTraffic();

    const name = `${TITLE}, IR 15, Zofingen, Sursee, Today 06:40 – 11:30`;
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('writes a line as the timetable does', async () => {
    await renderTraffic({ disruptions: [buildDisruption({ lines: ['IR15', 'IR 15', 'S1'] })] });

    expect(getTexts(/^(IR|S1)/)).toEqual(['IR 15', 'S1']);
  });

  test('shortens a long list of stops', async () => {
    await renderTraffic({ disruptions: [buildDisruption({ stopNames: ['A', 'B', 'C', 'D', 'E'] })] });

    expect(screen.getByText('A, B, C and 2 more')).toBeOnTheScreen();
  });

  test.each([
    [toInstant('05:12'), null, 'Since 05:12, until further notice'],
    [toInstant('22:00', '2027-01-10'), null, 'Since Sun 10 Jan, 22:00, until further notice'],
    [toInstant('22:00', '2027-01-10'), toInstant('05:00', '2027-01-15'), 'Yesterday 22:00 – Fri 15 Jan 05:00'],
  ])('shows the validity from %s to %s as "%s"', async (from, to, expectedText) => {
    await renderTraffic({ disruptions: [buildDisruption({ validityPeriods: [{ from, to }] })] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("puts a notice at one of the rider's Places first", async () => {
    const disruptions = [
      buildDisruption(),
      buildDisruption({ id: 'near', title: 'Line closed', stopIds: [KOENIZ.id] }),
    ];

    await renderTraffic({ disruptions, profile: { places: [buildPlace({ stop: KOENIZ, kind: 'home' })] } });

    expect(getTexts(/^(On your|Elsewhere|Line closed|Limited)/)).toEqual([
      'On your routes',
      'Line closed',
      'Elsewhere',
      TITLE,
    ]);
  });

  test("counts a notice on Home's connections as on the rider's routes", async () => {
    await renderTraffic({
      disruptions: [buildDisruption({ lines: ['IC 8'], stopIds: [BERN.id] })],
      profile: buildHabitProfile(),
      timetableApi: createScriptedTimetableApi({ connections: [buildDirectConnection()] }),
    });

    expect(screen.getByText('On your routes')).toBeOnTheScreen();
  });

  test('drops a notice when it ends', async () => {
    await renderTraffic({ now: toInstant('11:29') });

    await advanceTime(MINUTE_MS + 1000);

    expect(screen.queryByText(TITLE)).toBeNull();
  });

  test("requests the notices in the app's language", async () => {
    const { disruptionFeed } = await renderTraffic({ language: 'fr' });

    expect(disruptionFeed.listDisruptions).toHaveBeenCalledWith('fr');
  });
});

describe('states', () => {
  test('shows a skeleton until the first response', async () => {
    await renderTraffic({ disruptionFeed: { listDisruptions: () => new Promise(() => undefined) } });

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test('says that there are no disruptions', async () => {
    await renderTraffic({ disruptions: [] });

    expect(screen.getByText('No disruptions')).toBeOnTheScreen();
  });

  test('says that notices are unavailable in a build without a token', async () => {
    await renderTraffic({ disruptionFeed: null });

    expect(screen.getByText('Traffic notices are unavailable in this build')).toBeOnTheScreen();
    expect(screen.queryByText('No disruptions')).toBeNull();
  });

  test('recovers from the error state with Retry', async () => {
    const { disruptionFeed } = await renderTraffic({ disruptionFeed: createFailingFeed() });
    disruptionFeed.listDisruptions.mockResolvedValue([buildDisruption()]);

    await pressControl('Retry');

    expect(screen.getByText(TITLE)).toBeOnTheScreen();
  });

  test('keeps the list and shows a toast when a refresh fails', async () => {
    const { disruptionFeed } = await renderTraffic();
    disruptionFeed.listDisruptions.mockRejectedValue(SERVER_ERROR);

    await advanceTime(5 * MINUTE_MS + 5000);

    expect(screen.getByText(TITLE)).toBeOnTheScreen();
    expect(screen.getByText(SERVER_ERROR_TEXT)).toBeOnTheScreen();
  });

  test('never says "No disruptions" after a failed refresh', async () => {
    const { disruptionFeed } = await renderTraffic({ disruptions: [] });
    disruptionFeed.listDisruptions.mockRejectedValue(SERVER_ERROR);

    await advanceTime(5 * MINUTE_MS + 5000);

    expect(screen.queryByText('No disruptions')).toBeNull();
  });

  test('keeps the list under a banner when offline', async () => {
    const { networkMonitor } = await renderTraffic();

    act(() => networkMonitor.setOnline(false));

    expect(screen.getByText('Offline – notices may have changed')).toBeOnTheScreen();
    expect(screen.getByText(TITLE)).toBeOnTheScreen();
  });
});

describe('requests', () => {
  test('makes no request after a restart within 5 minutes', async () => {
    const { disruptionFeed } = await restartApp(await renderTraffic(), { now: toInstant('08:04') });

    await openTab('Traffic');

    expect(screen.getByText(TITLE)).toBeOnTheScreen();
    expect(disruptionFeed.listDisruptions).not.toHaveBeenCalled();
  });

  test('shows the stored list with its time when the request after a later restart fails', async () => {
    await restartApp(await renderTraffic(), { now: toInstant('09:00'), disruptionFeed: createFailingFeed() });

    await openTab('Traffic');

    expect(screen.getByText(TITLE)).toBeOnTheScreen();
    expect(screen.getByText('Updated 08:00')).toBeOnTheScreen();
  });

  test('does not repeat a failed request when the tab opens again', async () => {
    const { disruptionFeed } = await renderTraffic({ disruptionFeed: createFailingFeed() });

    await openTab('Home');
    await openTab('Traffic');

    expect(disruptionFeed.listDisruptions).toHaveBeenCalledTimes(1);
  });

  test('makes no request in the background', async () => {
    const { disruptionFeed } = await renderTraffic();

    await setAppState('background');
    await advanceTime(6 * MINUTE_MS);

    expect(disruptionFeed.listDisruptions).toHaveBeenCalledTimes(1);
  });
});

describe('notice page', () => {
  test('opens from the card on a related connection', async () => {
    const disruptions = [buildDisruption({ lines: ['IC 8'], stopIds: [BERN.id] })];
    await renderApp({
      disruptionFeed: createScriptedDisruptionFeed({ disruptions }),
      profile: buildHabitProfile(),
      timetableApi: createScriptedTimetableApi({ connections: [buildDirectConnection()] }),
    });
    await pressControl(/IC 8/);

    await pressControl(`Traffic notice, ${TITLE}, Until 11:30`);

    expect(screen.getByText('Affected stations')).toBeOnTheScreen();
  });

  test('lists the coming periods and omits the ended ones', async () => {
    const validityPeriods = ['2027-01-10', '2027-01-11', '2027-01-12'].map((date) => ({
      from: toInstant('07:00', date),
      to: toInstant('09:00', date),
    }));
    await renderTraffic({ disruptions: [buildDisruption({ validityPeriods })] });

    await pressControl(/^Limited service/);

    expect(getTexts(/07:00 – 09:00/)).toEqual(['Today 07:00 – 09:00', 'Tomorrow 07:00 – 09:00']);
  });

  test('follows a revision of the notice', async () => {
    const { disruptionFeed } = await renderTraffic();
    await pressControl(/^Limited service/);
    disruptionFeed.listDisruptions.mockResolvedValue([buildDisruption({ text: 'Trains are running again.' })]);

    await advanceTime(5 * MINUTE_MS + 5000);

    expect(screen.getByText('Trains are running again.')).toBeOnTheScreen();
  });
});
