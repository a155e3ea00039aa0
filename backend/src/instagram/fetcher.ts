import { parseLink, type PostKind, type PostLink } from '@crewfolk/contract/instagram/links';
import { getPostKey, type SampleLink } from '@crewfolk/contract/instagram/posts';
import { fileTypeFromBuffer } from 'file-type';
import { requestAllowedUrl, type RequestOptions } from './httpClient';
import { parseAuthorHandle, parseCaption, parseFullCaption, readPageTags, type PageTags } from './pageTags';

export interface FetchedPost {
  type: 'post';
  kind: PostKind;
  caption: string | null;
  /** It is never stored. */
  fullCaption: string;
  /** From the page's own tags, never from an address. */
  authorHandle: string | null;
  imageUrl: string | null;
}

export type PageResult =
  | FetchedPost
  /** A share link led to this post. */
  | { type: 'resolved'; link: PostLink }
  /** The post is deleted or private. */
  | { type: 'gone' }
  | { type: 'login_wall' | 'empty_shell' | 'throttled' | 'failed' };

const MAX_IMAGE_BYTES = 2 * 1024 * 1024;
const LOGIN_WALL_PATH = /^\/(?:accounts\/login|challenge|$)/;

function classifyStatus(status: number): PageResult {
  if (status === 404 || status === 410) return { type: 'gone' };
  if (status === 429) return { type: 'throttled' };
  return { type: status === 401 || status === 403 ? 'login_wall' : 'failed' };
}

/** Failures often have status 200, so only an `og:url` that names the requested post counts as success. */
function classifyPage(link: SampleLink, tags: PageTags): PageResult {
  if (tags['og:type'] === 'profile') return { type: 'gone' };
  if (tags['og:title']?.trim() === 'Instagram') return { type: 'login_wall' };

  if (!tags['og:url']) return { type: 'empty_shell' };
  const pageLink = parseLink(tags['og:url']);
  if (pageLink.type !== 'post') return { type: 'failed' };
  if (link.type === 'share') return { type: 'resolved', link: pageLink };
  if (getPostKey(pageLink) !== getPostKey(link)) return { type: 'failed' };
  return {
    type: 'post',
    kind: pageLink.kind,
    caption: parseCaption(tags),
    fullCaption: parseFullCaption(tags),
    authorHandle: parseAuthorHandle(tags),
    imageUrl: tags['og:image'] ?? null,
  };
}

/** Returns the result that a redirect to `location` settles, or `null` if it has to be followed. */
function classifyRedirect(link: SampleLink, location: URL): PageResult | null {
  const target = parseLink(location.href);
  if (link.type === 'share' && target.type === 'post') return { type: 'resolved', link: target };
  if (LOGIN_WALL_PATH.test(location.pathname)) return { type: 'login_wall' };
  // A private post redirects to its owner.
  if (target.type === 'profile') return { type: 'gone' };
  // Only the pasted post is fetched, never a profile or any other page.
  return target.type === 'post' || target.type === 'share' ? null : { type: 'failed' };
}

/** Rejects on a network error or when `options.signal` aborts. */
export async function fetchPage(link: SampleLink, options: RequestOptions): Promise<PageResult> {
  const result = await requestAllowedUrl(
    new URL(link.url),
    options,
    (location) => !classifyRedirect(link, location),
  );
  switch (result.type) {
    case 'body':
      return classifyPage(link, await readPageTags(result.body));
    case 'status':
      return classifyStatus(result.status);
    case 'redirect':
      return classifyRedirect(link, result.location) ?? { type: 'failed' };
    case 'redirect_loop':
      return { type: 'login_wall' };
    case 'forbidden_host':
      return { type: 'failed' };
  }
}

export async function fetchImage(imageUrl: string, options: RequestOptions): Promise<Buffer> {
  const result = await requestAllowedUrl(new URL(imageUrl), options);
  if (result.type !== 'body') throw new Error(`Image request failed: ${JSON.stringify(result)}`);

  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of result.body as AsyncIterable<Buffer>) {
    byteCount += chunk.length;
    if (byteCount > MAX_IMAGE_BYTES) throw new Error(`Image exceeds ${MAX_IMAGE_BYTES} bytes`);
    chunks.push(chunk);
  }
  const image = Buffer.concat(chunks);
  // sharp would also render an SVG, which file-type does not recognize.
  if (!(await fileTypeFromBuffer(image))?.mime.startsWith('image/'))
    throw new Error('Response is not a raster image');
  return image;
}
