import type { ScreenDefinitions } from '@/navigation/types';
import { NotificationsScreen } from './NotificationsScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Notifications: undefined;
  }
}

export const NOTIFICATION_SCREENS = {
  Notifications: { path: 'notifications', component: NotificationsScreen },
} satisfies ScreenDefinitions;
