import { getErrorMessage } from '@/lib/errors';
import { reportUnexpectedError } from '@/services/errorReports';
import { showToast } from '@/store/toastStore';
import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef, useState } from 'react';

export interface WriteOptions<Input, Output> {
  /** Skipped once the user has left, so a late response cannot close or open anything. */
  onSuccess?: (output: Output, input: Input) => void;
  /** Replaces `onSuccess` once the user has left. */
  onLateSuccess?: (output: Output, input: Input) => void;
  /** By default a failure is shown as a toast. */
  onError?: (error: unknown, input: Input) => void;
  /** Replaces `onError` once the calling component has unmounted. */
  onLateError?: (error: unknown, input: Input) => void;
}

interface Write<Input> {
  startWrite: (input: Input) => void;
  /** Like `startWrite`, and resolves after the callbacks have run. It never rejects. */
  awaitWrite: (input: Input) => Promise<void>;
  isPending: boolean;
  /** The input of the newest pending call. */
  pendingInput: Input | undefined;
}

const showErrorMessage = (error: unknown): void => showToast(getErrorMessage(error));

/** Binds a write to a component, which can show that it is pending and react to its outcome. */
export function useWrite<Input, Output>(
  sendInput: (input: Input) => Promise<Output>,
  {
    onSuccess,
    onLateSuccess,
    onError = showErrorMessage,
    onLateError = showErrorMessage,
  }: WriteOptions<NoInfer<Input>, NoInfer<Output>> = {},
): Write<Input> {
  const [pendingCalls, setPendingCalls] = useState<{ input: Input }[]>([]);
  const navigation = use(NavigationContext);
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => void (isMountedRef.current = false);
  }, []);

  async function awaitWrite(input: Input): Promise<void> {
    const call = { input };
    setPendingCalls((calls) => [...calls, call]);
    try {
      const output = await sendInput(input);
      // The write's own socket event can remove its component from a screen that is still in view.
      const isUserPresent = isMountedRef.current || navigation?.isFocused();
      (isUserPresent ? onSuccess : onLateSuccess)?.(output, input);
    } catch (error) {
      reportUnexpectedError(error);
      (isMountedRef.current ? onError : onLateError)(error, input);
    }
    setPendingCalls((calls) => calls.filter((other) => other !== call));
  }

  return {
    startWrite: (input) => void awaitWrite(input),
    awaitWrite,
    isPending: pendingCalls.length > 0,
    pendingInput: pendingCalls.at(-1)?.input,
  };
}
