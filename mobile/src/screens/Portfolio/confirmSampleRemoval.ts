import { showConfirmation } from '@/components/overlays/ConfirmDialog';
import { removeSample } from '@/hooks/samples';
import { runAction } from '@/lib/errors';
import type { WorkSample } from '@crewfolk/contract/samples';

export function confirmSampleRemoval(sample: WorkSample, onRemoved?: () => void): void {
  showConfirmation({
    title: 'Remove this from your work?',
    message: sample.preview
      ? 'The post stays on Instagram.'
      : 'The uploaded file will be deleted from Crewfolk.',
    confirmLabel: 'Remove',
    isDestructive: true,
    onConfirm: () => runAction(() => removeSample(sample.id).then(onRemoved)),
  });
}
