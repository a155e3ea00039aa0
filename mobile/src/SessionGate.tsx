import { useMutation } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { AppNavigator } from './AppNavigator';
import { ErrorState } from './components/EmptyState';
import { Screen } from './components/Screen';
import { getErrorMessage } from './lib/errors';
import { restoreSession } from './queries/session/session';
import { SignInScreen } from './screens/Auth/SignInScreen';
import { FirstWorkScreen } from './screens/Onboarding/FirstWorkScreen';
import { OnboardingScreen } from './screens/Onboarding/OnboardingScreen';
import { PendingDeletionScreen } from './screens/Settings/PendingDeletionScreen';
import { reportUnexpectedError } from './services/errorReports';
import { usePreferenceStore } from './store/preferenceStore';
import { useSessionStore } from './store/sessionStore';

/** Restores the stored session, then shows the part of the app that it allows. */
export function SessionGate(): ReactNode {
  const { token, user } = useSessionStore();
  const isOnboardingPending = usePreferenceStore((state) => state.isOnboardingPending);
  const { mutate, isSuccess, error } = useMutation({
    mutationFn: restoreSession,
    onError: reportUnexpectedError,
    onSettled: () => SplashScreen.hide(),
  });
  useEffect(() => mutate(), [mutate]);

  if (error) {
    return (
      <Screen>
        <ErrorState
          icon="cloud-offline-outline"
          message={getErrorMessage(error)}
          action={{ label: 'Retry', onPress: mutate }}
        />
      </Screen>
    );
  }
  if (!isSuccess) return null;
  if (!token) return <SignInScreen />;
  if (!user) return <OnboardingScreen />;
  if (user.deletionRequestedAt) return <PendingDeletionScreen requestedAt={user.deletionRequestedAt} />;
  return isOnboardingPending ? <FirstWorkScreen /> : <AppNavigator />;
}
