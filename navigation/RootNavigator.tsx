import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import type {Theme as NavigationTheme} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {LoadingView} from '../components/App/LoadingView';
import {RecoveryView} from '../components/App/RecoveryView';
import {useAppServices} from '../lib/Hooks/useAppServices';
import {SessionContext} from '../lib/Hooks/useSession';
import {createThemedStyles} from '../lib/Hooks/useTheme';
import {LegalScreen} from '../screens/LegalScreen';
import {PasswordResetScreen} from '../screens/PasswordResetScreen';
import {SignInScreen} from '../screens/SignInScreen';
import {SignedInNavigator} from './SignedInNavigator';
import {Stack, STACK_OPTIONS} from './stack';

export function RootNavigator(): ReactElement {
  const {sessions} = useAppServices();
  const {status, session} = useStore(sessions.state);
  const navigationTheme = useNavigationTheme();

  if (status === 'loading') {
    return <LoadingView />;
  }
  if (status !== 'ready') {
    return <RecoveryView cause={status} onRetry={sessions.retryOpening} />;
  }
  return (
    <NavigationContainer key={session?.user.id} theme={navigationTheme}>
      {session ? (
        <SessionContext value={session}>
          <SignedInNavigator />
        </SessionContext>
      ) : (
        <Stack.Navigator screenOptions={STACK_OPTIONS}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
          <Stack.Screen name="Legal" component={LegalScreen} />
        </Stack.Navigator>
      )}
    </NavigationContainer>
  );
}

const useNavigationTheme = createThemedStyles<NavigationTheme>(
  ({colors, isDark}) => ({
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      background: colors.background,
      border: colors.border,
      card: colors.surface,
      notification: colors.danger,
      primary: colors.primary,
      text: colors.text,
    },
  }),
);
