import { panMap, WEDNESDAY_EVENING, zoomMap, type Flow } from '../support/steps';

export const mapFlows: Flow[] = [
  {
    name: 'the map shows vehicles and cars',
    query: WEDNESDAY_EVENING,
    async run(app) {
      const { t } = app;
      await app.openTab('Map');
      await app.waitForText(/Mobility/);
      await app.captureScreen('map-street');
      await app.press(t('map:expandSheet'));
      await app.captureScreen('map-nearby-list');
      await app.page.getByTestId('line-badge-tram').filter({ visible: true }).first().click();
      await app.waitForText(t('map:follow'));
      await app.captureScreen('map-vehicle');
      await app.press(t('close'));
      await app.page
        .getByText(/Mobility/)
        .first()
        .click();
      await app.waitForText(t('sharing:openApp', { provider: 'Mobility' }));
      await app.captureScreen('map-car');
      await app.press(t('close'));
      await zoomMap(app, 1000);
      await app.waitForText(t('map:snapshotDate', { date: '' }));
      await app.captureScreen('map-region');
    },
  },
  {
    name: 'the map shows a bike station',
    query: WEDNESDAY_EVENING,
    async run(app) {
      await app.openTab('Map');
      const bikeCount = app.t('sharing:bikes', { count: 2 }).replace('2', '\\d+');
      await app.findControl(new RegExp(bikeCount)).dispatchEvent('click');
      await app.waitForText(app.t('sharing:outdated'));
      await app.captureScreen('map-bike');
    },
  },
  {
    name: 'the map has no cars nearby',
    query: WEDNESDAY_EVENING,
    async run(app) {
      await app.page.getByTestId('connection').first().waitFor();
      await app.page.evaluate('perronDev.setPosition({ lat: 47.3779, lon: 8.5403 })');
      await app.openTab('Map');
      await app.waitForText(app.t('sharing:noFreeCars'));
      await app.captureScreen('map-no-cars');
    },
  },
  {
    name: 'the map centres on Bern without a location',
    query: `scenario=location-denied&${WEDNESDAY_EVENING}`,
    async run(app) {
      await app.openTab('Map');
      await app.waitForText(app.t('map:snapshotDate', { date: '' }));
      await app.captureScreen('map-location-denied');
      await zoomMap(app, 390);
      await panMap(app, -45);
      await app.captureScreen('map-country');
    },
  },
];
