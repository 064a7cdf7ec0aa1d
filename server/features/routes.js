import { accountRoutes } from './accounts/routes.js';
import { backupRoutes } from './backup/routes.js';
import { creditRoutes } from './credits/routes.js';
import { healthRoutes } from './health/routes.js';
import { jobRoutes } from './jobs/routes.js';
import { streamRoute } from './jobs/streamRoute.js';
import { operatorRoutes } from './operator/routes.js';
import { speechRoutes } from './speech/routes.js';
import { summaryRoutes } from './summaries/routes.js';
import { translationRoutes } from './translation/routes.js';

/** Fastify plugins. Each takes the server's context as its options. */
export const ROUTES = [
  healthRoutes,
  accountRoutes,
  creditRoutes,
  jobRoutes,
  streamRoute,
  backupRoutes,
  speechRoutes,
  summaryRoutes,
  translationRoutes,
  operatorRoutes,
];
