import { screen } from '@testing-library/react-native';
import { createDisruptionFeed } from '../../../src/services/disruptions/createDisruptionFeed';
import { defineFaultTests } from '../../support/faults/defineFaultTests';
import { openTab, renderApp } from '../../support/renderApp';
import { buildActionXml, buildContentXml, buildSiriXml, buildSituationXml } from '../../support/siriFixtures';

defineFaultTests({
  async openScreen(url, environment) {
    await renderApp({ disruptionFeed: createDisruptionFeed({ url, token: 'test-token', ...environment }) });
    await openTab('Traffic');
  },
  getBody(_url, title) {
    const action = buildActionXml({ contents: [buildContentXml('S', { Summary: { EN: title } })] });
    return buildSiriXml([buildSituationXml({ actions: [action] })]);
  },
  queryData: (title) => screen.queryByText(title),
  firstData: 'Limited service',
  updatedData: 'Line closed',
  refreshIntervalMs: 300_000,
});
