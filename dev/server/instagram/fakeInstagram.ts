import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import { Agent } from 'node:https';
import { connect, type AddressInfo, type Socket } from 'node:net';
import { DISCIPLINES } from '@crewfolk/contract/disciplines';
import { renderArtwork } from '../demo/artwork';
import { pickByShortcode, SCENARIOS, type PostContent, type ScenarioName } from './scenarios';

export interface FakeInstagram {
  /** Sends every request to this fake, so that the real fetcher runs with its real URLs. */
  agent: Agent;
  /** Host and path of each request received. */
  requests: string[];
  /** Overrides the scenario for a shortcode. By default `loginWall_1` plays `loginWall`, and so on. */
  scenarios: Map<string, ScenarioName>;
  /** The author and caption to answer with, by shortcode. */
  posts: Map<string, PostContent>;
  stop(): void;
}

const OVERSIZED_IMAGE_BYTES = 3 * 1024 * 1024;

class LoopbackAgent extends Agent {
  constructor(private readonly port: number) {
    super();
  }

  override createConnection(): Socket {
    return connect(this.port, '127.0.0.1');
  }
}

async function sendImage(response: ServerResponse, shortcode: string, paddingBytes = 0): Promise<void> {
  const image = await renderArtwork(pickByShortcode(DISCIPLINES, shortcode), shortcode);
  response
    .writeHead(200, { 'Content-Type': 'image/jpeg' })
    .end(Buffer.concat([image, Buffer.alloc(paddingBytes)]));
}

export async function startFakeInstagram(): Promise<FakeInstagram> {
  const requests: string[] = [];
  const scenarios = new Map<string, ScenarioName>();
  const posts = new Map<string, PostContent>();

  function getScenarioName(shortcode: string): ScenarioName {
    const prefix = shortcode.split('_')[0] ?? '';
    return scenarios.get(shortcode) ?? (Object.hasOwn(SCENARIOS, prefix) ? (prefix as ScenarioName) : 'post');
  }

  const server = createServer((request, response) => {
    const { host, pathname } = new URL(`https://${request.headers.host}${request.url}`);
    requests.push(host + pathname);
    const [section, ...segments] = pathname.split('/').filter(Boolean);
    const shortcode = segments.at(-1) ?? '';

    if (section === 'p' || section === 'reel')
      SCENARIOS[getScenarioName(shortcode)]({ section, shortcode, response, content: posts.get(shortcode) });
    else if (section === 'share')
      response.writeHead(302, { location: `/reel/Shared${shortcode}/?igsh=tracker` }).end();
    else if (section === 'image') void sendImage(response, shortcode);
    else if (section === 'huge') void sendImage(response, shortcode, OVERSIZED_IMAGE_BYTES);
    else if (section === 'expired') response.writeHead(403).end('URL signature expired');
    else response.writeHead(404).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    agent: new LoopbackAgent((server.address() as AddressInfo).port),
    requests,
    scenarios,
    posts,
    stop: () => server.close().closeAllConnections(),
  };
}
