import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** Starts the dev server as a child process on a free port, without demo data unless `env` asks for it. */
export async function startServerProcess(env) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/server/main.ts'], {
    env: {
      ...process.env,
      PORT: '0',
      DEV_SEED: '0',
      DEV_INSTAGRAM: '',
      CODES_PER_IP_PER_HOUR: '1000000',
      ...env,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.startsWith('Crewfolk dev server')) resolve(line.split(' ').at(-1));
      if (line.includes('unhandled error')) console.error(line);
    });
    void exit.then(([code]) => reject(new Error(`The dev server exited with code ${code}`)));
  });
  return {
    url,
    pid: child.pid,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
    },
  };
}
