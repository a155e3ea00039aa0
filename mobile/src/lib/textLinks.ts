import { locateMentions } from '@crewfolk/contract/mentions';
import type { TextRange } from '@crewfolk/contract/search';
import { find } from 'linkifyjs';

export type TextLink = TextRange & ({ url: string } | { handle: string });

// "final.mov" and "ok.so" are valid hosts too, so a bare host needs a common ending.
const EVIDENT_ADDRESS = /\/|^www\.|\.(?:com|org|net|io|co\.\w\w)$/i;
const TIME_OF_DAY = /^[\d.]+(?:[ap]m)?$/;

/** Finds the web addresses and @handles in `text`, in order and without overlaps. */
export function locateTextLinks(text: string): TextLink[] {
  const addresses = find(text, { defaultProtocol: 'https' });
  const urls = addresses
    .filter(({ href, value }) => /^https?:\/\//i.test(href) && EVIDENT_ADDRESS.test(value))
    .map(({ start, end, href }) => ({ start, end, url: href }));
  const mentions = locateMentions(text).filter(
    (mention) =>
      !TIME_OF_DAY.test(mention.handle) &&
      addresses.every(({ start, end }) => mention.end <= start || mention.start >= end),
  );
  return [...urls, ...mentions].sort((first, second) => first.start - second.start);
}

/** Returns the handle in an address that ends in `/@handle`. */
export function parseProfileLink(url: string): string | null {
  return /\/(?:@|%40)([\w.]+)\/?(?:[?#]|$)/.exec(url)?.[1] ?? null;
}
