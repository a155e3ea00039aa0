import { profileRoutes } from '@crewfolk/contract/profiles';
import { sampleRoutes } from '@crewfolk/contract/samples';

export const getPostUrl = (shortcode) => `https://www.instagram.com/p/${shortcode}/`;

export async function pasteText(user, text) {
  return (await user.call(sampleRoutes.addInstagramPosts, { text })).results;
}

export function pastePosts(user, shortcodes) {
  return pasteText(user, shortcodes.map(getPostUrl).join('\n'));
}

export async function listOwnSamples(user) {
  return (await user.call(profileRoutes.getProfile, { id: user.id })).samples;
}

export function createShortcodes(prefix, count) {
  return Array.from({ length: count }, (_, index) => `${prefix}_${index}`);
}
