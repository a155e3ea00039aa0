import type Joi from 'joi';
import { buildObjectSchema, type FieldSchemas } from './validation';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** `session` also admits an account that has not finished onboarding or is awaiting deletion. */
export type Access = 'public' | 'session' | 'user';

export interface Route<Input, Output, RouteAccess extends Access = Access> {
  method: HttpMethod;
  path: string;
  access: RouteAccess;
  /** Validates the path parameters merged with the query string and the JSON body. */
  schema: Joi.ObjectSchema<Input>;
  /** The body is a file, which may take up to `UPLOAD_TIMEOUT_MS` to arrive. */
  isUpload?: boolean;
  /** Carries the response type; it has no value at runtime. */
  outputType?: Output;
}

export type NoInput = Record<never, never>;
export type NoContent = void;

export interface IdInput {
  id: string;
}

export interface PageInput {
  cursor?: string;
}

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

/** Badge counts stop here, so counting takes constant time. */
export const MAX_BADGE_COUNT = 100;

export interface BadgeCount {
  count: number;
}

function createRouteFactory<RouteAccess extends Access>(access: RouteAccess) {
  return <Input, Output>(
    method: HttpMethod,
    path: string,
    fields: FieldSchemas<Input>,
  ): Route<Input, Output, RouteAccess> => ({ method, path, access, schema: buildObjectSchema(fields) });
}

export const defineRoute = createRouteFactory('user');
export const defineSessionRoute = createRouteFactory('session');
export const definePublicRoute = createRouteFactory('public');

/** Enough for 25 MB on a slow mobile connection. */
export const UPLOAD_TIMEOUT_MS = 10 * 60_000;

export function defineUploadRoute<Input, Output>(
  path: string,
  fields: FieldSchemas<Input>,
): Route<Input, Output, 'user'> {
  return { ...defineRoute<Input, Output>('post', path, fields), isUpload: true };
}

export interface HttpRequest {
  method: HttpMethod;
  url: string;
  params?: object;
  data?: object;
}

/** Fills the route's path from `input`; the other fields become the query string or the JSON body. */
export function buildRequest<Input extends object>(route: Route<Input, unknown>, input: Input): HttpRequest {
  const fields = new Map<string, unknown>(Object.entries(input));
  const url = route.path.replace(/:(\w+)/g, (_match, name: string) => {
    const value = String(fields.get(name));
    fields.delete(name);
    return encodeURIComponent(value);
  });
  const hasBody = route.method !== 'get' && route.method !== 'delete';
  return { method: route.method, url, [hasBody ? 'data' : 'params']: Object.fromEntries(fields) };
}
