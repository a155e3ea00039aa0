import type { Access, HttpMethod, Route } from '@crewfolk/contract/route';
import { parseInput } from '@crewfolk/contract/validation';
import type { Request, Response } from 'express';
import type { AppContext } from './context';
import type { ReleaseSlot } from './queues';
import { allowSlowBody } from './requestBodies';
import { parseBearerToken, requireActiveUserId, type Session } from './sessions';

interface Identities {
  public: object;
  session: { session: Session };
  user: { session: Session; viewerId: string };
}

interface HttpContext extends AppContext {
  request: Request;
  response: Response;
  /** The client's IPv4 address or IPv6 /64. */
  clientAddress: string;
}

interface QueuedContext extends HttpContext {
  /** Call it before waiting for an outside service, so that the client's other requests do not wait too. */
  releaseSlot: ReleaseSlot;
}

export type RequestContext<RouteAccess extends Access = 'user'> = QueuedContext & Identities[RouteAccess];

export interface RouteHandler {
  method: HttpMethod;
  path: string;
  handle(context: HttpContext): Promise<void>;
}

type RouteKind = Pick<Route<unknown, unknown>, 'method' | 'isUpload'>;

/** Authenticates the request and runs `work` in its client's queue. */
type AdmitRequest<RouteAccess extends Access> = <Output>(
  context: HttpContext,
  route: RouteKind,
  work: (context: RequestContext<RouteAccess>) => Promise<Output>,
) => Promise<Output>;

const admitPublicRequest: AdmitRequest<'public'> = (context, _route, work) =>
  context.admission.runPublicRequest(context.clientAddress, (releaseSlot) =>
    work({ releaseSlot, ...context }),
  );

const admitSessionRequest: AdmitRequest<'session'> = async (context, { method, isUpload }, work) => {
  const { admission, request, clientAddress } = context;
  const token = parseBearerToken(request.headers.authorization);
  const accountId = await admission.resolveAccountId(token, clientAddress);
  const authenticateAndWork = async (releaseSlot: ReleaseSlot): ReturnType<typeof work> =>
    work({ session: await admission.authenticateToken(token), releaseSlot, ...context });

  if (isUpload) {
    allowSlowBody(request);
    return admission.runUpload(accountId, authenticateAndWork);
  }
  if (method === 'get') return admission.runRequest(accountId, authenticateAndWork);
  return admission.runRequest(accountId, (releaseSlot) =>
    admission.runWrite(() => authenticateAndWork(releaseSlot)),
  );
};

const admitUserRequest: AdmitRequest<'user'> = (context, route, work) =>
  admitSessionRequest(context, route, async (sessionContext) => {
    const viewerId = requireActiveUserId(sessionContext.session);
    const output = await work({ viewerId, ...sessionContext });
    if (route.method === 'get') await context.enforceProfileLimit(viewerId, output);
    return output;
  });

const ADMITTERS: { [Level in Access]: AdmitRequest<Level> } = {
  public: admitPublicRequest,
  session: admitSessionRequest,
  user: admitUserRequest,
};

/** Binds a contract route to its handler: queues, authenticates, validates the input and sends the result as JSON. */
export function implementRoute<Input, Output, RouteAccess extends Access>(
  route: Route<Input, Output, RouteAccess>,
  handler: (context: RequestContext<RouteAccess>, input: Input) => NoInfer<Output> | Promise<NoInfer<Output>>,
): RouteHandler {
  return {
    method: route.method,
    path: route.path,
    async handle(context) {
      const { request, response } = context;
      const output = await ADMITTERS[route.access](context, route, async (requestContext) => {
        // A download lasts as long as the client's network needs.
        response.once('pipe', requestContext.releaseSlot);
        if (route.isUpload) {
          // The body of an aborted upload never ends, so its handler might never return.
          if (request.socket.destroyed) return undefined;
          response.once('close', requestContext.releaseSlot);
        }
        const input = parseInput(route.schema, { ...request.query, ...request.body, ...request.params });
        return handler(requestContext, input);
      });
      if (response.headersSent) return;
      if (output === undefined) response.status(204).end();
      else response.json(output);
    },
  };
}
