import { writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { convertDiskFullError } from '@crewfolk/backend/media/capacity';
import { runConversion } from '@crewfolk/backend/media/conversion/queue';
import { storeMedia } from '@crewfolk/backend/media/records';
import { getIncomingDirectory } from '@crewfolk/backend/media/storage';
import { sampleRoutes } from '@crewfolk/contract/samples';
import { describe, expect, test } from 'vitest';
import { createPdf } from '../support/chat';
import { readFixture } from '../support/fixtures';
import { listStoredFiles } from '../support/media';
import { setUpServer } from '../support/testServer';

const server = setUpServer({ env: { STORAGE_QUOTA_MB: '1' } });
const PDF = createPdf(600_000);

describe('the storage quota', () => {
  async function createUserNearQuota() {
    const user = await server.createUser();
    const sample = await user.call(sampleRoutes.addUpload, { url: (await user.uploadFile(PDF)).url });
    return { user, sample };
  }

  test('a file that does not fit is refused with the quota and what to remove', async () => {
    const { user } = await createUserNearQuota();
    await expect(user.uploadFile(PDF)).rejects.toMatchObject({
      status: 413,
      code: 'storage_quota',
      message: expect.stringMatching(/your 1 MB of storage\. Remove/),
    });
  });

  test('a refused file leaves nothing on disk', async () => {
    const { user } = await createUserNearQuota();
    const files = await listStoredFiles(server);
    await expect(user.uploadFile(PDF)).rejects.toThrow();
    expect(await listStoredFiles(server)).toEqual(files);
  });

  test('removing a sample frees its space', async () => {
    const { user, sample } = await createUserNearQuota();
    await user.call(sampleRoutes.remove, { id: sample.id });
    expect((await user.uploadFile(PDF)).sizeBytes).toBe(PDF.length);
  });

  test('concurrent uploads cannot exceed it', async () => {
    const user = await server.createUser();
    const results = await Promise.allSettled(Array.from({ length: 6 }, () => user.uploadFile(PDF)));
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });
});

describe('conversions', () => {
  const task = { mode: 'media', source: readFixture('fast-start.mp4'), mime: 'video/mp4' };

  test("a user's first file is converted before another user's backlog", async () => {
    const targetPath = `${server.storage.env.MEDIA_DIR}/converted`;
    const order = [];
    await Promise.all(
      ['a', 'a', 'a', 'b'].map((userId) =>
        runConversion({ ...task, targetPath }, userId).then(() => order.push(userId)),
      ),
    );
    expect(order).toEqual(['a', 'b', 'a', 'a']);
  });

  test('a file without a row is only in the incoming directory, which a job cleans', async () => {
    let directory;
    await storeMedia(server.context, { ownerId: null, name: 'file' }, async (targetPath) => {
      directory = dirname(targetPath);
      await writeFile(targetPath, PDF);
      return { mime: 'application/pdf' };
    });
    expect(directory).toBe(getIncomingDirectory(server.context.config));
  });

  test.runIf(process.platform === 'linux')('a full disk is reported as 507', async () => {
    const error = await runConversion({ ...task, targetPath: '/dev/full' }, null).catch((reason) => reason);
    expect(convertDiskFullError(server.context, error)).toMatchObject({ status: 507, code: 'storage_full' });
  });
});

test('an upload gets 507 when free disk space is below the floor', async () => {
  await server.restart({ env: { MIN_FREE_DISK_MB: String(2 ** 40) } });
  const user = await server.createUser();
  await expect(user.uploadFile(createPdf())).rejects.toMatchObject({ status: 507, code: 'storage_full' });
});
