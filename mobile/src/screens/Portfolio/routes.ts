import type { ScreenDefinitions } from '@/navigation/types';
import { AddInstagramPostsScreen } from './AddInstagramPostsScreen';
import { EditSampleScreen } from './EditSampleScreen';
import { PortfolioScreen } from './PortfolioScreen';
import { SampleViewerScreen } from './SampleViewerScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Portfolio: undefined;
    AddInstagramPosts: undefined;
    EditSample: { sampleId: string };
    SampleViewer: { userId: string; sampleId: string };
  }
}

export const PORTFOLIO_SCREENS = {
  Portfolio: { path: 'me/work', component: PortfolioScreen },
  AddInstagramPosts: { path: 'me/instagram', component: AddInstagramPostsScreen },
  EditSample: { path: 'me/work/:sampleId', component: EditSampleScreen },
  SampleViewer: {
    path: 'people/:userId/work/:sampleId',
    component: SampleViewerScreen,
    options: { animation: 'fade' },
  },
} satisfies ScreenDefinitions;
