import { WEDNESDAY_EVENING, type Flow } from '../support/steps';

export const trafficFlows: Flow[] = [
  {
    name: 'a notice opens from Traffic Info',
    query: 'now=2027-01-12T17:50',
    async run(app) {
      await app.page.getByTestId('connection').first().waitFor();
      await app.openTab('Traffic');
      await app.waitForText(app.t('traffic:onRoutes'));
      await app.captureScreen('traffic');
      await app.press(/Liebefeld/);
      await app.waitForText(app.t('traffic:affectedStops'));
      await app.captureScreen('traffic-notice');
    },
  },
  ...(
    [
      ['no-disruptions', 'traffic:allClear'],
      ['no-token', 'traffic:unavailable'],
    ] as const
  ).map(([scenario, messageKey]): Flow => ({
    name: `Traffic Info explains the scenario ${scenario}`,
    query: `scenario=${scenario}&${WEDNESDAY_EVENING}`,
    async run(app) {
      await app.openTab('Traffic');
      await app.waitForText(app.t(messageKey));
      await app.captureScreen(`traffic-${scenario}`);
    },
  })),
  {
    name: 'Traffic Info and the map work offline',
    query: `scenario=offline&${WEDNESDAY_EVENING}`,
    async run(app) {
      await app.waitForText(app.t('offlineBanner', { time: '' }));
      await app.openTab('Traffic');
      await app.waitForText(app.t('traffic:offline'));
      await app.captureScreen('traffic-offline');
      await app.openTab('Map');
      await app.waitForText(app.t('map:status.offlinePlanned'));
      await app.captureScreen('map-offline');
    },
  },
  {
    name: 'Traffic Info and the map report an outage',
    query: `scenario=server-error&${WEDNESDAY_EVENING}`,
    async run(app) {
      await app.openTab('Traffic');
      await app.page.getByRole('heading', { name: app.t('errors.server') }).waitFor();
      await app.captureScreen('traffic-error');
      await app.openTab('Map');
      await app.waitForText(app.t('map:status.planned'));
      // The car list reports its failure after the retries, beside the toast.
      await app.page.getByText(app.t('errors.server')).filter({ visible: true }).nth(1).waitFor();
      await app.captureScreen('map-error');
    },
  },
  {
    name: 'Traffic Info and the map show skeletons on a slow network',
    query: `scenario=high-latency&${WEDNESDAY_EVENING}`,
    async run(app) {
      await app.openTab('Traffic');
      await app.waitForText(app.t('traffic:title'));
      await app.captureScreen('traffic-loading');
      await app.openTab('Map');
      await app.waitForText(app.t('sharing:nearestCars'));
      await app.captureScreen('map-loading');
    },
  },
];
