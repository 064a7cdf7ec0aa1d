// Faults between the app and a working server.
import { setTimeout as sleep } from 'node:timers/promises';
import { ApiError } from '../../plumbing/errors.js';

const STREAM = 'GET /jobs/:id/stream';
const CODES = {
  401: 'unauthorized',
  402: 'insufficient_credit',
  403: 'video_inaccessible',
  404: 'video_inaccessible',
};
// Chromium silently resends a request if no byte of its reply has come.
const TRUNCATED_REPLY = 'HTTP/1.1 200 OK\r\ncontent-length: 99\r\n\r\n{';

const routeOf = ({ method, routeOptions }) => `${method} ${routeOptions.url}`;

export function createHttpFaults() {
  const requests = [];
  const streams = new Set();
  let rules = [];
  let stalling = false;

  function add(kind, route, { times = 1, skip = 0, ...rest } = {}) {
    rules.push({ kind, route, times, skip, ...rest });
  }

  // The first live rule of that kind for the request, used up by one.
  function take(kind, request, readBody) {
    const rule = rules.find(
      ({ when, ...candidate }) =>
        candidate.kind === kind &&
        candidate.route === routeOf(request) &&
        candidate.times > 0 &&
        (!when || when(readBody(), request)),
    );
    if (!rule || rule.skip-- > 0) {
      return null;
    }
    rule.times -= 1;
    return rule;
  }

  function silence(response) {
    response.write = () => true;
    response.end = () => response;
  }

  function extend(app) {
    app.addHook('onRequest', async (request, reply) => {
      requests.push({ route: routeOf(request), url: request.url });
      if (routeOf(request) === STREAM) {
        streams.add(reply.raw);
        reply.raw.once('close', () => streams.delete(reply.raw));
        if (stalling) {
          silence(reply.raw);
        }
      }
    });
    app.addHook('preHandler', async request => {
      const delay = take('delay', request, () => request.body);
      if (delay) {
        await sleep(delay.ms, undefined, { ref: false });
      }
      const refusal = take('refuse', request, () => request.body);
      if (refusal) {
        const { status, code = CODES[status] ?? 'internal_error' } = refusal;
        throw new ApiError(status, code, `A scripted ${status}.`);
      }
    });
    app.addHook('onSend', async (request, _reply, payload) => {
      if (take('drop', request, () => JSON.parse(payload))) {
        await new Promise(sent => request.socket.write(TRUNCATED_REPLY, sent));
        request.socket.destroy();
      }
    });
  }

  return {
    extend,
    requests,
    faults: {
      delay: (route, ms, options) => add('delay', route, { ms, ...options }),
      refuse: (route, status, options) =>
        add('refuse', route, { status, ...options }),
      dropResponse: (route, options) => add('drop', route, options),
      stallStreams(isStalling = true) {
        stalling = isStalling;
        if (isStalling) {
          streams.forEach(silence);
        }
      },
      cutStreams: () => streams.forEach(response => response.destroy()),
    },
    reset() {
      rules = [];
      stalling = false;
      requests.length = 0;
    },
  };
}
