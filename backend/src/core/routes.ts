import type { Access, HttpMethod, Route } from '@crewfolk/contract/route';
import { parseInput } from '@crewfolk/contract/validation';
import type { Request, Response } from 'express';
import type { AppContext } from './context';
import { loadSession, parseBearerToken, requireActiveUserId, type Session } from './sessions';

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

export type RequestContext<RouteAccess extends Access = 'user'> = HttpContext & Identities[RouteAccess];

export interface RouteHandler {
  method: HttpMethod;
  path: string;
  handle(context: HttpContext): Promise<void>;
}

function loadRequestSession({ db, request }: HttpContext): Promise<Session> {
  return loadSession(db, parseBearerToken(request.headers.authorization));
}

const AUTHENTICATORS: { [Level in Access]: (context: HttpContext) => Promise<Identities[Level]> } = {
  public: () => Promise.resolve({}),
  session: async (context) => ({ session: await loadRequestSession(context) }),
  user: async (context) => {
    const session = await loadRequestSession(context);
    return { session, viewerId: requireActiveUserId(session) };
  },
};

/** Binds a contract route to its handler: authenticates, validates the input and sends the result as JSON. */
export function implementRoute<Input, Output, RouteAccess extends Access>(
  route: Route<Input, Output, RouteAccess>,
  handler: (context: RequestContext<RouteAccess>, input: Input) => NoInfer<Output> | Promise<NoInfer<Output>>,
): RouteHandler {
  return {
    method: route.method,
    path: route.path,
    async handle(context) {
      const { request, response } = context;
      const identity = await AUTHENTICATORS[route.access](context);
      const input = parseInput(route.schema, { ...request.query, ...request.body, ...request.params });
      const output = await handler({ ...context, ...identity }, input);
      if (response.headersSent) return;
      if (output === undefined) response.status(204).end();
      else response.json(output);
    },
  };
}
