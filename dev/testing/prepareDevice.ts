import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import type { Services } from '../../src/services';
import { createFakeServices, type DeviceState, type FakeControls } from '../fakes';
import { DEFAULT_ROUTES } from './sampleResponses';
import { stubApi, type StubRequest, type StubRoutes } from './stubApi';

export interface RenderOptions {
  isSignedIn?: boolean;
  /** Added to DEFAULT_ROUTES. */
  routes?: StubRoutes;
  device?: Partial<DeviceState>;
}

export interface RenderedApp {
  services: Services;
  controls: FakeControls;
  /** Every API request so far, oldest first. */
  requests: StubRequest[];
}

/** Prepares a new device with fake services, and a stub of the API. */
export async function prepareDevice({
  isSignedIn = true,
  routes = {},
  device = {},
}: RenderOptions): Promise<RenderedApp> {
  await AsyncStorage.clear();
  const { services, controls } = createFakeServices();
  controls.setState(device);
  if (isSignedIn) {
    await services.secureStorage.setItem('sessionToken', 'session-token');
  }
  return { services, controls, requests: stubApi({ ...DEFAULT_ROUTES, ...routes }) };
}

export async function waitForLaunch(): Promise<void> {
  await waitFor(() => {
    if (screen.queryByLabelText('Opening Faxroom')) {
      throw new Error('The launch screen is still shown');
    }
  });
}
