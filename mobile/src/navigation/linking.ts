import { CHAT_PATHS } from '@/screens/Chat/routes';
import { EVENT_PATHS } from '@/screens/Events/routes';
import { GROUP_PATHS } from '@/screens/Groups/routes';
import { MARKETPLACE_PATHS } from '@/screens/Marketplace/routes';
import { SETTINGS_PATHS } from '@/screens/Settings/routes';
import type { LinkingOptions } from '@react-navigation/native';
import type { StackParams } from './types';

export const LINKING: LinkingOptions<StackParams> = {
  prefixes: ['crewfolk://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Search: '', Chats: 'chats', Groups: 'groups', Market: 'market', Events: 'events' } },
      Profile: 'people/:userId',
      EditProfile: 'me/edit',
      Portfolio: 'me/work',
      AddInstagramPosts: 'me/instagram',
      EditSample: 'me/work/:sampleId',
      SampleViewer: 'people/:userId/work/:sampleId',
      Connections: 'connections',
      Notifications: 'notifications',
      ...CHAT_PATHS,
      ...EVENT_PATHS,
      ...GROUP_PATHS,
      ...MARKETPLACE_PATHS,
      ...SETTINGS_PATHS,
    },
  },
};
