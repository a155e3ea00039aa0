export function useGroupUpdates(): void {}
