export function useMarketplaceUpdates(): void {}
