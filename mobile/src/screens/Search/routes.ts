import type { ScreenDefinitions } from '@/navigation/types';
import { LookupScreen } from './LookupScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    /** `q` is a post's link or an @handle. */
    Lookup: { q: string };
  }
}

export const SEARCH_SCREENS = {
  Lookup: { path: 'lookup/:q', component: LookupScreen },
} satisfies ScreenDefinitions;
