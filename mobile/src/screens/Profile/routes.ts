import type { ScreenDefinitions } from '@/navigation/types';
import { EditProfileScreen } from './EditProfileScreen';
import { ProfileScreen } from './ProfileScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    /** `searchQuery` explains a connection request that is sent from the profile. */
    Profile: { userId: string; searchQuery?: string };
    EditProfile: undefined;
  }
}

export const PROFILE_SCREENS = {
  Profile: { path: 'people/:userId', component: ProfileScreen },
  EditProfile: { path: 'me/edit', component: EditProfileScreen },
} satisfies ScreenDefinitions;
