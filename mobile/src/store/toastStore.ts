import { getErrorMessage } from '@/lib/errors';
import { reportUnexpectedError } from '@/services/errorReports';
import { create } from 'zustand';
import { registerSessionCleanup } from './sessionStore';

export interface ToastAction {
  label: string;
  onPress?: () => void;
}

export interface Toast {
  message: string;
  actions: ToastAction[];
}

interface ToastState {
  toast: Toast | null;
  /** These stay, oldest first, until one of their actions is pressed. */
  persistentToasts: Toast[];
  /** How many focused screens need toasts at the top. */
  topRequestCount: number;
}

export const useToastStore = create<ToastState>(() => ({
  toast: null,
  persistentToasts: [],
  topRequestCount: 0,
}));

registerSessionCleanup(() => useToastStore.setState(useToastStore.getInitialState()));

export function showToast(message: string, actions: ToastAction[] = []): void {
  useToastStore.setState({ toast: { message, actions } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function showPersistentToast(message: string, actions: ToastAction[]): void {
  useToastStore.setState(({ persistentToasts }) => ({
    persistentToasts: [...persistentToasts, { message, actions }],
  }));
}

export function hidePersistentToast(): void {
  useToastStore.setState(({ persistentToasts }) => ({ persistentToasts: persistentToasts.slice(1) }));
}

export function showError(error: unknown): void {
  reportUnexpectedError(error);
  showToast(getErrorMessage(error));
}

/** Starts an asynchronous action from an event handler, and shows its failure as a toast. */
export function runAction(action: () => Promise<unknown>): void {
  action().catch(showError);
}
