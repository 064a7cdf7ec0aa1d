import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import sse from '@fastify/sse';
import staticFiles from '@fastify/static';
import swagger from '@fastify/swagger';
import Fastify, { LogController } from 'fastify';
import manifest from '../../package.json' with { type: 'json' };
import { authenticate, unauthorized } from '../accounts/accounts.js';
import { accountRoutes, bearerToken } from '../accounts/routes.js';
import { creditRoutes } from '../credits/routes.js';
import { readTranscript } from '../jobs/lookups.js';
import { jobRoutes } from '../jobs/routes.js';
import { streamRoute } from '../jobs/streamRoute.js';
import { operatorRoutes } from '../operator/routes.js';
import { ensureOperatorToken } from '../operator/token.js';
import { sha256 } from '../storage/files.js';
import {
  describeInvalid,
  errorReplier,
  replyNotFound,
} from './errorReplies.js';
import { FEATURE_ROUTES } from './featureRoutes.js';
import { NO_TOKEN } from './schemas.js';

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

function health({ engines, links, recognitionStatus }) {
  const statuses = Object.entries({ ...engines, links }).map(([name, part]) => [
    name,
    part.status(),
  ]);
  const recognition = recognitionStatus();
  return {
    ready: recognition.ready,
    engines: { ...Object.fromEntries(statuses), recognition },
  };
}

async function api(app, { context }) {
  const { db, engines, links, log, paid, settings } = context;
  app.decorateRequest('userId', null);
  const operatorToken = await ensureOperatorToken(settings);
  app.addHook('onRequest', guard(db, operatorToken));

  app.get(
    '/health',
    { schema: { ...NO_TOKEN, summary: 'What runs, and what is missing' } },
    async () => health(context),
  );
  app.get('/openapi.json', { schema: { ...NO_TOKEN, hide: true } }, async () =>
    app.swagger(),
  );
  for (const routes of [
    accountRoutes,
    creditRoutes,
    jobRoutes,
    streamRoute,
    operatorRoutes,
  ]) {
    app.register(routes, { context });
  }
  const jobs = { transcript: (userId, id) => readTranscript(db, userId, id) };
  // The same in every API process, for signing what another may have to check.
  const secret = sha256(`signing:${operatorToken}`);
  for (const routes of FEATURE_ROUTES) {
    app.register(routes, { paid, engines, links, jobs, settings, log, secret });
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
  app.register(api, { context });
  return app;
}
