import { HASHTAG_CHARACTER, normalizeHashtag } from '@crewfolk/contract/hashtags';
import { findLinks, type Link } from '@crewfolk/contract/instagram/links';
import { locateMentions } from '@crewfolk/contract/mentions';
import type { TextRange } from '@crewfolk/contract/search';
import type { Located } from './tokens';

export interface References {
  /** Instagram links only. */
  links: Link[];
  hashtags: Located<string>[];
  handles: Located<string>[];
  /** The query with those parts blanked out, so offsets stay valid. */
  prose: string;
}

// "#1" is a number.
const HASHTAG_PATTERN = new RegExp(`#(?!\\d{1,2}(?!${HASHTAG_CHARACTER}))${HASHTAG_CHARACTER}+`, 'gu');
// A handle typed without "@" is recognizable by its dots, underscores or digits.
const BARE_HANDLE_PATTERN = /^(?=.*(?:[\d_]|\.\w))[\w.]{1,30}$/;
// A member's link, which ends in /@handle, counts as that handle.
const PROFILE_LINK_HANDLE = /(?<=\/)@[\w.]+/;
const MAX_HANDLE_COUNT = 60;
// Anything longer cannot exist, and must stay under PostgreSQL's limit for a term.
const MAX_REFERENCE_LENGTH = 100;

/** Replaces `ranges` with spaces, so other offsets stay valid. */
export function blankRanges(text: string, ranges: TextRange[]): string {
  return ranges.reduce(
    (rest, { start, end }) => rest.slice(0, start) + ' '.repeat(end - start) + rest.slice(end),
    text,
  );
}

export function findHashtags(text: string): Located<string>[] {
  return Array.from(text.matchAll(HASHTAG_PATTERN), ({ 0: match, index }) => ({
    value: Array.from(normalizeHashtag(match)).slice(0, MAX_REFERENCE_LENGTH).join(''),
    start: index,
    end: index + match.length,
  }));
}

function findHandles(text: string): Located<string>[] {
  return locateMentions(text)
    .slice(0, MAX_HANDLE_COUNT)
    .map(({ handle, start, end }) => ({ value: handle.slice(0, MAX_REFERENCE_LENGTH), start, end }));
}

export function findBareHandle(text: string): string | null {
  return BARE_HANDLE_PATTERN.test(text) ? text.toLowerCase() : null;
}

/** Separates links, #hashtags and @handles from the prose of a normalized query. */
export function extractReferences(text: string): References {
  const foundLinks = findLinks(text);
  const links = foundLinks.filter((link) => link.type !== 'not_instagram');
  // Without a scheme, a foreign "link" may be prose such as "dop.editor/colourist".
  const unlinkedText = foundLinks
    .filter((link) => link.type !== 'not_instagram' || /:\/\/|\/@/.test(link.source))
    .flatMap(({ type, source }) => (type === 'not_instagram' ? source.split(PROFILE_LINK_HANDLE) : [source]))
    .reduce((rest, part) => rest.replace(part, ' '.repeat(part.length)), text);

  const handles = findHandles(unlinkedText);
  // Text around a pasted Instagram link is a caption or a greeting, so only its @handles count.
  if (links.length > 0) return { links, hashtags: [], handles, prose: '' };
  const hashtags = findHashtags(unlinkedText);
  return { links, hashtags, handles, prose: blankRanges(unlinkedText, [...hashtags, ...handles]) };
}
