import { signIn } from '@crewfolk/backend/auth/signIn';
import { loadConfig } from '@crewfolk/backend/core/config';
import { createLogger } from '@crewfolk/backend/core/logger';
import { startServer } from '@crewfolk/backend/server';
import { afterAll, beforeAll } from 'vitest';
import { CodeInbox } from '../../dev/server/codeInbox';
import { startFakeInstagram } from '../../dev/server/instagram/fakeInstagram';
import { ApiClient, createUniqueName } from './apiClient';
import { createStorage } from './database';

/** The real server, in this process, on a database of its own. */
export class TestServer {
  inbox = new CodeInbox();
  logLines = [];

  async createResources() {
    this.storage = await createStorage();
    this.instagram = await startFakeInstagram();
    return this;
  }

  async destroy() {
    await this.running?.stop();
    this.instagram?.stop();
    await this.storage?.destroy();
  }

  async start({ env = {}, services = {}, modules } = {}) {
    const config = loadConfig({
      HOST: '127.0.0.1',
      PORT: '0',
      SECRET_KEY: 's'.repeat(32),
      INSTAGRAM_FETCHES_PER_MINUTE: '60000',
      ...this.storage.env,
      ...env,
    });
    const logger = createLogger('info', { write: (line) => this.recordLogLine(line) });
    const defaults = {
      logger,
      mailSender: this.inbox,
      smsSender: this.inbox,
      instagramAgent: this.instagram.agent,
    };
    this.running = await startServer(config, { ...defaults, ...services }, modules);
    this.context = this.running.context;
    this.url = `http://127.0.0.1:${this.running.port}`;
    this.anonymous = new ApiClient(this.url);
  }

  recordLogLine(line) {
    this.logLines.push(line);
    if (JSON.parse(line).msg === 'unhandled error') console.error(line);
  }

  /** Restarts on the same port, so existing clients keep working. */
  async restart({ env, services } = {}) {
    await this.running.stop();
    await this.start({ env: { PORT: String(this.running.port), ...env }, services });
  }

  async queryRows(sql, values) {
    return (await this.context.db.query(sql, values)).rows;
  }

  exhaustRateLimit(limit, key) {
    const limiter = this.context.getRateLimiter(limit);
    return limiter.penalty(key, limiter.points);
  }

  /** Starts a session without a code. A new address has not finished onboarding. */
  async createSession(email = `${createUniqueName()}@example.test`) {
    const { token } = await signIn(this.context.db, email);
    return Object.assign(new ApiClient(this.url, token), { email });
  }

  async createUser(profile) {
    return (await this.createSession()).createProfile(profile);
  }

  createUsers(count, profile) {
    return Promise.all(Array.from({ length: count }, () => this.createUser(profile)));
  }
}

/** Runs a server for the tests of the calling file or `describe` block. `prepareDatabase` runs before it starts. */
export function setUpServer({ prepareDatabase, ...options } = {}) {
  const server = new TestServer();
  beforeAll(async () => {
    await server.createResources();
    await prepareDatabase?.(server.storage.env.DATABASE_URL);
    await server.start(options);
  });
  afterAll(() => server.destroy());
  return server;
}
