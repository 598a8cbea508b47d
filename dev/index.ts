// Hermes lacks crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { DevApp } from './DevApp';

registerRootComponent(DevApp);
