import { mkdir, statfs } from 'node:fs/promises';
import { ApiError } from '@crewfolk/contract/errors';
import type { Config } from '../core/config';
import type { AppContext } from '../core/context';
import { queryRow, type Queryable } from '../core/database';

const BYTES_PER_MEGABYTE = 2 ** 20;
/** Charged for each file. It covers the reduced sizes, and bounds the rows that one account's sum reads. */
const FILE_OVERHEAD_BYTES = 65_536;

function formatMegabytes(megabytes: number): string {
  return megabytes < 1024 ? `${megabytes} MB` : `${Number((megabytes / 1024).toFixed(1))} GB`;
}

/** Throws a 413 unless the user's quota has room for one more file of `sizeBytes`. */
export async function assertWithinQuota(
  db: Queryable,
  { storageQuotaMegabytes }: Config,
  userId: string,
  sizeBytes: number,
): Promise<void> {
  const { usedBytes } = await queryRow<{ usedBytes: number }>(
    db,
    'SELECT coalesce(sum(size_bytes + $2), 0)::float8 AS "usedBytes" FROM media WHERE owner_id = $1',
    [userId, FILE_OVERHEAD_BYTES],
  );
  if (usedBytes + sizeBytes + FILE_OVERHEAD_BYTES > storageQuotaMegabytes * BYTES_PER_MEGABYTE) {
    throw new ApiError(
      413,
      'storage_quota',
      `That file doesn't fit in your ${formatMegabytes(storageQuotaMegabytes)} of storage. Remove some work samples, or delete files you sent in chats.`,
    );
  }
}

function createStorageFullError(): ApiError {
  return new ApiError(507, 'storage_full', "We can't store more files right now. Try again later.");
}

/** Throws a 507 if the media directory's disk has less free space than the configured floor. */
export async function assertFreeDiskSpace({ config, logger }: AppContext): Promise<void> {
  await mkdir(config.mediaDirectory, { recursive: true });
  const { bavail, bsize } = await statfs(config.mediaDirectory);
  const freeMegabytes = Math.floor((bavail * bsize) / BYTES_PER_MEGABYTE);
  if (freeMegabytes >= config.minFreeDiskMegabytes) return;
  logger.error({ freeMegabytes }, 'free space in MEDIA_DIR is below MIN_FREE_DISK_MB');
  throw createStorageFullError();
}

/** Returns a 507 for a write that failed on a full disk, and any other error unchanged. */
export function convertDiskFullError({ logger }: AppContext, error: unknown): unknown {
  const isDiskFull = error instanceof Error && 'code' in error && error.code === 'ENOSPC';
  if (!isDiskFull) return error;
  logger.error({ err: error }, 'MEDIA_DIR is full');
  return createStorageFullError();
}
