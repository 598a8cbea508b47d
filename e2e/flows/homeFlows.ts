import { reopenApp, selectStop, WEDNESDAY_EVENING, type Flow } from '../support/steps';

export const homeFlows: Flow[] = [
  {
    name: 'a first search teaches Home',
    query: `scenario=empty-profile&${WEDNESDAY_EVENING}`,
    async run(app) {
      const { t } = app;
      await app.waitForText(t('home:emptyTitle'));
      await app.captureScreen('home-empty');
      await app.press(t('home:search'));
      await selectStop(app, 'to', 'Thun');
      await app.openConnection();
      await app.press(t('connection:savePlace'));
      await app.captureScreen('save-place');
      await app.press(t('close'));
      await app.press(t('back'));
      await app.press(t('back'));
      await app.page.getByRole('heading', { name: 'Thun' }).waitFor();
      await app.captureScreen('home-first-trip');
      await app.page.evaluate('perronDev.advanceClock(300); perronDev.setPosition({ lat: 46.7549, lon: 7.6296 })');
      await app.waitForText(t('home:backTo', { destination: 'Bern' }));
      await app.captureScreen('home-way-back');
    },
  },
  {
    name: 'a commuter follows the predicted connection',
    query: WEDNESDAY_EVENING,
    async run(app) {
      const { t } = app;
      await app.waitForText(t('transit:transferMissed'));
      await app.captureScreen('home');
      await app.press(t('home:confidence.medium'));
      await app.captureScreen('home-explanation');
      await app.press(t('home:confidence.medium'));
      await app.openConnection(t('transit:transferAtRisk'));
      await app.captureScreen('connection-transfer-at-risk');
      await app.press(t('back'));
      await app.page.evaluate('perronDev.advanceClock(36)');
      await reopenApp(app);
      await app.waitForText(t('home:activeConnection', { destination: 'Gym' }));
      await app.captureScreen('home-active-connection');
      await app.press(new RegExp(t('home:activeConnection', { destination: 'Gym' })));
      await app.waitForText(t('transit:nextStop'));
      await app.captureScreen('connection-in-progress');
    },
  },
  {
    name: 'Home offers three candidates at low confidence',
    query: `scenario=low-confidence&${WEDNESDAY_EVENING}`,
    async run(app) {
      await app.page.getByTestId('connection').nth(2).waitFor();
      await app.captureScreen('home-low-confidence');
    },
  },
  {
    name: 'Home and Search work offline',
    query: `scenario=offline&${WEDNESDAY_EVENING}`,
    async run(app) {
      const { t } = app;
      await app.waitForText(t('offlineBanner', { time: '' }));
      await app.captureScreen('home-offline');
      await app.press(t('home:search'));
      await app.findControl(t('search:to')).fill('Thun');
      await app.waitForText(t('search:offline'));
      await app.captureScreen('search-offline');
    },
  },
  {
    name: 'a rider without location picks an origin',
    query: `scenario=location-denied&${WEDNESDAY_EVENING}`,
    async run(app) {
      await app.waitForText(app.t('home:originTitle'));
      await app.captureScreen('home-location-denied');
      await app.press(app.t('home:chooseOrigin'));
      await app.captureScreen('origin-picker');
      await selectStop(app, 'stop', 'Bern');
      await app.waitForText(app.t('home:fromOrigin', { origin: 'Bern' }));
    },
  },
  {
    name: 'Home recovers from an outage',
    query: `scenario=server-error&${WEDNESDAY_EVENING}`,
    async run(app) {
      await app.waitForText(app.t('errors.server'));
      await app.captureScreen('home-error');
      await app.page.evaluate(`perronDev.setFaultMode('none')`);
      await app.press(app.t('retry'));
      await app.page.getByTestId('connection').first().waitFor();
      await app.page.evaluate(`perronDev.setFaultMode('server-error')`);
      await reopenApp(app);
      await app.waitForText(app.t('errors.server'));
      await app.captureScreen('home-retry-toast');
    },
  },
  {
    name: 'Home shows a skeleton on a slow network',
    query: `scenario=high-latency&${WEDNESDAY_EVENING}`,
    async run(app) {
      await app.findControl(app.t('loading')).waitFor();
      await app.captureScreen('home-loading');
    },
  },
  {
    name: 'a rider at a station opens its departures',
    query: 'scenario=at-station&now=2027-01-13T17:40',
    async run(app) {
      const { t } = app;
      await app.waitForText(t('home:stationDepartures', { station: 'Bern' }));
      await app.captureScreen('home-at-station');
      await app.press(t('home:stationDepartures', { station: 'Bern' }));
      await app.waitForText('IR 65');
      await app.captureScreen('departures');
      await app.press(/S1\b/);
      await app.waitForText(t('departures:yourStop'));
      await app.captureScreen('trip');
    },
  },
];
