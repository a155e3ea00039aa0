// Files are converted one at a time in a child process. The server's own threads stay free to serve files,
// and a file that exhausts memory or time, or crashes a decoder, ends only that process.
import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { extname } from 'node:path';
import PQueue from 'p-queue';
import { RateLimitError } from '../../core/errors';
import { createUnsupportedFileError } from '../fileTypes';
import type { ConversionReply, ConversionTask, WrittenFile } from './types';

// The converter lies beside this module, both as source and in the build.
const CONVERTER_URL = new URL(`converter${extname(import.meta.url)}`, import.meta.url);
const CONVERTER_HEAP_MEGABYTES = 224;
const CONVERSION_TIMEOUT_MS = 60_000;
const MAX_WAITING_COUNT = 200;
const BUSY_RETRY_DELAY_MS = 60_000;

const queue = new PQueue({ concurrency: 1 });
const taskCounts = new Map<string | null, number>();
let converter: ChildProcess | undefined;

function startConverter(): ChildProcess {
  const child = fork(CONVERTER_URL, {
    execArgv: [...process.execArgv, '--expose-gc', `--max-old-space-size=${CONVERTER_HEAP_MEGABYTES}`],
    // A fixed threshold makes glibc return large buffers to the system when they are freed.
    env: { ...process.env, MALLOC_MMAP_THRESHOLD_: '131072' },
    serialization: 'advanced',
  });
  // An idle converter does not keep the server's process alive, and exits with it.
  child.unref();
  child.channel?.unref();
  return child;
}

function describeExit(exitCode: unknown, signal: unknown): ConversionReply {
  return signal
    ? { type: 'refused', message: 'That file is too large or complex to process. Export it smaller.' }
    : { type: 'failed', message: `Converter exited with code ${String(exitCode)}` };
}

async function sendTask(task: ConversionTask): Promise<ConversionReply> {
  if (!converter?.connected) converter = startConverter();
  const child = converter;
  const timer = setTimeout(() => child.kill('SIGKILL'), CONVERSION_TIMEOUT_MS);
  const listeners = new AbortController();
  try {
    child.send(task);
    return await Promise.race([
      once(child, 'message', listeners).then(([reply]) => reply as ConversionReply),
      once(child, 'exit', listeners).then(([exitCode, signal]) => {
        converter = undefined;
        return describeExit(exitCode, signal);
      }),
    ]);
  } finally {
    clearTimeout(timer);
    listeners.abort();
  }
}

function changeTaskCount(userId: string | null, change: number): number {
  const count = (taskCounts.get(userId) ?? 0) + change;
  if (count === 0) taskCounts.delete(userId);
  else taskCounts.set(userId, count);
  return count;
}

/** A user's first file goes ahead of others' further ones. `userId` is `null` for the server's own work. */
export async function runConversion(task: ConversionTask, userId: string | null): Promise<WrittenFile> {
  if (queue.size >= MAX_WAITING_COUNT) {
    throw new RateLimitError('A lot of files are being uploaded right now.', BUSY_RETRY_DELAY_MS);
  }
  const reply = await queue
    .add(() => sendTask(task), { priority: -changeTaskCount(userId, 1) })
    .finally(() => changeTaskCount(userId, -1));
  if (reply.type === 'refused') throw createUnsupportedFileError(reply.message);
  if (reply.type === 'failed') throw Object.assign(new Error(reply.message), { code: reply.code });
  return reply.file;
}
