import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Inbox: undefined;
  Sent: undefined;
  Activity: undefined;
  Bulletins: undefined;
  SettingsTab: undefined;
};

export type RootStackParamList = {
  // First run
  Welcome: undefined;
  CheckEmail: { email: string };
  Invitation: { formerWorkspaceName?: string } | undefined;
  Setup: undefined;
  SignInLink: { token: string };

  // Faxes
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  FaxDetail: { faxId: string; pageNumber?: number };
  DeliveryConfirmation: { faxId: string };

  // Sending
  Compose: { draftId?: string; replyToFaxId?: string; forwardFaxId?: string } | undefined;
  OutboundPreview: {
    draftId: string;
    toNumber: string;
    recipientName: string;
    recipientOrganisation: string;
  };
  /** Without `draftId`, the marks go into the fax's reply draft. */
  Sign: { faxId: string; pageNumber?: number; draftId?: string };
  BulkReply: { faxIds: string[] };
  BulkProgress: { batchId: string };

  // Bulletins
  Bulletin: { bulletinId: string };

  // Account
  Paywall: undefined;
  /** The Settings tab's screen as a card, for when there are no tabs. */
  Settings: undefined;
  Team: undefined;
  Credentials: undefined;
  FaxAccount: undefined;
  SwipeActions: undefined;
  CoverSheet: undefined;
  TextTemplate: undefined;
  FavouriteCountries: undefined;
  SpamNumbers: undefined;
  ProtectedSenders: undefined;
  DisplayName: undefined;
  WorkspaceName: undefined;
  TimeZone: undefined;
  CloseWorkspace: undefined;
  About: undefined;
  Support: { topic?: 'support' | 'sales' } | undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

// Gives `useNavigation()` these routes.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
