// Installs crypto.getRandomValues, which uuid needs, so it must be the first import.
import 'react-native-get-random-values';
import { AppRegistry, NativeModules } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../../src/App';
import { createNativeServices } from '../../src/services/native';
import { createDevApi } from '../devApi';
import { createDevSubscriptionApi } from '../devSubscriptionApi';
import { createDeviceStore, createMemoryStorage } from '../fakes/deviceState';
import { createFakeBilling } from '../fakes/fakeBilling';
import { createFakePush } from '../fakes/fakePush';
import { addDevMenuItems } from './devMenu';
import { getDevServerUrl } from './devServerUrl';

const apiUrl = getDevServerUrl(NativeModules.SourceCode.getConstants().scriptURL);
const store = createDeviceStore(createMemoryStorage());
const fakeBilling = createFakeBilling(store, createDevSubscriptionApi(createDevApi(apiUrl)));
const fakePush = createFakePush(store);
const services = createNativeServices({
  apiUrl,
  billing: fakeBilling.billing,
  push: fakePush.push,
});

addDevMenuItems({ ...fakeBilling.controls, ...fakePush.controls });
AppRegistry.registerComponent(appName, () => () => <App services={services} />);
