import type { ReactNode } from 'react';

export function MarketplaceScreen(): ReactNode {
  return null;
}
