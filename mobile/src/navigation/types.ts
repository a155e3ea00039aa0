import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationOptions, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export type TabParams = {
  Search: undefined;
  Chats: undefined;
  Groups: undefined;
  Market: undefined;
  Events: undefined;
};

/** The parameters of each screen. Every area adds its own in its `routes` file. */
export interface ScreenParams {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
}

// React Navigation needs a type with an implicit index signature, which an interface lacks.
export type StackParams = Pick<ScreenParams, keyof ScreenParams>;

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export interface ScreenDefinition<Props> {
  /** The deep link. */
  path: string;
  component: ComponentType<Props>;
  options?: NativeStackNavigationOptions;
}

export type ScreenDefinitions = {
  [Name in Exclude<keyof StackParams, 'Tabs'>]?: ScreenDefinition<ScreenProps<Name>>;
};

// Types `useNavigation()` everywhere, in the way that React Navigation documents.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
