import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { registerSessionCleanup } from './sessionStore';

interface DialogState {
  dialog: ReactElement | null;
  /** Keys the dialog, so that it inherits no state from the one that it replaces. */
  openCount: number;
}

export const useDialogStore = create<DialogState>(() => ({ dialog: null, openCount: 0 }));

/** Shows `dialog` above the app, in place of any open one. Its root must be a `Dialog` or fill the screen. */
export function openDialog(dialog: ReactElement): void {
  Keyboard.dismiss();
  useDialogStore.setState(({ openCount }) => ({ dialog, openCount: openCount + 1 }));
}

export function closeDialog(): void {
  useDialogStore.setState({ dialog: null });
}

registerSessionCleanup(closeDialog);
