import { formatLink } from '@/lib/format';
import { openExternalUrl } from '@/navigation/externalLinks';
import type { ReactNode } from 'react';
import { IconText } from '../IconText';
import { Touchable } from '../Touchable';

export function OpenPostLink({
  url,
  label = 'Open on Instagram',
}: {
  url: string;
  label?: string;
}): ReactNode {
  return (
    <Touchable
      role="link"
      aria-label={`Open on Instagram: ${formatLink(url)}`}
      onPress={() => openExternalUrl(url)}
    >
      <IconText icon="open-outline" isBold>
        {label}
      </IconText>
    </Touchable>
  );
}
