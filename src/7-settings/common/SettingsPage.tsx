import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/screen/Screen';

/** A screen that Settings opens. It has a Back control, and says when it is offline. */
export function SettingsPage({ children, ...props }: ComponentProps<typeof Screen>): ReactElement {
  const navigation = useNavigation();

  return (
    <Screen onDismiss={navigation.goBack} {...props}>
      {props.isScrollable !== false && <OfflineBanner />}
      {children}
    </Screen>
  );
}
