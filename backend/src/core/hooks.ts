import type { AppContext } from './context';
import type { Transaction } from './database';

export interface UserPair {
  userId: string;
  otherId: string;
}

export interface RequestParties {
  requesterId: string;
  addresseeId: string;
}

/** Domain events that let one area react to another, inside its transaction, without an import cycle. */
interface HookPayloads {
  /** A profile's fields or Instagram links changed. */
  profileChanged: { userId: string };
  /** `userId` blocked `otherId`. */
  userBlocked: UserPair;
  userUnblocked: UserPair;
  connectionAccepted: RequestParties & { threadId: string };
  /** A pending request was declined or withdrawn, or ended by a block or a deletion. */
  requestClosed: RequestParties;
  /** The user is already inactive. Each area applies its immediate effects. */
  deletionRequested: { userId: string };
}

export type Hooks = {
  [Name in keyof HookPayloads]?: (
    tx: Transaction,
    payload: HookPayloads[Name],
    context: AppContext,
  ) => Promise<unknown>;
};

export type RunHook = <Name extends keyof HookPayloads>(
  name: Name,
  tx: Transaction,
  payload: HookPayloads[Name],
) => Promise<void>;

/** Hooks run one after another, in the order of `hookSets`. */
export function createHookRunner(hookSets: Hooks[], getContext: () => AppContext): RunHook {
  return async (name, tx, payload) => {
    for (const hooks of hookSets) await hooks[name]?.(tx, payload, getContext());
  };
}
