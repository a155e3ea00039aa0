import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Search: undefined;
  Chats: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Profile: { userId: string };
  EditProfile: undefined;
  Portfolio: undefined;
  AddInstagramPosts: undefined;
  EditSample: { sampleId: string };
  SampleViewer: { userId: string; sampleId: string };
  Connections: undefined;
  Notifications: undefined;
  Thread: { threadId: string };
  Settings: undefined;
  BlockedUsers: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

// Types `useNavigation()` everywhere, in the way that React Navigation documents.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
