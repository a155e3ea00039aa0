import {
  clearPendingSignIn,
  requestCode,
  setPendingSignIn,
  usePendingSignInStore,
} from '@/queries/session/pendingSignIn';
import type { SignInAddress } from '@crewfolk/contract/auth';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { AddressStep } from './AddressStep';
import { CodeStep } from './CodeStep';

export function SignInScreen(): ReactNode {
  const { pendingSignIn } = usePendingSignInStore();
  const [address, setAddress] = useState<SignInAddress>(pendingSignIn?.address ?? { email: '' });
  const [deviceId] = useState(() => pendingSignIn?.deviceId ?? randomUUID());

  async function submitAddress(typedAddress: SignInAddress): Promise<void> {
    setPendingSignIn(await requestCode(typedAddress, deviceId));
    setAddress(typedAddress);
  }

  if (pendingSignIn) return <CodeStep pendingSignIn={pendingSignIn} onBack={clearPendingSignIn} />;
  return (
    <AddressStep
      // Each method has a form of its own.
      key={Object.keys(address).join()}
      address={address}
      onChangeMethod={setAddress}
      onSubmit={submitAddress}
    />
  );
}
