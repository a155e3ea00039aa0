import type { GetActor } from './accounts';

export async function seedEvents(_getActor: GetActor): Promise<void> {}
