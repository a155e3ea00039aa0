import type { Agent, AgentOptions } from 'node:https';
import { addAbortSignal, type Readable } from 'node:stream';
import axios from 'axios';
import { RequestFilteringHttpsAgent } from 'request-filtering-agent';

export interface RequestOptions {
  agent: Agent;
  signal: AbortSignal;
}

export type HttpResult =
  | { type: 'body'; body: Readable }
  | { type: 'status'; status: number }
  /** A redirect that `shouldFollow` declined. */
  | { type: 'redirect'; location: URL }
  | { type: 'redirect_loop' }
  | { type: 'forbidden_host' };

const MAX_REDIRECTS = 3;
const ALLOWED_HOST = /^(?:www\.instagram\.com|scontent[\w.-]*\.cdninstagram\.com|[\w.-]+\.fbcdn\.net)$/;
const REQUEST_HEADERS = {
  'User-Agent': 'CrewfolkLinkPreview/1.0',
  Accept: 'text/html,image/*',
  'Accept-Language': 'en',
};

/** Rejects private and loopback addresses on connect, after DNS resolution. */
export function createPublicInternetAgent(options?: AgentOptions): Agent {
  return new RequestFilteringHttpsAgent(options);
}

function isAllowedUrl(url: URL): boolean {
  return (
    url.protocol === 'https:' &&
    !url.port &&
    !url.username &&
    !url.password &&
    ALLOWED_HOST.test(url.hostname)
  );
}

/** Sends a GET and follows redirects itself, so that every hop is checked against the allow list. */
export async function requestAllowedUrl(
  startUrl: URL,
  { agent, signal }: RequestOptions,
  shouldFollow: (location: URL) => boolean = () => true,
): Promise<HttpResult> {
  let url = startUrl;
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECTS; redirectCount += 1) {
    if (!isAllowedUrl(url)) return { type: 'forbidden_host' };
    const { status, headers, data } = await axios.get<Readable>(url.href, {
      headers: REQUEST_HEADERS,
      httpsAgent: agent,
      // A proxy would resolve the host itself and bypass the agent's address check.
      proxy: false,
      maxRedirects: 0,
      responseType: 'stream',
      validateStatus: null,
      signal,
    });
    if (status === 200) return { type: 'body', body: addAbortSignal(signal, data) };

    data.destroy();
    const location: unknown = headers.location;
    if (status < 300 || status >= 400 || typeof location !== 'string') return { type: 'status', status };
    url = new URL(location, url);
    if (isAllowedUrl(url) && !shouldFollow(url)) return { type: 'redirect', location: url };
  }
  return { type: 'redirect_loop' };
}
