import { speechRoutes } from '../speech/routes.js';
import { summaryRoutes } from '../summaries/routes.js';
import { translationRoutes } from '../translation/routes.js';

// Fastify plugins built on paid requests. Each is registered with the options
// `{paid, engines, links, jobs, settings, log, secret}`.
export const FEATURE_ROUTES = [speechRoutes, summaryRoutes, translationRoutes];
