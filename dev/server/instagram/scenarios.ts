import type { ServerResponse } from 'node:http';

export interface PostContent {
  author: string;
  caption: string;
}

export interface PostRequest {
  /** By default it is invented from the shortcode. */
  content?: PostContent;
  shortcode: string;
  section: 'p' | 'reel';
  response: ServerResponse;
}

type Tags = Record<string, string>;

const ORIGIN = 'https://www.instagram.com';
const IMAGE_ORIGIN = 'https://scontent-bom1-1.cdninstagram.com';
const PAGE_PADDING = '<div></div>'.repeat(50_000);
const CAPTIONS = [
  'Golden hour on the terrace',
  'Monsoon campaign, day 2',
  'Behind the scenes & bloopers',
  'Rooftop cypher, one take',
  'नया काम, पहली झलक',
];
const AUTHORS = ['ochre.sample', 'lantern.sample'];

export function pickByShortcode<Item>(items: readonly Item[], shortcode: string): Item {
  const checksum = Buffer.from(shortcode).reduce((sum, byte) => sum + byte, 0);
  return items[checksum % items.length] as Item;
}

function buildHead(tags: Tags): string {
  const elements = Object.entries(tags).map(([name, value]) => {
    const content = value.replace(/[&"<>@]|[^\n -~]/gu, (character) => `&#${character.codePointAt(0)};`);
    return `<meta ${name.startsWith('og:') ? 'property' : 'name'}="${name}" content="${content}" />`;
  });
  return `<!DOCTYPE html><html><head><title>Instagram</title>${elements.join('')}</head><body>`;
}

function buildPostTags({ shortcode, section, content }: PostRequest): Tags {
  const author = content?.author ?? pickByShortcode(AUTHORS, shortcode);
  const caption =
    content?.caption ?? `${pickByShortcode(CAPTIONS, shortcode)}\n\nWith the best crew. #madewithfriends`;
  return {
    'og:type': 'article',
    'og:title': `Sample Studio on Instagram: "${caption}"`,
    'og:description': `12K likes, 34 comments - ${author} on May 3, 2026: "${caption}". `,
    'twitter:title': `Sample Studio (@${author}) • Instagram ${section === 'reel' ? 'reel' : 'photo'}`,
    'og:url': `${ORIGIN}/${author}/${section}/${shortcode}/`,
    'og:image': `${IMAGE_ORIGIN}/image/${shortcode}?oh=signature&oe=expiry`,
  };
}

function startPage(response: ServerResponse): ServerResponse {
  return response.writeHead(200, { 'Content-Type': 'text/html; charset=utf-8' });
}

const sendPage =
  (tags: Tags) =>
  ({ response }: PostRequest) =>
    startPage(response).end(buildHead(tags) + PAGE_PADDING);
const sendPost = (overrides: Tags) => (request: PostRequest) =>
  sendPage({ ...buildPostTags(request), ...overrides })(request);
const sendStatus =
  (status: number) =>
  ({ response }: PostRequest) =>
    response.writeHead(status).end();
const sendRedirect =
  (location: string) =>
  ({ response }: PostRequest) =>
    response.writeHead(302, { location }).end();

/** Every way in which a post's page is known to answer. */
export const SCENARIOS = {
  post: sendPost({}),
  actuallyReel: (request: PostRequest) => sendPost({})({ ...request, section: 'reel' }),
  otherPost: (request: PostRequest) => sendPost({})({ ...request, shortcode: 'SomethingElse' }),
  hugeImage: sendPost({ 'og:image': `${IMAGE_ORIGIN}/huge` }),
  expiredImage: sendPost({ 'og:image': `${IMAGE_ORIGIN}/expired` }),
  foreignImage: sendPost({ 'og:image': 'https://images.example.test/image/foreign' }),
  loginWall: (request: PostRequest) =>
    sendRedirect(`/accounts/login/?next=%2Fp%2F${request.shortcode}%2F`)(request),
  challenge: sendRedirect('/challenge/'),
  homeRedirect: sendRedirect('/'),
  foreignRedirect: sendRedirect('https://elsewhere.example.test/p/foreign/'),
  redirectLoop: (request: PostRequest) => sendRedirect(`/p/${request.shortcode}/`)(request),
  loginPage: (request: PostRequest) =>
    sendPage({
      'og:title': 'Instagram',
      'og:url': `${ORIGIN}/p/${request.shortcode}/`,
      'og:image': 'https://static.cdninstagram.com/image/logo',
    })(request),
  emptyShell: sendPage({}),
  private: sendPage({
    'og:type': 'profile',
    'og:title': 'Private Person (@private.sample) • Instagram photos and videos',
    'og:url': `${ORIGIN}/private.sample/`,
    'og:image': `${IMAGE_ORIGIN}/image/avatar`,
  }),
  privateRedirect: sendRedirect('/private.sample/'),
  notFound: sendStatus(404),
  gone: sendStatus(410),
  forbidden: sendStatus(403),
  throttled: sendStatus(429),
  stalled: ({ response }: PostRequest) => startPage(response).write('<!DOCTYPE html><html><head>'),
  endless: ({ response }: PostRequest) => {
    const writeMore = (): boolean => response.write(PAGE_PADDING);
    startPage(response).on('drain', writeMore);
    writeMore();
  },
} satisfies Record<string, (request: PostRequest) => unknown>;

export type ScenarioName = keyof typeof SCENARIOS;
