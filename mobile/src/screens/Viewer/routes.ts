import type { ScreenDefinitions } from '@/navigation/types';
import { SampleViewerScreen } from './SampleViewerScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    /** `listId` names the list of cards to step through; `searchQuery` explains a connection request. */
    SampleViewer: { userId: string; sampleId?: string; listId?: string; searchQuery?: string };
  }
}

export const VIEWER_SCREENS = {
  SampleViewer: {
    path: 'people/:userId/work/:sampleId?',
    component: SampleViewerScreen,
    options: { animation: 'fade' },
  },
} satisfies ScreenDefinitions;
