import type { ScreenDefinitions } from '@/navigation/types';
import { ShortlistRequestsScreen } from './ShortlistRequestsScreen';
import { ShortlistScreen } from './ShortlistScreen';
import { ShortlistsScreen } from './ShortlistsScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Shortlists: undefined;
    Shortlist: { shortlistId: string };
    ShortlistRequests: { shortlistId: string };
  }
}

export const SHORTLIST_SCREENS = {
  Shortlists: { path: 'shortlists', component: ShortlistsScreen },
  Shortlist: { path: 'shortlists/:shortlistId', component: ShortlistScreen },
  ShortlistRequests: { path: 'shortlists/:shortlistId/ask', component: ShortlistRequestsScreen },
} satisfies ScreenDefinitions;
