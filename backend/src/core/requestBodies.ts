import { ApiError } from '@crewfolk/contract/errors';
import express, { type Request, type RequestHandler } from 'express';
import { resolveClientAddress } from './clientAddress';
import type { Config } from './config';
import { RateLimitError } from './errors';
import { KeyedSets } from './keyedSets';

export const BODY_TIMEOUT_MS = 30_000;
const MAX_JSON_BYTES = 256 * 1024;
const LARGE_JSON_BYTES = 16 * 1024;
export const MAX_LARGE_BODIES_PER_ADDRESS = 32;
const RETRY_DELAY_MS = 1000;

const slowBodyRequests = new WeakSet<Request>();

/** Exempts an upload from `BODY_TIMEOUT_MS`. The HTTP server's `requestTimeout` still applies. */
export function allowSlowBody(request: Request): void {
  slowBodyRequests.add(request);
}

/** Node has one `requestTimeout` for all routes, which must be long enough for an upload. */
const enforceBodyTimeout: RequestHandler = (request, response, next) => {
  if (!request.headers['content-length'] && !request.headers['transfer-encoding']) return next();
  const timer = setTimeout(() => {
    if (request.complete || slowBodyRequests.has(request)) return;
    if (response.headersSent) return void request.destroy();
    const error = new ApiError(408, 'request_timeout', 'That took too long to send. Try again.');
    response.status(error.status).set('Connection', 'close').json(error);
  }, BODY_TIMEOUT_MS).unref();
  request.once('close', () => clearTimeout(timer));
  next();
};

function mayHaveLargeJsonBody(request: Request): boolean {
  if (!request.is('json')) return false;
  // The size of a chunked or compressed body is unknown until it is read.
  const { 'content-length': length = MAX_JSON_BYTES, 'content-encoding': encoding } = request.headers;
  return encoding !== undefined || Number(length) > LARGE_JSON_BYTES;
}

/** Bounds the memory that one client's bodies take, since they are buffered before authentication. */
function createLargeBodyLimiter(config: Config): RequestHandler {
  const requestsByAddress = new KeyedSets<Request>();
  return (request, response, next) => {
    if (!mayHaveLargeJsonBody(request)) return next();
    const address = resolveClientAddress(request, config);
    if (requestsByAddress.countItems(address) >= MAX_LARGE_BODIES_PER_ADDRESS) {
      throw new RateLimitError('This network is sending too much at once.', RETRY_DELAY_MS);
    }
    const removeRequest = requestsByAddress.addItem(address, request);
    // A pipelined response that is still waiting emits no `close` when its socket closes.
    request.socket.once('close', removeRequest);
    response.once('finish', () => {
      request.socket.off('close', removeRequest);
      removeRequest();
    });
    next();
  };
}

export function createBodyMiddleware(config: Config): RequestHandler[] {
  return [enforceBodyTimeout, createLargeBodyLimiter(config), express.json({ limit: MAX_JSON_BYTES })];
}
