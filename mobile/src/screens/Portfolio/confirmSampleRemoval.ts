import { showConfirmation } from '@/components/overlays/ConfirmDialog';
import { removeSample } from '@/queries/samples';
import { runAction } from '@/store/toastStore';
import type { WorkSample } from '@crewfolk/contract/samples';

export function confirmSampleRemoval(
  sample: WorkSample,
  onConfirm = (): void => runAction(() => removeSample({ id: sample.id })),
): void {
  showConfirmation({
    title: 'Remove this from your work?',
    message: sample.preview
      ? 'The post stays on Instagram.'
      : 'The uploaded file will be deleted from Crewfolk.',
    confirmLabel: 'Remove',
    isDestructive: true,
    onConfirm,
  });
}
