import type { ScreenDefinitions } from '@/navigation/types';
import { ConfirmInstagramScreen } from './ConfirmInstagramScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    ConfirmInstagram: undefined;
  }
}

export const INSTAGRAM_SCREENS = {
  ConfirmInstagram: { path: 'me/instagram/confirm', component: ConfirmInstagramScreen },
} satisfies ScreenDefinitions;
