import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressScreen } from '../components/ProgressScreen';
import { useSession, useUser } from '../contexts/SessionContext';
import { useWorkspaceSelection, WorkspaceProvider } from '../contexts/WorkspaceContext';
import { useIsResettingPassword } from '../features/auth/hooks/usePasswordReset';
import { RequestCodeScreen } from '../features/auth/screens/RequestCodeScreen';
import { SignInLinkScreen } from '../features/auth/screens/SignInLinkScreen';
import { SignInScreen } from '../features/auth/screens/SignInScreen';
import { VerifyCodeScreen } from '../features/auth/screens/VerifyCodeScreen';
import { useFirstRun } from '../features/onboarding/hooks/useFirstRun';
import { FirstRunScreen } from '../features/onboarding/screens/FirstRunScreen';
import { NewPasswordScreen } from '../features/profile/screens/NewPasswordScreen';
import { ProfileScreen } from '../features/profile/screens/ProfileScreen';
import { ProfileSetupScreen } from '../features/profile/screens/ProfileSetupScreen';
import { useWorkspaceLossNotice } from '../features/workspaces/hooks/useWorkspaceLossNotice';
import { WorkspacePickerScreen } from '../features/workspaces/screens/WorkspacePickerScreen';
import { useListQuery } from '../sync';
import { NavigationRoot } from './NavigationRoot';
import { NoAccessScreen } from './NoAccessScreen';
import { PendingLinkHandler } from './PendingLinkHandler';
import type { EntryParamList } from './routes';
import { SignInLinkHandler } from './SignInLinkHandler';
import { WorkspaceEffects } from './WorkspaceEffects';
import { WorkspaceNavigator } from './WorkspaceNavigator';

const Stack = createNativeStackNavigator<EntryParamList>();

export function AppNavigator(): ReactNode {
  const { status } = useSession();
  useEffect(() => SplashScreen.hide(), []);

  if (status === 'signedOut') return <SignedOutNavigator />;
  return (
    <WorkspaceProvider>
      <SignedInNavigator />
    </WorkspaceProvider>
  );
}

function SignedOutNavigator(): ReactNode {
  const { isFirstRun, completeFirstRun } = useFirstRun();

  if (isFirstRun === undefined) return null;
  if (isFirstRun) return <FirstRunScreen onComplete={completeFirstRun} />;
  return (
    <NavigationRoot effects={<SignInLinkHandler />}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignInLink" component={SignInLinkScreen} />
        <Stack.Screen name="RequestCode" component={RequestCodeScreen} />
        <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}

function SignedInNavigator(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const { workspace } = useWorkspaceSelection();
  const isResettingPassword = useIsResettingPassword();
  const { isLoading, isFetched } = useListQuery('workspaces');
  useWorkspaceLossNotice();

  if (user.displayName === '') return <ProfileSetupScreen />;
  if (isResettingPassword) return <NewPasswordScreen />;
  // Until the list first arrives, it is unknown whether the picker or a workspace opens.
  if (isLoading && !isFetched) return <ProgressScreen title={t('appName')} />;
  return (
    <NavigationRoot key={workspace?.id} effects={<PendingLinkHandler />}>
      {workspace && <WorkspaceEffects />}
      {workspace ? (
        <WorkspaceNavigator />
      ) : (
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="WorkspacePicker" component={WorkspacePickerScreen} />
          <Stack.Screen name="Profile" component={ProfileScreen} />
          <Stack.Screen name="NoAccess" component={NoAccessScreen} />
        </Stack.Navigator>
      )}
    </NavigationRoot>
  );
}
