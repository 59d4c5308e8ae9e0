import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { CheckEmailScreen } from '../0-auth/CheckEmailScreen';
import { InvitationScreen } from '../0-auth/InvitationScreen';
import { SetupScreen } from '../0-auth/SetupScreen';
import { WelcomeScreen } from '../0-auth/WelcomeScreen';
import { FaxDetailScreen } from '../2-fax-detail/FaxDetailScreen';
import { BulkProgressScreen } from '../3-compose/bulk/BulkProgress';
import { BulkReplyScreen } from '../3-compose/bulk/BulkReplyScreen';
import { ComposeScreen } from '../3-compose/ComposeScreen';
import { OutboundPreviewScreen } from '../3-compose/OutboundPreviewScreen';
import type { RootStackParamList } from '../utils/routes';
import { TabNavigator } from './TabNavigator';
import { TitleOnlyScreen } from './TitleOnlyScreen';

export const RootStack = createNativeStackNavigator<RootStackParamList>();

const { Screen } = RootStack;

// Every screen is a card: a native modal would cover the toast host and the biometric gate.
export const SLIDE_UP: NativeStackNavigationOptions = { animation: 'slide_from_bottom' };

export const SIGN_IN_SCREENS = (
  <>
    <Screen name="Welcome" component={WelcomeScreen} />
    <Screen name="CheckEmail" component={CheckEmailScreen} />
  </>
);

export const SETUP_SCREENS = (
  <>
    <Screen name="Setup" component={SetupScreen} />
    <Screen name="Invitation" component={InvitationScreen} />
  </>
);

/** These need a trial or a subscription. */
export const FAX_SCREENS = (
  <>
    <Screen name="Tabs" component={TabNavigator} />

    {/* Reading */}
    <Screen name="FaxDetail" component={FaxDetailScreen} getId={({ params }) => params.faxId} />

    {/* Sending */}
    <Screen name="Compose" component={ComposeScreen} options={SLIDE_UP} />
    <Screen name="OutboundPreview" component={OutboundPreviewScreen} />
    <Screen
      name="BulkReply"
      component={BulkReplyScreen}
      options={SLIDE_UP}
      getId={({ params }) => [...params.faxIds].sort().join()}
    />
    <Screen name="BulkProgress" component={BulkProgressScreen} options={SLIDE_UP} />

    {/* Bulletins */}
  </>
);

/** These stay reachable from the Paywall. */
export const SETTINGS_SCREENS = (
  <>
    <Screen name="Settings" component={TitleOnlyScreen} />
  </>
);
