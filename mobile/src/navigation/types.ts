import type { ChatParams } from '@/screens/Chat/routes';
import type { EventParams } from '@/screens/Events/routes';
import type { GroupParams } from '@/screens/Groups/routes';
import type { MarketplaceParams } from '@/screens/Marketplace/routes';
import type { SettingsParams } from '@/screens/Settings/routes';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Search: undefined;
  Chats: undefined;
  Groups: undefined;
  Market: undefined;
  Events: undefined;
};

type DiscoveryParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** `searchQuery` explains a connection request that is sent from the profile. */
  Profile: { userId: string; searchQuery?: string };
  EditProfile: undefined;
  Portfolio: undefined;
  AddInstagramPosts: undefined;
  EditSample: { sampleId: string };
  SampleViewer: { userId: string; sampleId: string };
  Connections: undefined;
  Notifications: undefined;
};

export type StackParams = DiscoveryParams &
  ChatParams &
  EventParams &
  GroupParams &
  MarketplaceParams &
  SettingsParams;

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

// Types `useNavigation()` everywhere, in the way that React Navigation documents.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
