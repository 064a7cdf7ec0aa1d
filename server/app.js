import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import sse from '@fastify/sse';
import staticFiles from '@fastify/static';
import swagger from '@fastify/swagger';
import Fastify, { LogController } from 'fastify';
import { hasTooManyMarks, MAX_MARKS_IN_A_ROW } from '../core/normalised.js';
import manifest from '../package.json' with { type: 'json' };
import { authenticate, unauthorized } from './features/accounts/accounts.js';
import { bearerToken } from './features/accounts/routes.js';
import { ensureOperatorToken } from './features/operator/token.js';
import { sha256 } from './plumbing/storage/files.js';
import {
  badRequest,
  describeInvalid,
  errorReplier,
  replyNotFound,
} from './plumbing/http/errorReplies.js';
import { ROUTES } from './features/routes.js';
import { rationRefusals } from './plumbing/http/rateLimit.js';
import { NO_TOKEN } from './plumbing/http/schemas.js';

const BEARER = { type: 'http', scheme: 'bearer' };
const OPENAPI = {
  info: { title: 'Cantonese Transcription', version: manifest.version },
  components: { securitySchemes: { account: BEARER, operator: BEARER } },
  security: [{ account: [] }],
};
const FORM_LIMITS = { files: 1, fields: 10, fieldSize: 64 * 1024 };

// A route needs an account's token unless its schema's `security` says
// otherwise, so what OpenAPI describes is what is enforced.
const guard = (db, operatorToken) => async (request, reply) => {
  reply.header('cache-control', 'no-store');
  const [needed] = request.routeOptions.schema?.security ?? OPENAPI.security;
  const token = bearerToken(request);
  if (needed?.account) {
    request.userId = await authenticate(db, token);
  } else if (needed && sha256(token) !== sha256(operatorToken)) {
    throw unauthorized();
  }
};

// The route's pattern stands for the URL, which can hold ids and tickets.
async function logRequest({ log, method, routeOptions }, reply) {
  const { statusCode: status, elapsedTime } = reply;
  log[status >= 400 ? 'info' : 'debug'](
    { method, route: routeOptions.url, status, ms: Math.round(elapsedTime) },
    'Answered',
  );
}

// Many clients label every POST as JSON, even one without a body.
function acceptEmptyJson(app) {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) =>
      body === '' ? done(null, undefined) : parse(request, body, done),
  );
}

async function refuseFloodsOfMarks({ body }) {
  const fields = typeof body === 'object' ? Object.entries(body ?? {}) : [];
  for (const [name, value] of fields) {
    if (typeof value === 'string' && hasTooManyMarks(value)) {
      throw badRequest(
        `${name} has more than ${MAX_MARKS_IN_A_ROW} combining marks in a row.`,
      );
    }
  }
}

async function api(app, context) {
  app.decorateRequest('userId', null);
  const operatorToken = await ensureOperatorToken(context.settings);
  app.addHook('onRequest', guard(context.db, operatorToken));
  rationRefusals(app, context.limits.refusalsPerMinute);
  app.addHook('preHandler', refuseFloodsOfMarks);
  app.get('/openapi.json', { schema: { ...NO_TOKEN, hide: true } }, async () =>
    app.swagger(),
  );
  // The same in every API process, for signing what another may have to check.
  const secret = sha256(`signing:${operatorToken}`);
  for (const routes of ROUTES) {
    app.register(routes, { ...context, secret });
  }
}

export function createApp(context) {
  const { limits, log, settings } = context;
  const replyWithError = errorReplier(limits);
  const app = Fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustedProxies ?? false,
    bodyLimit: limits.jsonBytes,
    requestTimeout: limits.requestArrivalSec * 1000,
    forceCloseConnections: true,
    routerOptions: { maxParamLength: 1000 },
    // Coercion would turn a null into 0.
    ajv: { customOptions: { coerceTypes: false, verbose: true } },
    schemaErrorFormatter: describeInvalid,
    frameworkErrors: replyWithError,
  });
  acceptEmptyJson(app);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(replyNotFound);
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('x-content-type-options', 'nosniff');
  });
  app.addHook('onResponse', logRequest);

  app.register(swagger, { openapi: OPENAPI });
  app.register(rateLimit, { global: false });
  app.register(sse, { heartbeatInterval: limits.heartbeatSec * 1000 });
  app.register(multipart, {
    limits: { ...FORM_LIMITS, fileSize: limits.audioBytes },
  });
  app.register(staticFiles, { root: settings.webDir });
  app.register(api, context);
  return app;
}
