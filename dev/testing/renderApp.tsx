import { render } from '@testing-library/react-native';
import { App } from '../../src/App';
import { prepareDevice, waitForLaunch, type RenderedApp, type RenderOptions } from './testDevice';

/** Renders the whole app, and resolves once its launch screen has gone. */
export async function renderApp(options: RenderOptions = {}): Promise<RenderedApp> {
  const app = await prepareDevice(options);
  render(<App services={app.services} />);
  await waitForLaunch();
  return app;
}
