import { Stack } from '@/navigation/stack';
import { ThreadScreen } from './ThreadScreen';

export type ChatParams = {
  Thread: { threadId: string };
};

export const CHAT_PATHS: Record<keyof ChatParams, string> = {
  Thread: 'chats/:threadId',
};

export const chatScreens = (
  <>
    <Stack.Screen name="Thread" component={ThreadScreen} />
  </>
);
