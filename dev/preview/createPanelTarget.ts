import { createFakeSecureStorage } from '../fakes/fakeSystem';
import type { PanelTarget } from '../panel/panelContext';

/** `appWindow` is the window that runs the app: this one, or the phone frame's. */
export function createPanelTarget(apiUrl: string, appWindow: Window): PanelTarget {
  return {
    apiUrl,
    secureStorage: createFakeSecureStorage(localStorage),
    controls: appWindow.fakeControls,
    hasFakeDevice: true,
    openLink: appWindow.fakeControls.openLink,
    restartApp: () => appWindow.location.reload(),
  };
}
