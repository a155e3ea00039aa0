import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useElapsedTime } from '@/hooks/useElapsedTime';
import { formatTimeAgo } from '@/lib/format';
import { useColors } from '@/theme/colors';
import type { Notification } from '@crewfolk/contract/notifications';
import type { ReactNode } from 'react';
import { NOTIFICATION_PRESENTERS } from './presenters';

interface Props {
  notification: Notification;
  isNew: boolean;
}

export function NotificationRow({ notification, isNew }: Props): ReactNode {
  const colors = useColors();
  const { actor, type, createdAt } = notification;
  const time = useElapsedTime(createdAt, formatTimeAgo);
  // A newer server can send a type that this version of the app lacks.
  if (!(type in NOTIFICATION_PRESENTERS)) return null;

  const { icon, getText, openTarget, renderActions } = NOTIFICATION_PRESENTERS[type];
  const title = (
    <AppText>
      {actor && <AppText variant="bodyBold">{actor.displayName} </AppText>}
      {getText(notification)}
    </AppText>
  );
  return (
    <Card role="article" style={isNew && { borderColor: colors.accent }}>
      <ListRow
        title={title}
        subtitle={time}
        subtitleColor={isNew ? 'accent' : 'secondary'}
        leading={<Avatar person={actor} icon={icon} />}
        trailing={
          isNew && (
            <AppText variant="label" color="accent">
              New
            </AppText>
          )
        }
        onPress={() => openTarget(notification)}
      />
      {renderActions?.(notification)}
    </Card>
  );
}
