import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CheckEmailScreen } from '../0-auth/CheckEmailScreen';
import { InvitationScreen } from '../0-auth/InvitationScreen';
import { SetupScreen } from '../0-auth/SetupScreen';
import { WelcomeScreen } from '../0-auth/WelcomeScreen';
import { FaxDetailScreen } from '../2-fax-detail/FaxDetailScreen';
import { BulkProgressScreen } from '../3-compose/bulk/BulkProgress';
import { BulkReplyScreen } from '../3-compose/bulk/BulkReplyScreen';
import { ComposeScreen } from '../3-compose/ComposeScreen';
import { OutboundPreviewScreen } from '../3-compose/OutboundPreviewScreen';
import { SignScreen } from '../3-compose/signing/SignScreen';
import { DeliveryConfirmationScreen } from '../4-sent/DeliveryConfirmationScreen';
import { BulletinScreen } from '../6-bulletins/BulletinScreen';
import { AboutScreen } from '../7-settings/AboutScreen';
import { CloseWorkspaceScreen } from '../7-settings/account/CloseWorkspaceScreen';
import { DisplayNameScreen } from '../7-settings/account/DisplayNameScreen';
import { TimeZoneScreen } from '../7-settings/account/TimeZoneScreen';
import { WorkspaceNameScreen } from '../7-settings/account/WorkspaceNameScreen';
import { FavouriteCountriesScreen } from '../7-settings/FavouriteCountriesScreen';
import { CredentialsScreen } from '../7-settings/faxAccount/CredentialsScreen';
import { FaxAccountScreen } from '../7-settings/faxAccount/FaxAccountScreen';
import { SettingsScreen } from '../7-settings/SettingsScreen';
import { ProtectedSendersScreen } from '../7-settings/spam/ProtectedSendersScreen';
import { SpamNumbersScreen } from '../7-settings/spam/SpamNumbersScreen';
import { SupportScreen } from '../7-settings/support/SupportScreen';
import { SwipeActionsScreen } from '../7-settings/swipeActions/SwipeActionsScreen';
import { TeamScreen } from '../7-settings/team/TeamScreen';
import { CoverSheetScreen, TextTemplateScreen } from '../7-settings/templates/TemplateScreens';
import type { RootStackParamList } from '../utils/routes';
import { TabNavigator } from './TabNavigator';

export const RootStack = createNativeStackNavigator<RootStackParamList>();

const { Screen } = RootStack;

// Every screen is a card: a native modal would cover the toast host and the biometric gate.
export const SLIDE_UP_ROUTES: (keyof RootStackParamList)[] = [
  'Compose',
  'Sign',
  'BulkReply',
  'BulkProgress',
];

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
    <Screen name="DeliveryConfirmation" component={DeliveryConfirmationScreen} />

    {/* Sending */}
    <Screen name="Compose" component={ComposeScreen} />
    {/* A back swipe would compete with dragging a mark. */}
    <Screen name="Sign" component={SignScreen} options={{ gestureEnabled: false }} />
    <Screen name="OutboundPreview" component={OutboundPreviewScreen} />
    <Screen
      name="BulkReply"
      component={BulkReplyScreen}
      getId={({ params }) => [...params.faxIds].sort().join()}
    />
    <Screen name="BulkProgress" component={BulkProgressScreen} />

    {/* Bulletins */}
    <Screen name="Bulletin" component={BulletinScreen} />
  </>
);

/** These stay reachable from the Paywall. */
export const SETTINGS_SCREENS = (
  <>
    <Screen name="Settings" component={SettingsScreen} />
    <Screen name="Team" component={TeamScreen} />
    <Screen name="FaxAccount" component={FaxAccountScreen} />
    <Screen name="Credentials" component={CredentialsScreen} />
    <Screen name="SwipeActions" component={SwipeActionsScreen} />
    <Screen name="CoverSheet" component={CoverSheetScreen} />
    <Screen name="TextTemplate" component={TextTemplateScreen} />
    <Screen name="FavouriteCountries" component={FavouriteCountriesScreen} />
    <Screen name="SpamNumbers" component={SpamNumbersScreen} />
    <Screen name="ProtectedSenders" component={ProtectedSendersScreen} />
    <Screen name="DisplayName" component={DisplayNameScreen} />
    <Screen name="WorkspaceName" component={WorkspaceNameScreen} />
    <Screen name="TimeZone" component={TimeZoneScreen} />
    <Screen name="CloseWorkspace" component={CloseWorkspaceScreen} />
    <Screen name="Support" component={SupportScreen} />
    <Screen name="About" component={AboutScreen} />
  </>
);
