import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
  type Theme,
} from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';
import { SignInLinkScreen } from '../0-auth/SignInLinkScreen';
import { PaywallScreen } from '../8-subscription/PaywallScreen';
import type { RootStackParamList } from '../utils/routes';
import { BackgroundTasks } from './BackgroundTasks';
import type { AppLink } from './parseLink';
import {
  FAX_SCREENS,
  RootStack,
  SETTINGS_SCREENS,
  SETUP_SCREENS,
  SIGN_IN_SCREENS,
  SLIDE_UP_ROUTES,
} from './screens';
import type { Stage } from './stage';

interface RootNavigatorProps {
  stage: Stage;
  /** Without it, the navigator starts at the stage's first screen. */
  initialState?: InitialState;
  link: AppLink | null;
  onLinkHandled(): void;
}

function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();
  return useMemo(
    () => ({
      dark: isDark,
      fonts: DarkTheme.fonts,
      colors: {
        primary: colors.heading,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.border,
        notification: colors.accent,
      },
    }),
    [colors, isDark],
  );
}

function getAnimation(
  routeName: keyof RootStackParamList,
  isMotionReduced: boolean,
): NativeStackNavigationOptions['animation'] {
  if (isMotionReduced) {
    return 'none';
  }
  return SLIDE_UP_ROUTES.includes(routeName) ? 'slide_from_bottom' : 'default';
}

export function RootNavigator({
  stage,
  initialState,
  link,
  onLinkHandled,
}: RootNavigatorProps): ReactElement {
  const navigation = useNavigationContainerRef<RootStackParamList>();
  const theme = useNavigationTheme();
  const isMotionReduced = useReducedMotion();
  const [isReady, setIsReady] = useState(false);
  const hasWorkspace = stage === 'subscribed' || stage === 'noSubscription';

  useEffect(() => {
    if (!isReady || link === null) {
      return;
    }
    if (link.kind === 'signIn') {
      navigation.navigate('SignInLink', { token: link.token });
    } else if (stage === 'subscribed') {
      navigation.navigate('FaxDetail', { faxId: link.faxId });
    }
    onLinkHandled();
  }, [isReady, link, navigation, onLinkHandled, stage]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      initialState={initialState}
      onReady={() => setIsReady(true)}
    >
      <RootStack.Navigator
        screenOptions={({ route }) => ({
          headerShown: false,
          animation: getAnimation(route.name, isMotionReduced),
        })}
      >
        {stage === 'signedOut' && SIGN_IN_SCREENS}
        {stage === 'noWorkspace' && SETUP_SCREENS}
        {stage === 'subscribed' && FAX_SCREENS}
        {hasWorkspace && <RootStack.Screen name="Paywall" component={PaywallScreen} />}
        {hasWorkspace && SETTINGS_SCREENS}
        <RootStack.Screen
          name="SignInLink"
          component={SignInLinkScreen}
          getId={({ params }) => params.token}
        />
      </RootStack.Navigator>
      {isReady && stage === 'subscribed' && <BackgroundTasks />}
    </NavigationContainer>
  );
}
