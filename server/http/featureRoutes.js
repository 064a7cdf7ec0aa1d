import { speechRoutes } from '../speech/routes.js';

// Fastify plugins built on paid requests. Each is registered with the options
// `{paid, engines, links, jobs, settings, log, secret}`.
export const FEATURE_ROUTES = [speechRoutes];
