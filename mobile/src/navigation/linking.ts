import type { LinkingOptions } from '@react-navigation/native';
import type { StackParams } from './types';

export const LINKING: LinkingOptions<StackParams> = {
  prefixes: ['crewfolk://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Search: '', Chats: 'chats' } },
      Profile: 'people/:userId',
      EditProfile: 'me/edit',
      Portfolio: 'me/work',
      AddInstagramPosts: 'me/instagram',
      EditSample: 'me/work/:sampleId',
      SampleViewer: 'people/:userId/work/:sampleId',
      Connections: 'connections',
      Notifications: 'notifications',
      Thread: 'chats/:threadId',
      Settings: 'settings',
      BlockedUsers: 'settings/blocked',
    },
  },
};
