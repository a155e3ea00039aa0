import { removeUpload, retryUpload, useUploadStore, type Upload } from '@/store/uploadStore';
import { useColors } from '@/theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlertCard } from './Alert';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';

interface ProgressCardProps {
  stage: Upload['stage'];
  name: string;
  progress: number;
  trailing?: ReactNode;
}

const STAGE_LABELS: Record<Upload['stage'], string> = {
  queued: 'Waiting to upload',
  preparing: 'Preparing',
  uploading: 'Uploading',
  saving: 'Saving',
};

function ProgressCard({ stage, name, progress, trailing }: ProgressCardProps): ReactNode {
  const colors = useColors();
  const percent = Math.round(progress * 100);
  return (
    <Card style={styles.progressCard}>
      <View style={styles.progress}>
        <AppText variant="detail" color="secondary" numberOfLines={1}>
          {STAGE_LABELS[stage]} {name}
        </AppText>
        <View
          role="progressbar"
          aria-label={name}
          aria-valuenow={percent}
          style={[styles.bar, { backgroundColor: colors.raised }]}
        >
          <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
        </View>
      </View>
      {trailing}
    </Card>
  );
}

function UploadRow({ upload }: { upload: Upload }): ReactNode {
  const { id, file, stage, progress, failure } = upload;
  const closeButton = (
    <IconButton
      variant="plain"
      icon="close"
      label={`${failure ? 'Dismiss' : 'Cancel'} ${file.name}`}
      isDisabled={!failure && stage === 'saving'}
      onPress={() => removeUpload(id)}
    />
  );

  if (!failure) {
    return <ProgressCard stage={stage} name={file.name} progress={progress} trailing={closeButton} />;
  }
  const actions = (
    <>
      {failure.canRetry && <Button variant="tonal" label="Retry" onPress={() => retryUpload(id)} />}
      {closeButton}
    </>
  );
  return (
    <AlertCard message={`${file.name}: ${failure.message}`}>
      <ListRow title={file.name} numberOfLines={1} trailing={actions} />
      <AppText variant="detail" color="error">
        {failure.message}
      </AppText>
    </AlertCard>
  );
}

/** Shows the progress or failure of each upload whose target has `scope`. */
export function UploadList({ scope }: { scope: string }): ReactNode {
  const { uploads, pickerScope } = useUploadStore();
  return (
    <>
      {uploads
        .filter(({ target }) => target.scope === scope)
        .map((upload) => (
          <UploadRow key={upload.id} upload={upload} />
        ))}
      {pickerScope === scope && <ProgressCard stage="preparing" name="your selection" progress={0} />}
    </>
  );
}

const styles = StyleSheet.create({
  progressCard: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.sm },
  progress: { flex: 1, justifyContent: 'center', gap: SPACING.sm, minHeight: MIN_TOUCH_SIZE },
  bar: { height: 6, borderRadius: RADIUS.pill },
});
