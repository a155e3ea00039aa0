import type { ScreenDefinitions } from '@/navigation/types';
import { EditProfileScreen } from './EditProfileScreen';
import { ProfileLinkScreen } from './ProfileLinkScreen';
import { ProfileScreen } from './ProfileScreen';
import { ShareProfileScreen } from './ShareProfileScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    /** `searchQuery` explains a connection request that is sent from the profile. */
    Profile: { userId: string; searchQuery?: string };
    EditProfile: undefined;
    ShareProfile: { userId: string };
    ProfileLink: { handle: string };
  }
}

export const PROFILE_SCREENS = {
  Profile: { path: 'people/:userId', component: ProfileScreen },
  EditProfile: { path: 'me/edit', component: EditProfileScreen },
  ShareProfile: { path: 'people/:userId/share', component: ShareProfileScreen },
  ProfileLink: { path: 'handles/:handle', component: ProfileLinkScreen },
} satisfies ScreenDefinitions;
