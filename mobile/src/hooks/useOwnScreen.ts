import type { StackParams } from '@/navigation/types';
import { StackActions, useNavigation, useRoute } from '@react-navigation/native';

interface OwnScreen {
  closeScreen: () => void;
  replaceScreen: <Name extends keyof StackParams>(name: Name, params: StackParams[Name]) => void;
}

/** Unlike `goBack` and `replace`, these act on the calling screen even if another one covers it by then. */
export function useOwnScreen(): OwnScreen {
  const navigation = useNavigation();
  const route = useRoute();

  function dispatchAction(action: ReturnType<typeof StackActions.pop | typeof StackActions.replace>): void {
    const state = navigation.getState();
    if (state?.routes.some(({ key }) => key === route.key))
      navigation.dispatch({ ...action, source: route.key, target: state.key });
  }

  return {
    closeScreen: () => dispatchAction(StackActions.pop()),
    replaceScreen: (name, params) => dispatchAction(StackActions.replace(name, params)),
  };
}
