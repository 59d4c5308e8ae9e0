import type { ReactElement, ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';
import { ContactsProvider } from '../components/contacts/ContactsProvider';
import { ServicesProvider, type Services } from '../services';
import { DataProvider, useAppearance } from '../store';
import { darkTheme, lightTheme } from '../theme/theme';
import { LaunchScreen } from './LaunchScreen';

function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const appearance = useAppearance();
  const systemAppearance = useColorScheme();
  const isLight = (appearance === 'system' ? systemAppearance : appearance) === 'light';
  return (
    <ThemeProvider theme={isLight ? lightTheme : darkTheme}>
      <StatusBar barStyle={isLight ? 'dark-content' : 'light-content'} />
      {children}
    </ThemeProvider>
  );
}

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesProvider services={services}>
          <DataProvider fallback={<LaunchScreen />}>
            <ContactsProvider>
              <AppearanceProvider>{children}</AppearanceProvider>
            </ContactsProvider>
          </DataProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
