import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { App } from '../src/App';
import type { AppDependencies } from '../src/AppDependencies';
import { createDevDependencies } from './createDevDependencies';
import { parseDevSettings } from './parseDevSettings';
import { subscribeToSettingsUrl } from './subscribeToSettingsUrl';

type StartResult = { dependencies: AppDependencies; startedAtMs: number } | { errorMessage: string };

async function startScenario(url: string | null): Promise<StartResult> {
  try {
    return { dependencies: await createDevDependencies(parseDevSettings(url)), startedAtMs: Date.now() };
  } catch (error) {
    return { errorMessage: String(error) };
  }
}

/** Mounts a new `App` for each scenario that is selected. */
export function DevApp(): ReactElement | null {
  const [result, setResult] = useState<StartResult | null>(null);
  useEffect(() => subscribeToSettingsUrl((url) => void startScenario(url).then(setResult)), []);

  if (result === null) return null;
  if ('errorMessage' in result) return <Text style={styles.error}>{result.errorMessage}</Text>;
  return <App key={result.startedAtMs} dependencies={result.dependencies} />;
}

const styles = StyleSheet.create({
  error: { flex: 1, padding: 24, paddingTop: 80, fontSize: 16, color: 'darkred', backgroundColor: 'white' },
});
