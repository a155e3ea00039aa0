import { sendWrite } from '@/api/writes';
import { reportUnexpectedError } from '@/services/errorReports';
import { authRoutes, type CodeReceipt, type SignInAddress } from '@crewfolk/contract/auth';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { addMinutes } from 'date-fns/addMinutes';
import { create } from 'zustand';

/** A code that was requested and not yet entered. */
export interface PendingSignIn extends CodeReceipt {
  address: SignInAddress;
  deviceId: string;
  expiresAt: number;
}

// Stored, because a phone may end the app while its user reads the code in another.
const STORAGE_KEY = 'pendingSignIn';

export const usePendingSignInStore = create<{ pendingSignIn: PendingSignIn | null }>(() => ({
  pendingSignIn: null,
}));

export async function requestCode(address: SignInAddress, deviceId: string): Promise<PendingSignIn> {
  const receipt = await sendWrite(authRoutes.requestCode, { ...address, deviceId });
  return {
    ...receipt,
    address,
    deviceId,
    expiresAt: addMinutes(Date.now(), receipt.expiresInMinutes).getTime(),
  };
}

export function setPendingSignIn(pendingSignIn: PendingSignIn): void {
  usePendingSignInStore.setState({ pendingSignIn });
  AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(pendingSignIn)).catch(reportUnexpectedError);
}

export function clearPendingSignIn(): void {
  usePendingSignInStore.setState({ pendingSignIn: null });
  AsyncStorage.removeItem(STORAGE_KEY).catch(reportUnexpectedError);
}

export async function restorePendingSignIn(): Promise<void> {
  const pendingSignIn = JSON.parse(
    (await AsyncStorage.getItem(STORAGE_KEY)) ?? 'null',
  ) as PendingSignIn | null;
  if (pendingSignIn && pendingSignIn.expiresAt > Date.now())
    usePendingSignInStore.setState({ pendingSignIn });
  else clearPendingSignIn();
}
