import { callApi } from '@/api/client';
import { restoreOfflineCache } from '@/api/offlineCache';
import { reportUnexpectedError } from '@/services/errorReports';
import { getServices } from '@/services/services';
import { restoreDrafts } from '@/store/draftStore';
import { restoreOutbox } from '@/store/outboxStore';
import { restoreReadMarks } from '@/store/readMarkStore';
import { clearSession, USER_STORAGE_PREFIX, useSessionStore } from '@/store/sessionStore';
import { authRoutes, type SignInResult } from '@crewfolk/contract/auth';
import { ApiError } from '@crewfolk/contract/errors';
import { profileRoutes, type User } from '@crewfolk/contract/profiles';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { clearPendingSignIn, restorePendingSignIn } from './pendingSignIn';

const CURRENT_USER_KEY = `${USER_STORAGE_PREFIX}current`;
const SIGN_OUT_TIMEOUT_MS = 4000;

/** The record is also stored on the device, so the app starts without waiting for the network. */
export async function setCurrentUser(user: User): Promise<void> {
  if (!useSessionStore.getState().token) return;
  useSessionStore.setState({ user });
  await AsyncStorage.setItem(CURRENT_USER_KEY, JSON.stringify(user));
}

export async function refreshCurrentUser(): Promise<void> {
  await setCurrentUser(await callApi(profileRoutes.getMe, {}));
}

export async function startSession({ token, user }: SignInResult): Promise<void> {
  await getServices().tokenStore.saveToken(token);
  useSessionStore.setState({ token, user });
  clearPendingSignIn();
  if (user) await setCurrentUser(user);
}

/** Loads the stored session. Rejects if only the server can say who it belongs to, and cannot be reached. */
export async function restoreSession(): Promise<void> {
  const token = await getServices().tokenStore.loadToken();
  if (!token) {
    await clearSession();
    return restorePendingSignIn().catch(reportUnexpectedError);
  }

  const storedUser = await AsyncStorage.getItem(CURRENT_USER_KEY);
  useSessionStore.setState({ token, user: storedUser ? (JSON.parse(storedUser) as User) : null });
  if (storedUser) {
    // The app works without its cache, but starting without the outbox would overwrite unsent messages.
    await Promise.all([
      restoreOutbox(),
      restoreDrafts(),
      restoreReadMarks(),
      restoreOfflineCache().catch(reportUnexpectedError),
    ]);
    return;
  }

  await refreshCurrentUser().catch((error: unknown) => {
    const isSettled =
      error instanceof ApiError && ['onboarding_required', 'unauthenticated'].includes(error.code);
    if (!isSettled) throw error;
  });
}

/** Works offline too: the token is then deleted from the device, and expires on the server. */
export async function signOut(): Promise<void> {
  await callApi(authRoutes.signOut, {}, { timeout: SIGN_OUT_TIMEOUT_MS }).catch(reportUnexpectedError);
  await clearSession();
}
