import { navigationRef } from '@/navigation/actions';
import { StackActions } from '@react-navigation/native';

export function openGroupList(): void {
  navigationRef.dispatch(StackActions.popTo('Tabs', { screen: 'Groups' }));
}
