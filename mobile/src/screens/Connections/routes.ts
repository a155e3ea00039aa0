import type { ScreenDefinitions } from '@/navigation/types';
import { ConnectionsScreen } from './ConnectionsScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Connections: { tab?: string } | undefined;
  }
}

export const CONNECTION_SCREENS = {
  Connections: { path: 'connections', component: ConnectionsScreen },
} satisfies ScreenDefinitions;
