import type { Services } from '../services';
import { biometrics } from './biometrics';
import { createConnectivity } from './connectivity';
import { contacts } from './contacts';
import { files } from './files';
import { links } from './links';
import { pickers } from './pickers';
import { SandboxedWebView } from './SandboxedWebView';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { telephony } from './telephony';

export { createBilling } from './billing';
export { createPush } from './push';

/** `apiUrl`, `billing` and `push` differ between debug and release builds. */
export function createNativeServices(
  buildServices: Pick<Services, 'apiUrl' | 'billing' | 'push'>,
): Services {
  return {
    ...buildServices,
    biometrics,
    connectivity: createConnectivity(),
    contacts,
    files,
    links,
    pickers,
    secureStorage,
    sharing,
    telephony,
    WebView: SandboxedWebView,
  };
}
