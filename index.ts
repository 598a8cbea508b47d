// Hermes lacks crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { createNativeDependencies } from './src/platform/createNativeDependencies';

const dependencies = createNativeDependencies();

registerRootComponent(() => createElement(App, { dependencies }));
