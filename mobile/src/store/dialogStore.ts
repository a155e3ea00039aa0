import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { registerSessionCleanup } from './sessionStore';

export const useDialogStore = create<{ dialog: ReactElement | null }>(() => ({ dialog: null }));

/** Shows `dialog` above the app, in place of any open one. Its root must be a `Dialog` or fill the screen. */
export function openDialog(dialog: ReactElement): void {
  Keyboard.dismiss();
  useDialogStore.setState({ dialog });
}

export function closeDialog(): void {
  useDialogStore.setState({ dialog: null });
}

registerSessionCleanup(closeDialog);
