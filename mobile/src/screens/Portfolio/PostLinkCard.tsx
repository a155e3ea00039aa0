import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { formatLink } from '@/lib/format';
import { PREVIEW_FAILURE_TEXTS } from '@/lib/samples';
import { openExternalUrl } from '@/navigation/externalLinks';
import { retryPreview } from '@/queries/samples';
import { runAction, showToast } from '@/store/toastStore';
import type { WorkSample } from '@crewfolk/contract/samples';
import type { ReactNode } from 'react';

async function requestPreview({ id }: WorkSample): Promise<void> {
  const { preview } = await retryPreview({ id });
  showToast(preview?.status === 'pending' ? 'Asked Instagram again' : PREVIEW_FAILURE_TEXTS.paused);
}

/** An Instagram sample's link and, if its preview is missing, the reason and a retry. */
export function PostLinkCard({ sample }: { sample: WorkSample }): ReactNode {
  const { url, imageUrl, preview } = sample;
  if (!preview) return null;
  const isPending = preview.status === 'pending';

  return (
    <Card>
      <AppText variant="detailBold" selectable>
        {formatLink(url)}
      </AppText>
      <Button
        variant="outline"
        icon="logo-instagram"
        label="Open on Instagram"
        onPress={() => openExternalUrl(url)}
      />
      {(preview.status !== 'ready' || !imageUrl) && (
        <>
          <AppText color="secondary">
            {isPending
              ? 'Getting the preview…'
              : `${PREVIEW_FAILURE_TEXTS[preview.failure ?? 'refused']} You can add your own cover.`}
          </AppText>
          <Button
            variant="tonal"
            icon="refresh"
            label="Try the preview again"
            isLoading={isPending}
            onPress={() => runAction(() => requestPreview(sample))}
          />
        </>
      )}
    </Card>
  );
}
