import { openDialog, useDialogStore } from '@/store/dialogStore';
import { clearIncomingContent, useIncomingStore } from '@/store/incomingStore';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { SharedLinkDialog } from './SharedLinkDialog';

/** Opens the profile link or the share that another app has handed over, now or before sign-in. */
export function useIncomingContent(): void {
  const navigation = useNavigation();
  const { handle, sharedText } = useIncomingStore();
  // Waits for an open dialog, which may hold typed text.
  const isDialogOpen = useDialogStore(({ dialog }) => dialog !== null);

  useEffect(() => {
    if (isDialogOpen || (!handle && !sharedText)) return;
    if (handle) navigation.navigate('ProfileLink', { handle });
    if (sharedText) openDialog(<SharedLinkDialog text={sharedText} />);
    clearIncomingContent();
  }, [navigation, handle, sharedText, isDialogOpen]);
}
