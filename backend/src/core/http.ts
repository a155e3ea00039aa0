import { createServer, type Server } from 'node:http';
import { ApiError } from '@crewfolk/contract/errors';
import { UPLOAD_TIMEOUT_MS } from '@crewfolk/contract/route';
import compression from 'compression';
import cors from 'cors';
import express, {
  type Express,
  type NextFunction,
  type Request,
  type RequestHandler,
  type Response,
} from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import { Histogram, type Registry } from 'prom-client';
import { resolveClientAddress } from './clientAddress';
import type { AppContext } from './context';
import { convertToApiError, createNotFoundError, RetryableError } from './errors';
import { paceConnections, paceRequests } from './pacing';
import { BODY_TIMEOUT_MS, createBodyMiddleware } from './requestBodies';
import type { RouteHandler } from './routes';

// A search can be a 2,200-character caption, at up to 12 bytes a character when percent-encoded.
const MAX_HEADER_BYTES = 40 * 1024;
const PREFLIGHT_CACHE_SECONDS = 7200;
// Longer than the idle timeout of common load balancers, which would otherwise reuse a closing socket.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/** Express reports a body or URL that it cannot parse as an error with a 4xx `status`. */
function convertParseError(error: unknown): unknown {
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (error instanceof ApiError || !(status >= 400 && status < 500)) return error;
  return status === 413
    ? new ApiError(413, 'request_too_large', 'That is too much to send at once.')
    : new ApiError(422, 'malformed_request', "The request couldn't be read.");
}

function createRequestTimer(metrics: Registry): RequestHandler {
  const histogram = new Histogram({
    name: 'crewfolk_http_request_duration_seconds',
    help: 'Time from the headers of a request to the end of its response.',
    labelNames: ['method', 'route', 'status'],
    registers: [metrics],
  });
  return (request, response, next) => {
    const stopTimer = histogram.startTimer();
    response.once('finish', () => {
      // The route's pattern, because a path holds ids and would add a time series per record.
      const route = (request.route as { path: string } | undefined)?.path ?? 'unmatched';
      stopTimer({ method: request.method, route, status: response.statusCode });
    });
    next();
  };
}

/** Only files accept ranges. They are sent as they are stored. */
function isCompressible(request: Request, response: Response): boolean {
  return !response.hasHeader('Accept-Ranges') && compression.filter(request, response);
}

function createHttpApp(context: AppContext, routes: RouteHandler[]): Express {
  const { config, logger } = context;
  const app = express();
  app.set('etag', false);

  app.use(createRequestTimer(context.metrics));
  app.use(
    pinoHttp({
      logger,
      // Headers hold tokens and query strings hold searches and signatures, so neither is logged.
      serializers: {
        req: ({ method, url }: Request) => ({ method, path: url.split('?')[0] }),
        res: ({ statusCode }: Response) => ({ statusCode }),
      },
    }),
  );
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use(cors({ origin: config.corsOrigins, maxAge: PREFLIGHT_CACHE_SECONDS }));
  app.use(compression({ filter: isCompressible }));
  app.use(createBodyMiddleware(config));

  for (const route of routes) {
    app[route.method](route.path, (request, response) => {
      // Responses are per user and must not outlive a sign-out in the phone's HTTP cache.
      response.setHeader('Cache-Control', 'no-store');
      const clientAddress = resolveClientAddress(request, config);
      // The spread goes last: in Node 20, a property added after one allocates a hidden class per request.
      return route.handle({ request, response, clientAddress, ...context });
    });
  }

  app.use(() => {
    throw createNotFoundError('address');
  });
  app.use((error: unknown, _request: Request, response: Response, _next: NextFunction) => {
    const apiError = convertToApiError(convertParseError(error), logger);
    if (response.headersSent) return void response.destroy();
    if (apiError instanceof RetryableError) response.setHeader('Retry-After', apiError.retryAfterSeconds);
    response.status(apiError.status).type('json').json(apiError);
  });
  return app;
}

export function createHttpServer(context: AppContext, routes: RouteHandler[]): Server {
  const server = createServer(
    {
      maxHeaderSize: MAX_HEADER_BYTES,
      keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
      // Longer than the app allows an upload, so the app's own timeout comes first.
      requestTimeout: UPLOAD_TIMEOUT_MS + BODY_TIMEOUT_MS,
    },
    paceRequests(context, createHttpApp(context, routes)),
  );
  return paceConnections(server);
}
