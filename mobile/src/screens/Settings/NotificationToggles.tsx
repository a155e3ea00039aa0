import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { QueryView } from '@/components/QueryView';
import { SectionHeader } from '@/components/SectionHeader';
import { ToggleRow } from '@/components/ToggleRow';
import { useWrite } from '@/hooks/useWrite';
import { setNotificationToggle, useNotificationSettings } from '@/queries/notifications';
import {
  NOTIFICATION_CATEGORIES,
  type NotificationCategory,
  type NotificationToggle,
} from '@crewfolk/contract/notifications';
import type { ReactNode } from 'react';

const CATEGORY_LABELS: Record<NotificationCategory, string> = {
  messages: 'Messages',
  connections: 'Connection requests',
  follows: 'New followers',
  invites: 'Group invitations',
  tasks: 'Tasks assigned to you',
  enquiries: 'Enquiries and hires',
  bookings: 'Event bookings',
};

function CategoryToggle({ category, enabled }: NotificationToggle): ReactNode {
  const { startWrite, pendingInput } = useWrite(setNotificationToggle);
  // The switch moves at once, and moves back if the save fails.
  return (
    <ToggleRow
      title={CATEGORY_LABELS[category]}
      value={pendingInput?.enabled ?? enabled}
      onValueChange={(value) => startWrite({ category, enabled: value })}
    />
  );
}

export function NotificationToggles(): ReactNode {
  return (
    <Card>
      <SectionHeader title="Notifications" />
      <QueryView query={useNotificationSettings({})}>
        {({ mutedCategories }) =>
          NOTIFICATION_CATEGORIES.map((category) => (
            <CategoryToggle
              key={category}
              category={category}
              enabled={!mutedCategories.includes(category)}
            />
          ))
        }
      </QueryView>
      <AppText variant="detail" color="secondary">
        What you turn off is still listed in Notifications, without an alert. Support replies and changes to
        events you booked always alert you.
      </AppText>
    </Card>
  );
}
