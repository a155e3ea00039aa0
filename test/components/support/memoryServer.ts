import { EventEmitter } from 'node:events';
import { ApiError } from '@crewfolk/contract/errors';
import { parseInput } from '@crewfolk/contract/validation';
import axios, { AxiosError } from 'axios';

function matchPath(route, path) {
  const match = new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[\\da-f-]{36})')}$`).exec(path);
  return match && { ...match.groups };
}

/** Serves the contract's routes from the responses that a test sets. It holds no business rule. */
class MemoryServer {
  responses = new Map();
  calls = [];
  /** Receives each `message:send` payload and returns its acknowledgement. A rejection is a timeout. */
  acknowledgeMessage = jest.fn();

  /** `response` is the body, an `ApiError`, or a function from the validated input to either. */
  setResponse(route, response) {
    this.responses.set(route, response);
  }

  setItems(route, items, otherFields) {
    this.setResponse(route, { items, next: null, ...otherFields });
  }

  getInputs(route) {
    return this.calls.filter((call) => call.route === route).map((call) => call.input);
  }

  emitEvent(name, payload) {
    this.socket.emit(name, payload);
  }

  createSocket(options) {
    this.socket = Object.assign(new EventEmitter(), {
      options,
      connected: true,
      connect: jest.fn(),
      disconnect: jest.fn(),
      timeout: () => ({ emitWithAck: async (_event, message) => this.acknowledgeMessage(message) }),
    });
    return this.socket;
  }

  async handleRequest({ method, url, params, data }) {
    const route = [...this.responses.keys()].find(
      (candidate) => candidate.method === method && matchPath(candidate, url),
    );
    if (!route) return new ApiError(404, 'not_found', `No response is set for ${method} ${url}`);

    const body = typeof data === 'string' ? JSON.parse(data) : {};
    const input = parseInput(route.schema, { ...params, ...body, ...matchPath(route, url) });
    this.calls.push({ route, input, data });
    const response = this.responses.get(route);
    return typeof response === 'function' ? response(input) : response;
  }

  reset() {
    this.responses.clear();
    this.calls = [];
    this.acknowledgeMessage.mockReset();
  }
}

export const server = new MemoryServer();

axios.defaults.adapter = async (config) => {
  const data = await server.handleRequest(config);
  if (!(data instanceof ApiError)) return { status: 200, data, headers: {}, config };
  throw new AxiosError(data.message, data.code, config, null, {
    status: data.status,
    data: data.toJSON(),
    headers: {},
    config,
  });
};
