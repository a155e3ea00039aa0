import type { GetActor } from './accounts';

export async function seedMarketplace(_getActor: GetActor): Promise<void> {}
