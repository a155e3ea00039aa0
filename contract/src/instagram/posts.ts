import { collapseWhitespace, truncateText } from '../text';
import { findLinks, type FoundLink, type PostLink, type ShareLink, type UnsupportedLink } from './links';

export type SampleLink = PostLink | ShareLink;

type LinkError = UnsupportedLink['type'] | 'profile' | 'no_link';

export interface RejectedLink {
  refused: LinkError | 'sample_limit';
  /** What was pasted, as a heading. */
  title: string;
  /** What to do instead. */
  hint: string;
  /** `title` and `hint` as one text. */
  message: string;
  /** An excerpt of the rejected input. */
  source: string;
  /** Set for a profile link, so that the app can offer to save it as the user's handle. */
  handle?: string;
}

// A link copied from a private account is the shortcode plus a suffix of this length.
const PRIVATE_SUFFIX_LENGTH = 28;
const MIN_SHORTCODE_LENGTH = 5;
const MAX_SOURCE_LENGTH = 100;
const PASTE_POST_HINT = 'Paste a post or reel link instead.';
const COPY_LINK_HINT = 'On Instagram, open the post, tap Share, then Copy link.';
const ERROR_TEXTS: Record<RejectedLink['refused'], { title: string; hint: string }> = {
  story: { title: 'That link is a story or highlight', hint: PASTE_POST_HINT },
  audio: { title: 'That link is an audio page', hint: PASTE_POST_HINT },
  hashtag: { title: 'That link is a hashtag page', hint: PASTE_POST_HINT },
  profile: { title: 'That link is a profile', hint: PASTE_POST_HINT },
  not_a_post: { title: "That isn't a complete post link", hint: COPY_LINK_HINT },
  not_instagram: { title: "That link isn't from Instagram", hint: PASTE_POST_HINT },
  no_link: { title: 'There is no link in that text', hint: COPY_LINK_HINT },
  sample_limit: { title: 'Your portfolio is full', hint: 'Remove a sample to add this post.' },
};

export function rejectLink(refused: RejectedLink['refused'], source: string): RejectedLink {
  const { title, hint } = ERROR_TEXTS[refused];
  const excerpt = truncateText(collapseWhitespace(source), MAX_SOURCE_LENGTH);
  return { refused, title, hint, message: `${title}. ${hint}`, source: excerpt };
}

/** Identifies a post across link forms. Shortcodes never contain `:`, so the two key types cannot collide. */
export function getPostKey(link: SampleLink): string {
  if (link.type === 'share') return `share:${link.token}`;
  const hasPrivateSuffix = link.shortcode.length >= MIN_SHORTCODE_LENGTH + PRIVATE_SUFFIX_LENGTH;
  return hasPrivateSuffix ? link.shortcode.slice(0, -PRIVATE_SUFFIX_LENGTH) : link.shortcode;
}

function checkLink(link: FoundLink): SampleLink | RejectedLink {
  if (link.type === 'post' || link.type === 'share') return link;
  const rejection = rejectLink(link.type, link.source);
  return link.type === 'profile' ? { ...rejection, handle: link.handle } : rejection;
}

/** Returns one entry per distinct link in `text`, in order. The result is never empty. */
export function parsePastedPosts(text: string): (SampleLink | RejectedLink)[] {
  const entries = new Map<string, SampleLink | RejectedLink>();
  for (const entry of findLinks(text).map(checkLink)) {
    const key = 'refused' in entry ? `${entry.refused}:${entry.handle ?? entry.source}` : getPostKey(entry);
    if (!entries.has(key)) entries.set(key, entry);
  }
  return entries.size > 0 ? [...entries.values()] : [rejectLink('no_link', text)];
}

/** Returns the distinct post and share links in `text`, in order. */
export function findPostLinks(text: string): SampleLink[] {
  return parsePastedPosts(text).flatMap((entry) => ('refused' in entry ? [] : entry));
}
