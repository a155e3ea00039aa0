import type { SignInAddress } from '@crewfolk/contract/auth';
import { useState, type ReactNode } from 'react';
import { AddressStep } from './AddressStep';
import { CodeStep } from './CodeStep';

export function SignInScreen(): ReactNode {
  const [address, setAddress] = useState<SignInAddress>({ email: '' });
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (isCodeSent) return <CodeStep address={address} onBack={() => setIsCodeSent(false)} />;
  return (
    <AddressStep
      // Each method has a form of its own.
      key={Object.keys(address).join()}
      address={address}
      onChangeMethod={setAddress}
      onCodeSent={(sentAddress) => {
        setAddress(sentAddress);
        setIsCodeSent(true);
      }}
    />
  );
}
