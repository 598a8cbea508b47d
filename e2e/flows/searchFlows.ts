import { reopenApp, searchTrip, selectStop, WEDNESDAY_EVENING, type Flow } from '../support/steps';

export const searchFlows: Flow[] = [
  {
    name: 'a search with a boat and a cable car',
    query: 'now=2027-01-13T09:00',
    async run(app) {
      const { t } = app;
      await app.press(t('home:search'));
      await app.waitForText(t('search:nearbyStops'));
      await app.captureScreen('search-suggestions');
      await app.findControl(t('search:to')).fill('xqxqx');
      await app.waitForText(t('search:noStops'));
      await app.captureScreen('search-no-stops');
      await selectStop(app, 'from', 'Luzern');
      await selectStop(app, 'to', 'Iseltwald (See)');
      await app.waitForText(t('transit:onlyByBoat'));
      await app.captureScreen('search-only-by-boat');
      await app.press(t('transit:includeBoats'));
      await selectStop(app, 'to', 'Rigi Kulm');
      await app.page.getByTestId('line-badge-boat').filter({ visible: true }).first().waitFor();
      await app.captureScreen('search-results');
      await app.openConnection(t('transit:modes.boat'));
      await app.captureScreen('connection-boat');
      await app.press(t('connection:showOnMap'));
      await app.page.getByTestId('map').waitFor();
      await app.captureScreen('map-route');
    },
  },
  {
    name: 'an arrive-by search with a cancelled train',
    query: 'now=2027-01-13T17:30',
    async run(app) {
      const { t } = app;
      await searchTrip(app, 'Bern', 'Biel/Bienne');
      await app.openConnection('17:42');
      await app.waitForText(t('connection:rideCancelled'));
      await app.captureScreen('connection-cancelled');
      await app.press(t('back'));
      await app.press(t('search:arrive'));
      await app.press(t('search:earlier'));
      await app.captureScreen('search-arrive-by');
      await app.press(new RegExp(t('search:dateTime', { value: '' })));
      await app.captureScreen('search-date-picker');
    },
  },
  {
    name: 'a refresh changes the platform',
    query: WEDNESDAY_EVENING,
    async run(app) {
      await searchTrip(app, 'Bern', 'Zürich HB');
      await app.openConnection('18:02');
      await app.page.evaluate('perronDev.advanceClock(3)');
      await reopenApp(app);
      await app.waitForText(app.t('transit:platform.rail', { platform: '13' }));
      await app.captureScreen('connection-platform-change');
    },
  },
  {
    name: 'a connection shows its traffic notice',
    query: WEDNESDAY_EVENING,
    async run(app) {
      await searchTrip(app, 'Bern', 'Köniz');
      await app.press(new RegExp(app.t('transit:trafficNotice')));
      await app.waitForText(/Liebefeld/);
      await app.captureScreen('connection-notice');
    },
  },
];
