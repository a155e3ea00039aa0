import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { OpenPostLink } from '@/components/instagram/OpenPostLink';
import { ListRow } from '@/components/ListRow';
import { SampleTile } from '@/components/samples/SampleTile';
import { formatLink } from '@/lib/format';
import {
  convertToTile,
  getPostCredit,
  getSampleName,
  isPlainLink,
  PREVIEW_FAILURE_TEXTS,
} from '@/lib/samples';
import { navigationRef } from '@/navigation/actions';
import { getSampleKindLabel } from '@crewfolk/contract/sampleLabels';
import type { WorkSample } from '@crewfolk/contract/samples';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface Props {
  sample: WorkSample;
  trailing: ReactNode;
}

const ROW_THUMBNAIL_SIZE = 58;

function renderSubtitle(sample: WorkSample): ReactNode {
  const { preview, caption } = sample;
  if (preview?.status === 'pending') return 'Getting the preview…';
  if (!isPlainLink(sample))
    return getPostCredit(preview) ?? (caption ? getSampleKindLabel(sample) : 'Add a caption');
  return (
    <>
      {preview?.failure === 'gone'
        ? PREVIEW_FAILURE_TEXTS.gone
        : `${getPostCredit(preview) ?? 'No preview'}.`}{' '}
      <AppText variant="detailBold" color="accent">
        Add your own cover
      </AppText>
    </>
  );
}

/** One of the user's own samples. Pressing it opens its editor. */
export function SampleRow({ sample, trailing }: Props): ReactNode {
  return (
    <Card role="article" style={sample.preview && styles.withLink}>
      <ListRow
        title={getSampleName(sample)}
        subtitle={renderSubtitle(sample)}
        numberOfLines={3}
        leading={<SampleTile sample={convertToTile(sample)} size={ROW_THUMBNAIL_SIZE} />}
        trailing={trailing}
        onPress={() => navigationRef.navigate('EditSample', { sampleId: sample.id })}
      />
      {sample.preview && <OpenPostLink url={sample.url} label={formatLink(sample.url)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  withLink: { gap: 0, paddingBottom: 0 },
});
