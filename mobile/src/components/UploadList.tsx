import { enqueueUpload, removeUpload, useUploadStore, type Upload } from '@/store/uploadStore';
import { useColors } from '@/theme/colors';
import { RADIUS } from '@/theme/layout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';

function UploadRow({ upload }: { upload: Upload }): ReactNode {
  const colors = useColors();
  const { id, name, failure } = upload;
  const percent = Math.round(upload.progress * 100);

  if (failure) {
    const actions = (
      <>
        {failure.canRetry && <Button variant="tonal" label="Retry" onPress={() => enqueueUpload(upload)} />}
        <IconButton variant="plain" icon="close" label={`Dismiss ${name}`} onPress={() => removeUpload(id)} />
      </>
    );
    return (
      <Card role="alert">
        <ListRow
          title={name}
          subtitle={failure.message}
          subtitleColor="error"
          numberOfLines={4}
          trailing={actions}
        />
      </Card>
    );
  }
  return (
    <Card>
      <AppText variant="detail" color="secondary" numberOfLines={1}>
        Uploading {name}
      </AppText>
      <View
        role="progressbar"
        aria-label={name}
        aria-valuenow={percent}
        style={[styles.bar, { backgroundColor: colors.raised }]}
      >
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
      </View>
    </Card>
  );
}

/** Shows the progress or failure of each upload that was started with `scope`. */
export function UploadList({ scope }: { scope: string }): ReactNode {
  const uploads = useUploadStore((state) => state.uploads);
  return uploads
    .filter((upload) => upload.scope === scope)
    .map((upload) => <UploadRow key={upload.id} upload={upload} />);
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADIUS.pill },
});
