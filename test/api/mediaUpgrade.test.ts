import { randomUUID } from 'node:crypto';
import { mkdir, utimes, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { buildClientConfig } from '@crewfolk/backend/core/database';
import { createLogger } from '@crewfolk/backend/core/logger';
import { migrateDatabase } from '@crewfolk/backend/migrate';
import pg from 'pg';
import sharp from 'sharp';
import { beforeAll, expect, test, vi } from 'vitest';
import { createImage, hasLocation, readFixture } from '../support/fixtures';
import { downloadBytes, listStoredFiles } from '../support/media';
import { setUpServer } from '../support/testServer';

const RELEASE_1_1_MIGRATION_COUNT = 15;
const [PICTURE_ID, CORRUPT_ID, MISSING_ID, MEMO_ID, ORPHAN_ID, RECENT_ORPHAN_ID] = Array.from(
  { length: 6 },
  () => randomUUID(),
);
const PICTURE = await sharp(await createImage({ width: 600, height: 600 })).toBuffer();
const THUMBNAIL = await sharp(PICTURE).resize(480).webp().toBuffer();

async function writeStoredFile(name, content, modifiedAt = new Date(0)) {
  const path = join(server.storage.env.MEDIA_DIR, name.slice(0, 2), name);
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, content);
  await utimes(path, modifiedAt, modifiedAt);
}

async function prepareDatabase(databaseUrl) {
  await migrateDatabase(databaseUrl, createLogger('silent'), RELEASE_1_1_MIGRATION_COUNT);
  const db = new pg.Pool(buildClientConfig(databaseUrl));
  await db.query(
    `WITH account AS (INSERT INTO accounts (address) VALUES ('asha@example.test') RETURNING id),
     owner AS (
       INSERT INTO users (auth_id, handle, display_name, dob, disciplines)
       SELECT id, 'asha', 'Asha', '2000-01-01', '{artist}' FROM account RETURNING id
     )
     INSERT INTO media (id, owner_id, name, mime, size_bytes, has_thumbnail)
     SELECT file.id, owner.id, 'file', mime, 1, mime = 'image/jpeg'
     FROM owner, unnest($1::uuid[], $2::text[]) AS file(id, mime)`,
    [
      [PICTURE_ID, CORRUPT_ID, MISSING_ID, MEMO_ID],
      ['image/jpeg', 'image/jpeg', 'image/jpeg', 'audio/x-m4a'],
    ],
  );
  await db.end();
  await writeStoredFile(PICTURE_ID, PICTURE);
  await writeStoredFile(`${PICTURE_ID}.thumbnail`, THUMBNAIL);
  await writeStoredFile(CORRUPT_ID, 'corrupt');
  await writeStoredFile(`${CORRUPT_ID}.thumbnail`, THUMBNAIL);
  await writeStoredFile(MEMO_ID, readFixture('memo-with-location.m4a'));
  await writeStoredFile(ORPHAN_ID, PICTURE);
  await writeStoredFile(RECENT_ORPHAN_ID, PICTURE, new Date());
}

const server = setUpServer({ prepareDatabase });
const downloadMedia = (path) => downloadBytes(server.anonymous, `/media/${path}`);

beforeAll(async () => {
  const jobsQuery = `SELECT FROM graphile_worker.jobs WHERE task_identifier IN ('upgrade_media', 'delete_orphaned_files')`;
  await vi.waitUntil(async () => (await server.queryRows(jobsQuery)).length === 0, { timeout: 60_000 });
});

test('a stored picture gets the new sizes', async () => {
  expect((await sharp(await downloadMedia(`${PICTURE_ID}/avatar`)).metadata()).width).toBe(128);
});

test('a stored picture gets its dimensions and a ThumbHash', async () => {
  const rows = await server.queryRows('SELECT width, thumb_hash FROM media WHERE id = $1', [PICTURE_ID]);
  expect(rows).toEqual([{ width: 600, thumb_hash: expect.any(String) }]);
});

test('a stored picture is itself unchanged', async () => {
  expect(await downloadMedia(PICTURE_ID)).toEqual(PICTURE);
});

test('a picture without the new sizes is served at its thumbnail size', async () => {
  expect(await downloadMedia(`${CORRUPT_ID}/avatar`)).toEqual(THUMBNAIL);
});

test('a stored voice memo loses its location', async () => {
  const memo = await downloadMedia(MEMO_ID);
  expect([memo.includes('mp4a'), hasLocation(memo)]).toEqual([true, false]);
});

test('an old file without a row is deleted', async () => {
  expect(await listStoredFiles(server)).not.toContain(ORPHAN_ID);
});

test('a recent file without a row is kept', async () => {
  expect(await listStoredFiles(server)).toContain(RECENT_ORPHAN_ID);
});
