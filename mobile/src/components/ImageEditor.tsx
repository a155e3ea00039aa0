import { createImageTarget } from '@/queries/uploads';
import { runAction } from '@/store/toastStore';
import { SPACING } from '@/theme/layout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { uploadFromGallery } from './media/pickers';
import { showConfirmation } from './overlays/ConfirmDialog';
import { UploadList } from './UploadList';

interface Props {
  /** What the image is called on the buttons, such as "photo" or "cover". */
  noun: string;
  uploadScope: string;
  hasImage: boolean;
  /** Receives the uploaded image's URL, or `null` to remove the image. */
  onSave: (url: string | null) => Promise<unknown>;
  /** The current image. */
  children: ReactNode;
}

/** Adds, replaces or removes a single image, and saves it at once. */
export function ImageEditor({ noun, uploadScope, hasImage, onSave, children }: Props): ReactNode {
  function confirmRemoval(): void {
    showConfirmation({
      title: `Remove this ${noun}?`,
      message: 'You can add another at any time.',
      confirmLabel: 'Remove',
      isDestructive: true,
      saveChange: () => onSave(null),
    });
  }

  return (
    <>
      <View style={styles.editor}>
        {children}
        <View style={styles.buttons}>
          <Button
            variant="text"
            icon="image-outline"
            label={hasImage ? `Change ${noun}` : `Add a ${noun}`}
            onPress={() => runAction(() => uploadFromGallery(createImageTarget(uploadScope, onSave)))}
          />
          {hasImage && <Button variant="text" label={`Remove ${noun}`} onPress={confirmRemoval} />}
        </View>
      </View>
      <UploadList scope={uploadScope} />
    </>
  );
}

const styles = StyleSheet.create({
  editor: { alignItems: 'center', gap: SPACING.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', maxWidth: '100%' },
});
