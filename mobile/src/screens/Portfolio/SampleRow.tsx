import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Thumbnail } from '@/components/samples/Thumbnail';
import { getSampleCredit, getSampleTitle, getSampleType, getThumbnailProps } from '@/lib/samples';
import { useColors } from '@/theme/colors';
import type { WorkSample } from '@crewfolk/contract/samples';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

interface Props {
  sample: WorkSample;
  trailing: ReactNode;
}

export const ROW_THUMBNAIL_SIZE = 58;

function renderSubtitle(sample: WorkSample): ReactNode {
  if (sample.preview?.status === 'pending') return 'Getting the preview…';
  if (sample.preview && !sample.imageUrl) {
    return (
      <>
        {getSampleCredit(sample) ?? 'No preview'}.{' '}
        <AppText variant="detailBold" color="accent">
          Add your own cover
        </AppText>
      </>
    );
  }
  return getSampleCredit(sample) ?? (sample.caption ? getSampleType(sample).label : 'Add a caption');
}

/** One of the user's own samples. Pressing it opens its editor. */
export function SampleRow({ sample, trailing }: Props): ReactNode {
  const navigation = useNavigation();
  const colors = useColors();
  const placeholder =
    sample.preview?.status === 'pending' ? (
      <ActivityIndicator aria-hidden color={colors.accent} />
    ) : (
      <Icon name={getSampleType(sample).icon} size={24} color="accent" />
    );

  return (
    <Card role="article">
      <ListRow
        title={getSampleTitle(sample)}
        subtitle={renderSubtitle(sample)}
        numberOfLines={2}
        leading={
          <Thumbnail {...getThumbnailProps(sample)} size={ROW_THUMBNAIL_SIZE}>
            {!sample.thumbnailUrl && placeholder}
          </Thumbnail>
        }
        trailing={trailing}
        onPress={() => navigation.navigate('EditSample', { sampleId: sample.id })}
      />
    </Card>
  );
}
