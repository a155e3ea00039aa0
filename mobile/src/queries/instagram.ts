import { cacheResponse } from '@/api/queryClient';
import { Resource } from '@/api/resource';
import { instagramRoutes, type HandleChallenge } from '@crewfolk/contract/instagram';

const posts = new Resource();

export const useLinkedPost = posts.defineQuery(instagramRoutes.getPost, {
  refetchesOnFocus: false,
  isIncomplete: ({ status }) => status === 'pending',
});

const confirmation = new Resource({ changesOn: ['profile:changed'] });

export const useHandleChallenge = confirmation.defineQuery(instagramRoutes.getConfirmation, {
  isIncomplete: ({ challenge }) => challenge?.isChecking === true,
});

function cacheChallenge(challenge: HandleChallenge): void {
  cacheResponse(instagramRoutes.getConfirmation, {}, { challenge });
}

export const startConfirmation = confirmation.defineMutation(instagramRoutes.startConfirmation, {
  onSuccess: cacheChallenge,
});
export const submitProof = confirmation.defineMutation(instagramRoutes.submitProof, {
  onSuccess: cacheChallenge,
});
