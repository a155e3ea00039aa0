// `npm run dev`: starts the dev server and Expo. With `--lan`, both also accept a phone on the same network.
import { resolve } from 'node:path';
import { concurrently } from 'concurrently';
import { ensureDatabase, getDevDatabaseUrl } from './server/database';

const isLan = process.argv.includes('--lan');
const { PORT = '4000', APP_PORT = '8081', DISPLAY, WAYLAND_DISPLAY } = process.env;
const hasDisplay = process.platform !== 'linux' || Boolean(DISPLAY ?? WAYLAND_DISPLAY);

// Checked first, so that a missing database is one message and is not buried in Expo's output.
await ensureDatabase(getDevDatabaseUrl()).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
console.log(`Starting Crewfolk on http://localhost:${APP_PORT}. The first page load takes a minute or two.`);

const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'node --import tsx dev/server/main.ts',
      cwd: resolve(import.meta.dirname, '..'),
      env: {
        PORT,
        HOST: isLan ? '0.0.0.0' : '127.0.0.1',
        CORS_ORIGINS: `http://localhost:${APP_PORT},http://127.0.0.1:${APP_PORT}`,
      },
    },
    {
      name: 'app',
      command: `expo start --web --port ${APP_PORT} ${isLan ? '--lan' : '--localhost'}`,
      cwd: import.meta.dirname,
      env: {
        EXPO_PUBLIC_API_PORT: PORT,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...(hasDisplay ? {} : { EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' }),
      },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
);
await result.catch(() => (process.exitCode = 1));
