import { ConfigError } from './config';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Runs a server as this process: reports a failed start, and drains it on SIGTERM or SIGINT. */
export async function runServerProcess(start: () => Promise<{ stop(): Promise<void> }>): Promise<void> {
  try {
    const server = await start();
    let shutdown: Promise<never> | undefined;
    const stopServer = (): void => {
      setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
      shutdown ??= server.stop().then(() => process.exit(0));
    };
    process.on('SIGTERM', stopServer).on('SIGINT', stopServer);
  } catch (error) {
    console.error(error instanceof ConfigError ? error.message : error);
    process.exit(1);
  }
}
