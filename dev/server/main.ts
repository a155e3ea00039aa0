import { resolve } from 'node:path';
import { signIn } from '@crewfolk/backend/auth/signIn';
import { loadConfig } from '@crewfolk/backend/core/config';
import { createNotFoundError } from '@crewfolk/backend/core/errors';
import { createLogger } from '@crewfolk/backend/core/logger';
import type { Module } from '@crewfolk/backend/core/module';
import { runServerProcess } from '@crewfolk/backend/core/process';
import { implementRoute } from '@crewfolk/backend/core/routes';
import { createPublicInternetAgent } from '@crewfolk/backend/instagram/httpClient';
import { MODULES } from '@crewfolk/backend/modules';
import { startServer } from '@crewfolk/backend/server';
import { devRoutes, type DevStatus } from '../devRoutes';
import { CodeInbox } from './codeInbox';
import { ensureDatabase, getDevDatabaseUrl } from './database';
import { DEMO_ACCOUNTS } from './demo/accounts';
import { seedDemoData } from './demo/seed';
import { startFakeInstagram, type FakeInstagram } from './instagram/fakeInstagram';

function createDevModule(
  inbox: CodeInbox,
  { posts }: FakeInstagram,
  status: Omit<DevStatus, 'latestCode'>,
): Module {
  return {
    routes: [
      implementRoute(devRoutes.signIn, ({ db }, { email }) => signIn(db, email)),
      implementRoute(
        devRoutes.setInstagramPost,
        (_context, { code, ...content }) => void posts.set(code, content),
      ),
      implementRoute(devRoutes.getStatus, () => ({ ...status, latestCode: inbox.findLatest() })),
      implementRoute(devRoutes.getCode, (_context, { to }) => {
        const sentCode = inbox.findLatest(to);
        if (!sentCode) throw createNotFoundError('code');
        return { code: sentCode.code };
      }),
    ],
  };
}

await runServerProcess(async () => {
  const config = loadConfig({
    HOST: '127.0.0.1',
    SECRET_KEY: 'development-only-secret-development-only',
    MEDIA_DIR: resolve(import.meta.dirname, '../../.data/media'),
    LOG_LEVEL: 'warn',
    CORS_ORIGINS: 'http://localhost:8081,http://127.0.0.1:8081',
    SMS_COUNTRIES: 'IN,US,GB',
    ...(process.env.DEV_INSTAGRAM !== 'live' && { INSTAGRAM_FETCHES_PER_MINUTE: '6000' }),
    ...process.env,
    DATABASE_URL: getDevDatabaseUrl(),
  });
  await ensureDatabase(config.databaseUrl);

  const shouldSeed = process.env.DEV_SEED !== '0';
  const instagram = process.env.DEV_INSTAGRAM === 'live' ? 'live' : 'stand-in';
  const inbox = new CodeInbox(({ to, code }) => console.log(`Sign-in code for ${to}: ${code}`));
  const fakeInstagram = await startFakeInstagram();
  const services = {
    logger: createLogger(config.logLevel),
    mailSender: inbox,
    smsSender: inbox,
    instagramAgent: instagram === 'live' ? createPublicInternetAgent() : fakeInstagram.agent,
  };

  if (shouldSeed) {
    // Seeding uses a server of its own, so that no client sees half of the data.
    const seedServer = await startServer({ ...config, host: '127.0.0.1', port: 0 }, services);
    await seedDemoData(seedServer.context);
    await seedServer.stop();
  }

  const devModule = createDevModule(inbox, fakeInstagram, {
    accounts: shouldSeed ? DEMO_ACCOUNTS : [],
    instagram: config.isInstagramFetchEnabled ? instagram : 'off',
  });
  const server = await startServer(config, services, [...MODULES, devModule]);
  console.log(`Crewfolk dev server: http://${config.host}:${server.port}`);
  return server;
});
