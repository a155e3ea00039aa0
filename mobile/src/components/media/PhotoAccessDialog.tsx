import { getServices } from '@/services/services';
import { closeDialog, openDialog } from '@/store/dialogStore';
import { runAction } from '@/store/toastStore';
import { AppText } from '../AppText';
import { ButtonRow } from '../ButtonRow';
import { Dialog } from '../overlays/Dialog';

export function showPhotoAccessDialog(onChooseAnyway: () => void): void {
  function openSettings(): void {
    closeDialog();
    runAction(getServices().openSettings);
  }
  function handleChooseAnyway(): void {
    closeDialog();
    onChooseAnyway();
  }
  openDialog(
    <Dialog title="Photo access is off">
      <AppText color="secondary">
        You can turn it on in Settings, or choose pictures and videos without it. Crewfolk then sees only the
        ones you pick.
      </AppText>
      <ButtonRow
        buttons={[
          { variant: 'outline', label: 'Open Settings', onPress: openSettings },
          { label: 'Choose anyway', onPress: handleChooseAnyway },
        ]}
      />
    </Dialog>,
  );
}
