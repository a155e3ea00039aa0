import type { GetActor } from './accounts';

export async function seedGroups(_getActor: GetActor): Promise<void> {}
