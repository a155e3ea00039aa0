import { HASHTAG_CHARACTER, normalizeHashtag } from '@crewfolk/contract/hashtags';
import { findLinks, findMentions, type Link } from '@crewfolk/contract/instagram/links';
import type { TextRange } from '@crewfolk/contract/search';

export interface Located<Value> extends TextRange {
  value: Value;
}

export interface References {
  /** Instagram links only. */
  links: Link[];
  /** The @handles beside those links. */
  mentions: string[];
  hashtags: Located<string>[];
  handles: Located<string>[];
  /** The query with those parts blanked out, so offsets stay valid. */
  prose: string;
}

const HASHTAG_PATTERN = new RegExp(`#${HASHTAG_CHARACTER}+`, 'gu');
const HANDLE_PATTERN = /(?<![\w.])@[\w.]*\w/g;

/** Separates links, #hashtags and @handles from the prose of a normalized query. */
export function extractReferences(text: string): References {
  const foundLinks = findLinks(text);
  const links = foundLinks.filter((link) => link.type !== 'not_instagram');
  // Text around a pasted Instagram link is a caption or a greeting, so only its @mentions count.
  if (links.length > 0) return { links, mentions: findMentions(text), hashtags: [], handles: [], prose: '' };

  // Without a scheme, a foreign "link" may be prose such as "dop.editor/colourist".
  const foreignLinks = foundLinks.filter(({ source }) => source.includes('://'));
  let prose = foreignLinks.reduce(
    (rest, { source }) => rest.replace(source, ' '.repeat(source.length)),
    text,
  );

  const extractMatches = (pattern: RegExp, parse: (match: string) => string): Located<string>[] => {
    const matches = [...prose.matchAll(pattern)];
    prose = prose.replace(pattern, (match) => ' '.repeat(match.length));
    return matches.map(({ 0: match, index }) => ({
      value: parse(match),
      start: index,
      end: index + match.length,
    }));
  };
  // Anything longer cannot exist, and must stay under PostgreSQL's limit for a term.
  const hashtags = extractMatches(HASHTAG_PATTERN, (match) =>
    Array.from(normalizeHashtag(match)).slice(0, 100).join(''),
  );
  const handles = extractMatches(HANDLE_PATTERN, (match) => match.slice(1, 100).toLowerCase());

  return { links, mentions: [], hashtags, handles, prose };
}
