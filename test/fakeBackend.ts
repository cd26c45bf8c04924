import { AxiosError } from 'axios';

import { buildUser } from './builders';
import { createFakeProjectData } from './fakeProjectData';
import { FakeProblem } from './FakeProblem';

function matchRoute(route, method, url) {
  const [routeMethod, pattern] = route.split(' ');
  const expression = new RegExp(`^${pattern.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
  const match = routeMethod === method && url.match(expression);
  return match ? { ...match.groups } : undefined;
}

/**
 * Stands in for the network: an axios adapter and sockets. A route is written as in the OpenAPI
 * file ('GET /items/{id}'), and the handler registered last answers. An unknown route is a 404.
 */
export function createFakeBackend() {
  const handlers = [];
  const networkListeners = new Set();
  const sockets = new Set();
  let isOnline = true;

  const backend = {
    user: buildUser(),
    /** Every request that arrived, as { route, path, query, body, headers }. */
    requests: [],

    getRequests: (route) => backend.requests.filter((request) => request.route === route),

    /** `handler` gets the request and a function that calls the handler it replaces. */
    on(route, handler) {
      const registration = { route, handler };
      handlers.unshift(registration);
      return () => handlers.splice(handlers.indexOf(registration), 1);
    },

    /** Returns the function that ends the refusal. Status 0 is a network error. */
    refuse: (route, status, code, fieldErrors) =>
      backend.on(route, () => {
        throw new FakeProblem(status, code, fieldErrors);
      }),

    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      for (const listener of networkListeners) listener(isOnline);
    },

    subscribeToNetwork(listener) {
      networkListeners.add(listener);
      listener(isOnline);
      return () => networkListeners.delete(listener);
    },

    sendLiveMessage(message) {
      for (const socket of sockets) socket.onmessage?.({ data: JSON.stringify(message) });
    },

    /** The socket answers with `pong`, since `ready` would refetch what a test has just loaded. */
    createSocket() {
      const socket = {
        send: () => socket.onmessage?.({ data: JSON.stringify({ type: 'pong' }) }),
        close: () => sockets.delete(socket),
      };
      sockets.add(socket);
      Promise.resolve().then(() => socket.onopen?.());
      return socket;
    },

    async httpAdapter(config) {
      if (!isOnline) throw new AxiosError('Network Error');
      const method = config.method.toUpperCase();
      const matches = handlers.filter(({ route }) => matchRoute(route, method, config.url));
      const route = matches[0]?.route ?? `${method} ${config.url}`;
      const request = {
        route,
        path: matchRoute(route, method, config.url),
        query: config.params ?? {},
        body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
        headers: config.headers.toJSON(),
      };
      backend.requests.push(request);

      const callHandler = (index) => {
        if (!matches[index]) throw new FakeProblem(404, 'not_found');
        return matches[index].handler(request, () => callHandler(index + 1));
      };
      try {
        const data = await Promise.race([callHandler(0), rejectOnAbort(config.signal)]);
        return { status: 200, data: JSON.stringify(data), headers: {}, config };
      } catch (error) {
        if (!(error instanceof FakeProblem)) throw error;
        const response = { status: error.status, data: { ...error }, headers: {}, config };
        throw new AxiosError(error.message, undefined, config, undefined, response);
      }
    },
  };
  return Object.assign(backend, createFakeProjectData(backend));
}

function rejectOnAbort(signal) {
  return new Promise((_, reject) => signal?.addEventListener('abort', () => reject(signal.reason)));
}
