import type { Readable } from 'node:stream';
import { getHandleSyntaxError } from '@crewfolk/contract/instagram/handleSyntax';
import { MAX_CAPTION_LENGTH } from '@crewfolk/contract/samples';
import { collapseWhitespace, truncateText } from '@crewfolk/contract/text';
import { Parser } from 'htmlparser2';

const TAG_NAMES = ['og:type', 'og:url', 'og:title', 'og:description', 'og:image', 'twitter:title'] as const;
const MAX_PAGE_BYTES = 1024 * 1024;

export type PageTags = Partial<Record<(typeof TAG_NAMES)[number], string>>;

/** Reads the page's meta tags, and closes the stream once they are in or at `MAX_PAGE_BYTES`. */
export async function readPageTags(body: Readable): Promise<PageTags> {
  const tags: PageTags = {};
  let isHeadClosed = false;
  const parser = new Parser({
    onopentag(element, attributes) {
      const name = TAG_NAMES.find((tagName) => tagName === (attributes.property ?? attributes.name));
      if (element === 'meta' && name) tags[name] ??= attributes.content;
    },
    onclosetag(element) {
      isHeadClosed ||= element === 'head';
    },
  });
  const hasAllTags = (): boolean =>
    TAG_NAMES.every((name) => name in tags) || (isHeadClosed && 'og:url' in tags);

  let byteCount = 0;
  for await (const chunk of body.setEncoding('utf8') as AsyncIterable<string>) {
    parser.write(chunk);
    byteCount += Buffer.byteLength(chunk);
    if (hasAllTags() || byteCount >= MAX_PAGE_BYTES) break;
  }
  return tags;
}

export function parseFullCaption(tags: PageTags): string {
  return (
    / on Instagram: ["“](.*?)["”]?\s*$/s.exec(tags['og:title'] ?? '')?.[1] ??
    /: ["“](.*?)(?:["”]\.?)?\s*$/s.exec(tags['og:description'] ?? '')?.[1] ??
    ''
  );
}

/** Returns the first line of the post's caption, which is how creators title their work. */
export function parseCaption(tags: PageTags): string | null {
  const firstLine = parseFullCaption(tags)
    .split('\n')
    .map((line) => collapseWhitespace(line.replace(/\p{Cc}/gu, ' ')))
    .find(Boolean);
  return firstLine ? truncateText(firstLine, MAX_CAPTION_LENGTH) : null;
}

export function parseAuthorHandle(tags: PageTags): string | null {
  // Both patterns are anchored, because a display name or caption can contain another handle.
  const handle = (
    /@([\w.]+)\)? • Instagram[a-z ]*$/.exec(tags['twitter:title'] ?? '')?.[1] ??
    /^(?:[^"]*? - )?([\w.]+) on [A-Z][a-z]+ \d/.exec(tags['og:description'] ?? '')?.[1]
  )?.toLowerCase();
  return handle && !getHandleSyntaxError(handle) ? handle : null;
}
