import type { ScreenDefinitions } from '@/navigation/types';
import { AddInstagramPostsScreen } from './AddInstagramPostsScreen';
import { EditSampleScreen } from './EditSampleScreen';
import { PortfolioScreen } from './PortfolioScreen';
import { TitlesAndCoversScreen } from './TitlesAndCoversScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Portfolio: undefined;
    AddInstagramPosts: undefined;
    EditSample: { sampleId: string };
    TitlesAndCovers: undefined;
  }
}

export const PORTFOLIO_SCREENS = {
  Portfolio: { path: 'me/work', component: PortfolioScreen },
  AddInstagramPosts: { path: 'me/instagram', component: AddInstagramPostsScreen },
  EditSample: { path: 'me/work/:sampleId', component: EditSampleScreen },
  TitlesAndCovers: { path: 'me/covers', component: TitlesAndCoversScreen },
} satisfies ScreenDefinitions;
