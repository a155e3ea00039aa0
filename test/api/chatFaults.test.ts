import { createLogger } from '@crewfolk/backend/core/logger';
import { migrateDatabase } from '@crewfolk/backend/migrate';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { runFaults } from '../../bench/chat/faultRun';
import { createStorage } from '../support/database';

// Three server processes start in turn.
const TIMEOUT_MS = 180_000;

test(
  'two servers deliver every message once and in order through faults',
  { timeout: TIMEOUT_MS },
  async () => {
    const storage = await createStorage();
    const url = storage.env.DATABASE_URL;
    const db = new pg.Pool({ connectionString: url });
    onTestFinished(() => db.end().then(storage.destroy));
    await migrateDatabase(url, createLogger('warn'));

    expect(await runFaults({ db, url }, { pairCount: 3, messagesPerPhase: 20 })).toEqual({
      sentCount: 480,
      deliveredCount: 480,
      repeatedCount: 0,
      outOfOrderCount: 0,
      healthyServerCount: 2,
    });
  },
);
