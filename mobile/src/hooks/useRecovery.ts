import { getErrorMessage } from '@/lib/errors';
import { navigationRef } from '@/navigation/actions';
import { openDialog, useDialogStore } from '@/store/dialogStore';
import { registerSessionCleanup, useSessionStore } from '@/store/sessionStore';
import { showPersistentToast, showToast } from '@/store/toastStore';
import { NavigationRouteContext, StackActions } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';

interface Recovery<Draft> {
  /** Set if the component was reopened after its save failed. */
  restored: { draft: Draft; error: unknown } | undefined;
  /** Reports a save that failed after the component closed, and offers to reopen it with `draft`. */
  offerRecovery: (error: unknown, draft: Draft) => void;
}

/** Holds each draft from the press on Reopen until its component has mounted. */
const reopenedDrafts = new Map<string, Recovery<unknown>['restored']>();

registerSessionCleanup(() => reopenedDrafts.clear());

/** Keeps typed input when its screen or dialog closes before the save fails. `subject` names it, such as "Your listing". */
export function useRecovery<Draft>(subject: string): Recovery<Draft> {
  const route = use(NavigationRouteContext);
  const [{ dialog }] = useState(useDialogStore.getState);
  const [{ token }] = useState(useSessionStore.getState);
  const [restored] = useState(() => reopenedDrafts.get(subject) as Recovery<Draft>['restored']);
  useEffect(() => void reopenedDrafts.delete(subject), [subject]);

  function offerRecovery(error: unknown, draft: Draft): void {
    if (useSessionStore.getState().token !== token) return;

    function reopenDraft(): void {
      reopenedDrafts.set(subject, { draft, error });
      if (route) navigationRef.dispatch(StackActions.push(route.name, route.params));
      else if (dialog) openDialog(dialog);
    }

    const message = `${subject} may not have been saved. ${getErrorMessage(error)}`;
    if (route ?? dialog)
      showPersistentToast(message, [{ label: 'Discard' }, { label: 'Reopen', onPress: reopenDraft }]);
    else showToast(getErrorMessage(error));
  }

  return { restored, offerRecovery };
}
