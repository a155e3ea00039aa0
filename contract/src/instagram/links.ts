import { normalizeTypedText } from '../text';
import { getHandleSyntaxError } from './handleSyntax';

export type PostKind = 'post' | 'reel';

export interface PostLink {
  type: 'post';
  kind: PostKind;
  /** Case-sensitive; the post's identity. */
  shortcode: string;
  /** The handle before `/p/` or `/reel/`, when the link has one. */
  pathHandle: string | null;
  /** Rebuilt without the query string, whose tracker can identify who shared the link. */
  url: string;
}

/** Holds an opaque token that only a redirect from Instagram resolves to a shortcode. */
export interface ShareLink {
  type: 'share';
  kind: PostKind;
  token: string;
  url: string;
}

export interface ProfileLink {
  type: 'profile';
  handle: string;
}

export interface UnsupportedLink {
  type: 'story' | 'audio' | 'hashtag' | 'not_a_post' | 'not_instagram';
  /** The author of a story, or the recipient of an ig.me link. */
  pathHandle?: string | null;
}

export type Link = PostLink | ShareLink | ProfileLink | UnsupportedLink;

/** `source` is the link as it appears in the normalized text. */
export type FoundLink = Link & { source: string };

const INSTAGRAM_ORIGIN = 'https://www.instagram.com';

const CONTENT_HOST = /^(?:www\.|m\.)?(?:instagram\.com|instagr\.am)\.?$/;
const OTHER_INSTAGRAM_HOST = /(?:^|\.)(?:instagram\.com|ig\.me)$/;
/** The outbound redirects of Instagram, Facebook, Messenger, Threads, Google and YouTube, as host and path. */
const REDIRECT_ADDRESS =
  /^(?:lm?\.(?:instagram|facebook|messenger|threads)\.(?:com|net)\/.*|(?:\w+\.)?(?:facebook\.com\/l\.php|google(?:\.\w{2,3}){1,2}\/url|youtube\.com\/redirect))$/;
const STORY_SECTIONS = ['story', 'stories', 'highlight', 'highlights', 's'];
const FULL_SHORTCODE_LENGTH = 11;
const MAX_WRAPPER_DEPTH = 3;
const NOT_A_POST: UnsupportedLink = { type: 'not_a_post' };
const POST_KINDS = new Map<string | undefined, PostKind>([
  ['p', 'post'],
  ['reel', 'reel'],
  ['reels', 'reel'],
  ['tv', 'reel'],
]);

const LINK_START = [
  String.raw`(?:https?|instagram):\/\/`,
  // Without a scheme, a host needs a path, or a handle such as "studio.art" would be a link.
  String.raw`(?:[a-z\d][a-z\d-]{0,62}\.){1,5}[a-z]{2,24}(?::\d+)?\/`,
  String.raw`(?<![\w.@-])(?:www\.|m\.)?(?:instagram\.com|instagr\.am)(?![\w-]|\.\w)`,
].join('|');
// Whitespace, quotes, brackets, list separators and non-Latin text end a link.
const LINK_PATTERN = new RegExp(String.raw`(?:${LINK_START})[\wÀ-ɏ\-.~:/?#@!$&+=%\\]*`, 'gi');
// Pasting twice leaves no separator. An unencoded destination belongs to its wrapper.
const ADJACENT_LINK_START =
  /(?<![?&](?:u|q|url|next)=)(?=https?:\/\/|(?<!\/\/)www\.instagram\.com\/|(?<!\/\/)(?<=[/=])instagram\.com\/)/i;
// Embed code holds an SVG namespace and a script address, which are not links that the user chose.
const EMBED_BOILERPLATE = /www\.w3\.org\/|instagram\.com\/(?:\w+\/)?embeds?\.js/;

export function buildProfileUrl(handle: string): string {
  return `${INSTAGRAM_ORIGIN}/${handle}/`;
}

/** Reads a shortcode or share token, ignoring sentence punctuation after it. */
function parseIdentifier(segment = ''): string | null {
  const [, identifier, suffix] = /^([\w-]{1,48})((?:[.!:&]|%20|%0A).*)?$/.exec(segment) ?? [];
  if (!identifier) return null;
  const isTruncated = suffix?.startsWith('...') && identifier.length < FULL_SHORTCODE_LENGTH;
  return isTruncated ? null : identifier;
}

function parsePathHandle(segment = ''): string | null {
  const handle = segment.replace(/^(?:@|%40)/, '').toLowerCase();
  return getHandleSyntaxError(handle) ? null : handle;
}

function parseProfilePath(segment: string | undefined): Link {
  const handle = parsePathHandle(segment);
  return handle ? { type: 'profile', handle } : NOT_A_POST;
}

/** `segments` are those after `/p/`, `/reel/`, `/reels/` or `/tv/`. */
function parsePostPath(kind: PostKind, segments: string[], pathHandle: string | null): Link {
  const subsection = kind === 'reel' ? segments[0]?.toLowerCase() : undefined;
  if (subsection === 'audio') return { type: 'audio' };
  const shortcode = parseIdentifier(subsection === 'videos' ? segments[1] : segments[0]);
  if (!shortcode) return NOT_A_POST;
  const url = `${INSTAGRAM_ORIGIN}/${kind === 'post' ? 'p' : 'reel'}/${shortcode}/`;
  return { type: 'post', kind, shortcode, pathHandle, url };
}

/** `segments` are those after `/share/`. */
function parseSharePath(segments: string[]): Link {
  const section = segments[0]?.toLowerCase() ?? '';
  if (STORY_SECTIONS.includes(section)) return { type: 'story' };
  const kind = POST_KINDS.get(section);
  if (!kind && segments.length > 1) return NOT_A_POST;
  const token = parseIdentifier(kind ? segments[1] : segments[0]);
  if (!token) return NOT_A_POST;
  const prefix = kind ? { post: 'p/', reel: 'reel/' }[kind] : '';
  return { type: 'share', kind: kind ?? 'post', token, url: `${INSTAGRAM_ORIGIN}/share/${prefix}${token}/` };
}

function parseContentUrl(url: URL): Link {
  const [firstSegment, ...segments] = url.pathname.split('/').filter(Boolean);
  const section = firstSegment?.toLowerCase();
  const subsection = segments[0]?.toLowerCase();

  const kind = POST_KINDS.get(section);
  if (kind) return parsePostPath(kind, segments, null);
  if (section === 'share') return parseSharePath(segments);
  if (section === 's' || (section === 'stories' && subsection === 'highlights')) return { type: 'story' };
  if (section === 'stories') return { type: 'story', pathHandle: parsePathHandle(subsection) };
  if (section === '_u') return parseProfilePath(segments[0]);
  if (section === 'explore' && (subsection === 'tags' || url.searchParams.get('q')?.startsWith('#'))) {
    return { type: 'hashtag' };
  }

  const handle = parsePathHandle(firstSegment);
  const kindAfterHandle = POST_KINDS.get(subsection);
  const isReelsTab = subsection === 'reels' && segments.length === 1;
  if (handle && kindAfterHandle && !isReelsTab)
    return parsePostPath(kindAfterHandle, segments.slice(1), handle);
  return parseProfilePath(firstSegment);
}

/** Returns the destination inside an outbound redirect or the address of Instagram's login page. */
function getWrappedAddress(url: URL): string | null {
  const { hostname, pathname, searchParams } = url;
  if (REDIRECT_ADDRESS.test(hostname + pathname))
    return searchParams.get('u') || searchParams.get('url') || searchParams.get('q');
  const isLoginPage = CONTENT_HOST.test(url.hostname) && /^\/accounts\/login\b/i.test(url.pathname);
  const destination = isLoginPage ? url.searchParams.get('next') : null;
  return destination?.startsWith('/') ? INSTAGRAM_ORIGIN + destination : destination;
}

/** Classifies one address, with or without a scheme. */
export function parseLink(address: string, wrapperDepth = 0): Link {
  const absoluteAddress = /^[a-z]+:\/\//i.test(address) ? address : `https://${address}`;
  if (!URL.canParse(absoluteAddress)) return { type: 'not_instagram' };
  const url = new URL(absoluteAddress);

  if (url.protocol === 'instagram:') return parseProfilePath(url.searchParams.get('username') ?? '');
  if (url.port || url.username || url.password) return { type: 'not_instagram' };

  const wrappedAddress = getWrappedAddress(url);
  if (wrappedAddress && wrapperDepth < MAX_WRAPPER_DEPTH) return parseLink(wrappedAddress, wrapperDepth + 1);
  if (CONTENT_HOST.test(url.hostname)) return parseContentUrl(url);
  if (url.hostname === 'ig.me' && url.pathname.startsWith('/m/')) {
    return { ...NOT_A_POST, pathHandle: parsePathHandle(url.pathname.split('/')[2]) };
  }
  return OTHER_INSTAGRAM_HOST.test(url.hostname) ? NOT_A_POST : { type: 'not_instagram' };
}

/** Undoes what chat apps, HTML, lists and double pastes do to the links in a text. */
function removeMarkup(text: string): string {
  return normalizeTypedText(text)
    .replaceAll('&amp;', '&')
    .replace(/\\([_/.-])/g, '$1') // Markdown and JSON escapes
    .replace(/(^|\s)(__?)((?:http|www\.|instagram\.com\/)\S{1,300})\2(?=[\s.,!?]|$)/gi, '$1$3') // _emphasis_
    .replace(/(^|\s)\d{1,3}\.(?=(?:www\.|m\.)?instagr)/gi, '$1') // list numbers
    .replace(/https?:\/\/(?=https?:\/\/)/gi, '');
}

/** Returns the distinct handles that `text` mentions as `@name`. */
export function findMentions(text: string): string[] {
  const mentions = removeMarkup(text)
    .toLowerCase()
    .match(/(?<=(?:^|[\s(:])@)[\w.]*\w(?=[.,!?)]*(?:\s|$))/g);
  return [...new Set(mentions)].filter((handle) => !getHandleSyntaxError(handle));
}

/** Finds and classifies every link in pasted text, in order. */
export function findLinks(text: string): FoundLink[] {
  const matches = removeMarkup(text).match(LINK_PATTERN) ?? [];
  return matches
    .filter((match) => !EMBED_BOILERPLATE.test(match))
    .flatMap((match) => {
      const addresses = match.split(ADJACENT_LINK_START);
      // An Instagram address inside another site's path or query string is part of that site's link.
      return parseLink(addresses[0] ?? match).type === 'not_instagram' ? [match] : addresses;
    })
    .map((source) => {
      // An ellipsis stays, because it can mark a truncated link.
      const address = source.endsWith('...') ? source : source.replace(/[.!?:~]{1,10}$/, '');
      return { ...parseLink(address), source };
    });
}
