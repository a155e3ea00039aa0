import { resolveServerUrl } from '@/services/serverUrls';
import { getServices } from '@/services/services';
import { runAction } from '@/store/toastStore';
import type { PersonSummary } from '@crewfolk/contract/people';

export function buildProfileLink({ handle }: Pick<PersonSummary, 'handle'>): string {
  return resolveServerUrl(`/@${handle}`);
}

/** Opens the phone's share sheet with an invitation that holds the user's own link. */
export function shareInvitation(user: PersonSummary): void {
  runAction(() =>
    getServices().shareText(`I'd like to work with you. Join me on Crewfolk: ${buildProfileLink(user)}`),
  );
}
