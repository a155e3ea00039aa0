import { create } from 'zustand';
import { registerSessionCleanup } from './sessionStore';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

interface Toast {
  message: string;
  actions: ToastAction[];
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, actions: ToastAction[] = []): void {
  useToastStore.setState({ toast: { message, actions } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

registerSessionCleanup(hideToast);
