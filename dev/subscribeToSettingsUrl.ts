import { DevSettings, Linking, Platform } from 'react-native';
import { SCENARIO_NAMES } from './scenarios/scenarios';

/** Reports the URL that opened the app, and on a phone also each later link and each choice in the dev menu. */
export function subscribeToSettingsUrl(onUrl: (url: string | null) => void): () => void {
  void Linking.getInitialURL().then(onUrl);
  if (Platform.OS === 'web') return () => {};

  for (const name of SCENARIO_NAMES) {
    DevSettings.addMenuItem(`Scenario: ${name}`, () => onUrl(`perron://dev?scenario=${name}`));
  }
  const subscription = Linking.addEventListener('url', ({ url }) => onUrl(url));
  return () => subscription.remove();
}
