import { randomUUID } from 'node:crypto';
import { authRoutes } from '@crewfolk/contract/auth';
import { connectionRoutes } from '@crewfolk/contract/connections';
import { ApiError } from '@crewfolk/contract/errors';
import { profileRoutes } from '@crewfolk/contract/profiles';
import { buildRequest } from '@crewfolk/contract/route';
import axios from 'axios';
import { io } from 'socket.io-client';
import { devRoutes } from '../../dev/devRoutes';

export function createUniqueName(prefix = 'user') {
  return prefix + randomUUID().replaceAll('-', '').slice(0, 10);
}

/** Returns the date of birth of someone who turned `age` on 1 January. */
export function getDobForAge(age) {
  return `${new Date().getUTCFullYear() - age}-01-01`;
}

/** Calls the server over HTTP and Socket.IO as one user, or as nobody. */
export class ApiClient {
  constructor(baseUrl, token) {
    this.baseUrl = baseUrl;
    this.token = token;
  }

  /** Resolves with the response body; rejects with an `ApiError`. */
  async sendRequest(request) {
    const { status, data } = await axios.request({
      baseURL: this.baseUrl,
      proxy: false,
      maxRedirects: 0,
      validateStatus: null,
      ...request,
      headers: { ...(this.token && { Authorization: `Bearer ${this.token}` }), ...request.headers },
    });
    if (status >= 400) throw new ApiError(status, data.code, data.message, data.fields);
    return data;
  }

  call(route, input = {}) {
    return this.sendRequest(buildRequest(route, input));
  }

  /** Follows `next` and returns the items of every page. */
  async listAll(route, input = {}) {
    const { items, next } = await this.call(route, input);
    return next ? [...items, ...(await this.listAll(route, { ...input, cursor: next }))] : items;
  }

  uploadFile(content, name = 'file', params = {}) {
    const data = new FormData();
    data.append('file', new Blob([content]), name);
    return this.sendRequest({ method: 'post', url: '/media', params, data });
  }

  downloadFile(url, headers) {
    return fetch(new URL(url, this.baseUrl), { headers });
  }

  /** Connects a socket whose `getEvents(name)` returns the payloads received so far. */
  async connectSocket() {
    const socket = io(this.baseUrl, {
      transports: ['websocket'],
      extraHeaders: { Authorization: `Bearer ${this.token}` },
      reconnection: false,
      forceNew: true,
    });
    const events = [];
    socket.onAny((name, payload) => events.push({ name, payload }));
    await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
    const getEvents = (name) => events.filter((event) => event.name === name).map((event) => event.payload);
    return Object.assign(socket, { events, getEvents });
  }

  /** Finishes onboarding, and sets `id`, `handle` and `displayName` on this client. */
  async createProfile({ bio, hashtags, ...fields } = {}) {
    const defaults = {
      handle: createUniqueName(),
      displayName: 'Test Person',
      dob: getDobForAge(25),
      disciplines: ['artist'],
    };
    const { id, handle, displayName } = await this.call(profileRoutes.createMe, { ...defaults, ...fields });
    if (bio || hashtags) await this.call(profileRoutes.updateMe, { bio, hashtags });
    return Object.assign(this, { id, handle, displayName });
  }
}

/** Signs in through a dev server, which reveals the codes that it sends. */
export async function signInOnDevServer(baseUrl, email = `${createUniqueName()}@example.test`) {
  const client = new ApiClient(baseUrl);
  await client.call(authRoutes.requestCode, { email });
  const { code } = await client.call(devRoutes.getCode, { to: email });
  const { token } = await client.call(authRoutes.verifyCode, { email, code });
  return Object.assign(new ApiClient(baseUrl, token), { email });
}

/** Connects two users and returns the id of their thread. */
export async function connectUsers(requester, addressee) {
  await requester.call(connectionRoutes.request, { id: addressee.id });
  return (await addressee.call(connectionRoutes.accept, { id: requester.id })).threadId;
}
