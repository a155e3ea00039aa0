export function useEventUpdates(): void {}
