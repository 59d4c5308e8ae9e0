// Installs crypto.getRandomValues, which uuid needs, so it must be the first import.
import 'react-native-get-random-values';
import { AppRegistry, DevSettings, Linking, NativeModules } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../../src/App';
import { createNativeServices } from '../../src/services/native';
import { createDevApi } from '../devApi';
import { createDevSubscriptionApi } from '../devSubscriptionApi';
import { createDeviceStore, createMemoryStorage } from '../fakes/deviceState';
import { createFakeBilling } from '../fakes/fakeBilling';
import { createFakePush } from '../fakes/fakePush';
import { DevPanelOverlay } from '../panel/DevPanelOverlay';
import type { PanelTarget } from '../panel/panelContext';
import { relayPushes } from '../relayPushes';
import { getDevServerUrl } from './devServerUrl';

const apiUrl = getDevServerUrl(NativeModules.SourceCode.getConstants().scriptURL);
const devApi = createDevApi(apiUrl);
const store = createDeviceStore(createMemoryStorage());
const fakeBilling = createFakeBilling(store, createDevSubscriptionApi(devApi));
const fakePush = createFakePush(store);
const services = createNativeServices({
  apiUrl,
  billing: fakeBilling.billing,
  push: fakePush.push,
});

const panelTarget: PanelTarget = {
  apiUrl,
  secureStorage: services.secureStorage,
  controls: { ...store, ...fakeBilling.controls, ...fakePush.controls },
  hasFakeDevice: false,
  openLink: url => Linking.openURL(url),
  restartApp: () => DevSettings.reload(),
};

relayPushes(devApi, services.push, panelTarget.controls);
AppRegistry.registerComponent(appName, () => () => (
  <DevPanelOverlay target={panelTarget}>
    <App services={services} />
  </DevPanelOverlay>
));
