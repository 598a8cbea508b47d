import { selectStop, WEDNESDAY_EVENING, type Flow } from '../support/steps';

export const settingsFlows: Flow[] = [
  {
    name: 'a Place is added and deleted',
    query: WEDNESDAY_EVENING,
    async run(app) {
      const { t } = app;
      await app.openTab('Settings');
      await app.captureScreen('settings');
      await app.press(t('settings:addPlace'));
      await selectStop(app, 'stop', 'Spiez');
      await app.findControl(t('places:name')).fill('Gym');
      await app.press(t('places:save'));
      await app.waitForText(t('places:labelErrors.duplicate'));
      await app.captureScreen('place-name-error');
      await app.findControl(t('places:name')).fill('Marina');
      await app.press(t('places:save'));
      await app.press('Marina, Spiez');
      await app.captureScreen('place-edit');
      await app.press(t('places:deletePlace'));
      await app.captureScreen('place-delete');
      await app.press(t('places:delete'));
      await app.waitForText(t('settings:savedPlaces'));
      await app.findControl('Marina, Spiez').waitFor({ state: 'detached' });
    },
  },
  {
    name: 'clearing the history empties Home',
    query: WEDNESDAY_EVENING,
    async run(app) {
      const { t } = app;
      await app.openTab('Settings');
      await app.press(new RegExp(`^${t('settings:transportModes')}`));
      await app.captureScreen('default-modes');
      await app.press(t('close'));
      await app.press(t('settings:dataSources'));
      await app.captureScreen('data-sources');
      await app.press(t('back'));
      await app.press(new RegExp(`^${t('settings:history')}`));
      await app.captureScreen('history');
      await app.press(t('settings:clearAll'));
      await app.captureScreen('history-clear');
      await app.press(t('settings:clearHistory'));
      await app.waitForText(t('settings:emptyHistory'));
      await app.captureScreen('history-empty');
      await app.press(t('back'));
      await app.openTab('Home');
      await app.waitForText(t('home:emptyTitle'));
      await app.captureScreen('home-shortcuts');
    },
  },
  {
    name: 'Home offers to save Places with learning off',
    query: `scenario=empty-profile&${WEDNESDAY_EVENING}`,
    async run(app) {
      await app.openTab('Settings');
      await app.press(app.t('settings:learnFromTrips'));
      await app.openTab('Home');
      await app.waitForText(app.t('home:savePlacesTitle'));
      await app.captureScreen('home-learning-off');
    },
  },
];
