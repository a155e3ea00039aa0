import { useToastStore } from '@/store/toastStore';
import { useFocusEffect } from '@react-navigation/native';

function moveToastsToTop(): () => void {
  const changeCount = (change: number): void =>
    useToastStore.setState(({ topRequestCount }) => ({ topRequestCount: topRequestCount + change }));
  changeCount(1);
  return () => changeCount(-1);
}

/** Shows toasts at the top while the calling screen is in view, because its newest content is at the bottom. */
export function useTopToasts(): void {
  useFocusEffect(moveToastsToTop);
}
