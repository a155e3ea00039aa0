// The entry point of the converter process, which runs one `ConversionTask` at a time for its parent.
import { Logging, LogLevel } from 'mediabunny';
import sharp from 'sharp';
import { convertFile } from './convertFile';
import { enforceMemoryLimit } from './memoryLimit';
import type { ConversionReply, ConversionTask } from './types';

const MAX_RESIDENT_BYTES = 450 * 2 ** 20;

// libvips would otherwise keep the pixels of finished conversions in memory.
sharp.cache(false);
sharp.concurrency(1);
// Its warnings about users' files are plain text, and this process shares the server's JSON log.
Logging.level = LogLevel.Silent;

// A file's header does not always reveal what its decoder allocates.
enforceMemoryLimit(MAX_RESIDENT_BYTES);

async function runTask(task: ConversionTask): Promise<void> {
  const reply = await convertFile(task).catch(
    ({ message, code }: NodeJS.ErrnoException): ConversionReply => ({ type: 'failed', message, code }),
  );
  process.send?.(reply);
  // This task's buffers would otherwise count toward the next task's memory limit.
  globalThis.gc?.();
}

process.on('message', (task: ConversionTask) => void runTask(task));
process.on('disconnect', () => process.exit());
// A signal to the process group must not end a conversion that the draining server is waiting for.
process.on('SIGINT', () => {}).on('SIGTERM', () => {});
