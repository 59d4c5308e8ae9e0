import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../../src/App';
import type { Services } from '../../src/services';
import { createDevApi } from '../devApi';
import { createDevSubscriptionApi } from '../devSubscriptionApi';
import { createFakeServices } from '../fakes';
import { DevPanelOverlay } from '../panel/DevPanelOverlay';
import { relayPushes } from '../relayPushes';
import { createPanelTarget } from './createPanelTarget';
import { createFontScaleSetter } from './fontScale';
import { FramedPreview } from './FramedPreview';

const MIN_FRAMED_WIDTH = 900;

const rootTag = document.getElementById('root')!;
const apiUrl = `http://${location.hostname}:${rootTag.dataset.apiPort}`;

function startFakeDevice(): Services {
  const devApi = createDevApi(apiUrl);
  const subscriptionApi = createDevSubscriptionApi(devApi);
  const { services, controls } = createFakeServices({ apiUrl, subscriptionApi });
  relayPushes(devApi, services.push, controls);
  window.fakeControls = controls;
  window.setFontScale = createFontScaleSetter();
  return services;
}

/** `/preview?view=app` is the app alone, at any window size. */
function createPage(): ReactElement {
  if (new URLSearchParams(location.search).get('view') === 'app') {
    return <App services={startFakeDevice()} />;
  }
  if (window.innerWidth >= MIN_FRAMED_WIDTH) {
    return <FramedPreview apiUrl={apiUrl} />;
  }
  const services = startFakeDevice();
  return (
    <DevPanelOverlay target={createPanelTarget(apiUrl, window)}>
      <App services={services} />
    </DevPanelOverlay>
  );
}

const page = createPage();
AppRegistry.registerComponent(appName, () => () => page);
AppRegistry.runApplication(appName, { rootTag });
