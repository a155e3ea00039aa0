import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/{api,unit}/**/*.test.ts'],
    // Each worker's server holds about 13 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    // Each file has its own server and database, so workers can keep their loaded modules.
    isolate: false,
    // The server's converter process inherits this, and loads its TypeScript source with it.
    execArgv: ['--import', 'tsx'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000, interval: 25 }, requireAssertions: true },
    coverage: { include: ['backend/src/**/*.ts', 'contract/src/**/*.ts'], reporter: ['text'] },
  },
});
