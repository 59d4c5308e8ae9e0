import type { BillingService } from './billing';
import type { BiometricsService } from './biometrics';
import type { ConnectivityService } from './connectivity';
import type { ContactsService } from './contacts';
import type { FileService } from './files';
import type { LinkService } from './links';
import type { PickerService } from './pickers';
import type { PushService } from './push';
import type { SecureStorageService } from './secureStorage';
import type { SharingService } from './sharing';
import type { TelephonyService } from './telephony';
import type { WebViewComponent } from './webView';

/** Everything that an entry point hands to `<App>`. */
export interface Services {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  billing: BillingService;
  biometrics: BiometricsService;
  connectivity: ConnectivityService;
  contacts: ContactsService;
  files: FileService;
  links: LinkService;
  pickers: PickerService;
  push: PushService;
  secureStorage: SecureStorageService;
  sharing: SharingService;
  telephony: TelephonyService;
  WebView: WebViewComponent;
}
