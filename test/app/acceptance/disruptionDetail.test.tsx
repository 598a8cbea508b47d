import { screen } from '@testing-library/react-native';
import { buildDisruption } from '../../support/feedBuilders';
import { openTab, pressControl, renderApp } from '../../support/renderApp';
import { createScriptedDisruptionFeed } from '../../support/scriptedFakes';

test('check 12: tapping a notice shows its full text and validity window', async () => {
  await renderApp({ disruptionFeed: createScriptedDisruptionFeed({ disruptions: [buildDisruption()] }) });

  await openTab('Traffic');
  await pressControl(/^Limited service: Zofingen – Sursee/);

  expect(
    screen.getByText('Rail service between Zofingen and Sursee is limited. This is due to a signal fault.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Today 06:40 – 11:30')).toBeOnTheScreen();
});
