import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useProfile, useSettings } from '../api';
import { Banner } from '../components/Banner';
import { ListSkeleton } from '../components/list/ListSkeleton';
import { OfflineBanner } from '../components/OfflineBanner';
import { ScreenHeader } from '../components/screen/ScreenHeader';
import { TabScreen } from '../components/screen/TabScreen';
import { AccountCard } from './sections/AccountCard';
import { AccountSection } from './sections/AccountSection';
import { ExitSection } from './sections/ExitSection';
import { HelpSection } from './sections/HelpSection';
import { PreferencesSection } from './sections/PreferencesSection';
import { PrivacySection } from './sections/PrivacySection';
import { RepliesSection } from './sections/RepliesSection';
import { TeamSection } from './sections/TeamSection';

/** The Settings tab, and the card that the Paywall opens. */
export function SettingsScreen(): ReactElement | null {
  const navigation = useNavigation();
  const isCard = useRoute().name === 'Settings';
  const profile = useProfile().data;
  const { data: settings, error, refetch } = useSettings();

  if (profile?.workspace === undefined) {
    return null;
  }

  return (
    <TabScreen
      isScrollable
      title="Settings"
      header={isCard && <ScreenHeader title="Settings" onDismiss={navigation.goBack} />}
    >
      <OfflineBanner />
      <AccountCard profile={profile} workspace={profile.workspace} />
      <TeamSection workspace={profile.workspace} />
      {settings && (
        <>
          <RepliesSection settings={settings} />
          <PrivacySection settings={settings} />
          <PreferencesSection settings={settings} />
        </>
      )}
      {!settings && error && (
        <Banner
          message={`Couldn't load your settings. ${error.message}`}
          action={{ label: 'Retry', onPress: () => refetch() }}
        />
      )}
      {!settings && !error && <ListSkeleton shape="avatar" rowCount={4} />}
      <AccountSection profile={profile} workspace={profile.workspace} />
      <HelpSection />
      <ExitSection />
    </TabScreen>
  );
}
