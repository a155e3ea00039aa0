import type { ScreenDefinitions } from '@/navigation/types';
import { ThreadScreen } from './ThreadScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Thread: { threadId: string };
  }
}

export const CHAT_SCREENS = {
  Thread: { path: 'chats/:threadId', component: ThreadScreen },
} satisfies ScreenDefinitions;
