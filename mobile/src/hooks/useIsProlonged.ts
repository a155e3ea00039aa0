import { useDebouncedValue } from './useDebouncedValue';

/** Whether `isActive` has been true for `delayMs`. Showing a shorter state would make the screen flicker. */
export function useIsProlonged(isActive: boolean, delayMs: number): boolean {
  return useDebouncedValue(isActive, isActive ? delayMs : 0) && isActive;
}
