import { RelationshipButtons } from '@/components/people/RelationshipButtons';
import { formatSearchLabel } from '@/lib/format';
import type { NotificationPresenter } from '@/lib/notificationPresenter';
import { navigationRef, openProfile, openThread } from '@/navigation/actions';
import type { Notification, NotificationType } from '@crewfolk/contract/notifications';
import type { ReactNode } from 'react';
import { EVENT_PRESENTERS } from '../Events/notificationPresenters';
import { GROUP_PRESENTERS } from '../Groups/notificationPresenters';
import { INSTAGRAM_PRESENTERS } from '../Instagram/notificationPresenters';
import { MARKETPLACE_PRESENTERS } from '../Marketplace/notificationPresenters';

const renderRelationshipButtons = ({ actor }: Notification): ReactNode =>
  actor && <RelationshipButtons person={actor} />;

export const NOTIFICATION_PRESENTERS: Record<NotificationType, NotificationPresenter> = {
  follow: {
    getText: () => 'started following you.',
    openTarget: ({ refId }) => openProfile(refId),
  },
  connection_request: {
    getText: ({ subject }) =>
      subject ? `asked to connect. Found you ${formatSearchLabel(subject)}.` : 'asked to connect.',
    openTarget: ({ refId, actor }) =>
      actor?.relationship.connection === 'received'
        ? navigationRef.navigate('Connections', { tab: 'received' })
        : openProfile(refId),
    renderActions: renderRelationshipButtons,
  },
  connection_accepted: {
    getText: () => 'accepted your request.',
    openTarget: ({ refId }) => openProfile(refId),
    renderActions: renderRelationshipButtons,
  },
  message: {
    getText: ({ subject }) => (subject ? `wrote in ${subject}.` : 'sent you a message.'),
    openTarget: ({ refId }) => openThread(refId),
  },
  support_reply: {
    icon: 'help-buoy-outline',
    getText: () => 'Crewfolk support replied to you.',
    openTarget: ({ refId }) => openThread(refId),
  },
  ...GROUP_PRESENTERS,
  ...INSTAGRAM_PRESENTERS,
  ...MARKETPLACE_PRESENTERS,
  ...EVENT_PRESENTERS,
};
