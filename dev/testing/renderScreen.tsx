import { NavigationContainer, type NavigationAction } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { ComponentType, ReactNode } from 'react';
import { useCurrentAccount } from '../../src/api';
import { DialogProvider } from '../../src/components/sheet/DialogProvider';
import { ToastProvider } from '../../src/components/toast/ToastProvider';
import { AppProviders } from '../../src/navigation/AppProviders';
import { LaunchScreen } from '../../src/navigation/LaunchScreen';
import { useIsSignedIn } from '../../src/store';
import {
  prepareDevice,
  waitForLaunch,
  type RenderedApp,
  type RenderOptions,
} from './prepareDevice';

const Stack = createNativeStackNavigator();

/** As in the app, a signed-in screen is mounted only once the profile is known. */
function ProfileGuard({ children }: { children: ReactNode }): ReactNode {
  const isSignedIn = useIsSignedIn();
  return useCurrentAccount() || !isSignedIn ? children : <LaunchScreen />;
}

interface RenderedScreen extends RenderedApp {
  /** What the screen asked of the navigator, such as `{ type: 'NAVIGATE', payload }`. */
  navigationActions: NavigationAction[];
}

/** Renders one screen inside the app's providers. Use fake timers, as the data layer sets some. */
export async function renderScreen<Props>(
  component: ComponentType<Props>,
  { params, ...options }: RenderOptions & { params?: object } = {},
): Promise<RenderedScreen> {
  const app = await prepareDevice(options);
  const navigationActions: NavigationAction[] = [];
  render(
    <AppProviders services={app.services}>
      <ProfileGuard>
        <ToastProvider>
          <DialogProvider>
            <NavigationContainer onUnhandledAction={action => navigationActions.push(action)}>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen
                  name="Screen"
                  component={component as ComponentType}
                  initialParams={params}
                />
              </Stack.Navigator>
            </NavigationContainer>
          </DialogProvider>
        </ToastProvider>
      </ProfileGuard>
    </AppProviders>,
  );
  await waitForLaunch();
  return { ...app, navigationActions };
}
