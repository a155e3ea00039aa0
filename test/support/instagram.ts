import { instagramRoutes } from '@crewfolk/contract/instagram';
import { profileRoutes } from '@crewfolk/contract/profiles';
import { vi } from 'vitest';
import { createUniqueName } from './apiClient';
import { getPostUrl } from './samples';

/** Makes the stand-in answer with a post, and returns its URL. */
export function publishPost(server, author, caption) {
  const shortcode = createUniqueName('Post');
  server.instagram.posts.set(shortcode, { author, caption });
  return getPostUrl(shortcode);
}

/** Waits for the check, and returns its failure message, or `null` if the handle is confirmed. */
export async function submitProof(user, text) {
  await user.call(instagramRoutes.submitProof, { text });
  const getChallenge = async () => (await user.call(instagramRoutes.getConfirmation)).challenge;
  await vi.waitUntil(async () => !(await getChallenge())?.isChecking, { timeout: 30_000 });
  return (await user.call(profileRoutes.getMe)).isInstagramConfirmed
    ? null
    : (await getChallenge()).failureMessage;
}

export async function confirmHandle(server, user, instagramHandle) {
  const { line } = await user.call(instagramRoutes.startConfirmation, { instagramHandle });
  return submitProof(user, publishPost(server, instagramHandle, `New work\n\n${line}`));
}
