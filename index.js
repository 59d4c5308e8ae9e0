// Installs crypto.getRandomValues, which uuid needs, so it must be the first import.
import 'react-native-get-random-values';
import { API_URL } from '@env';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { subscriptionApi } from './src/api';
import { App } from './src/App';
import { createBilling, createNativeServices, createPush } from './src/services/native';

const services = createNativeServices({
  apiUrl: API_URL.replace(/\/$/, ''),
  billing: createBilling(subscriptionApi),
  push: createPush(),
});

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
