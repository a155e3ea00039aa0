import type { Transaction } from './database';

export interface UserPair {
  userId: string;
  otherId: string;
}

/** Domain events that let one area react to another, inside its transaction, without an import cycle. */
interface HookPayloads {
  /** A profile's fields or Instagram links changed. */
  profileChanged: { userId: string };
  /** `userId` blocked `otherId`. */
  userBlocked: UserPair;
}

export type Hooks = {
  [Name in keyof HookPayloads]?: (tx: Transaction, payload: HookPayloads[Name]) => Promise<unknown>;
};

export type RunHook = <Name extends keyof HookPayloads>(
  name: Name,
  tx: Transaction,
  payload: HookPayloads[Name],
) => Promise<void>;

/** Hooks run one after another, in the order of `hookSets`. */
export function createHookRunner(hookSets: Hooks[]): RunHook {
  return async (name, tx, payload) => {
    for (const hooks of hookSets) await hooks[name]?.(tx, payload);
  };
}
