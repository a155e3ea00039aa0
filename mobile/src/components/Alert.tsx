import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ComponentProps, ReactNode } from 'react';
import { AppText } from './AppText';
import { Card } from './Card';

/** Text that screen readers announce when it appears or changes. */
export function AlertText(textProps: ComponentProps<typeof AppText> & { children: string }): ReactNode {
  useAnnouncement(textProps.children);
  return <AppText role="alert" {...textProps} />;
}

/** A card for which screen readers announce `message`. */
export function AlertCard({ message, children }: { message: string; children: ReactNode }): ReactNode {
  useAnnouncement(message);
  return <Card role="alert">{children}</Card>;
}
