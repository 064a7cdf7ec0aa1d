import { NO_TOKEN } from '../../plumbing/http/schemas.js';
import { sha256 } from '../../plumbing/storage/files.js';
import { bearerToken } from '../accounts/routes.js';
import { ensureOperatorToken } from '../operator/token.js';
import { forAnyone, forOperator } from './views.js';

function health({ engines, links, recognitionStatus }, view) {
  const recognition = recognitionStatus();
  const statuses = Object.entries({ ...engines, links }).map(([name, part]) => [
    name,
    view(name === 'recognition' ? recognition : part.status()),
  ]);
  return { ready: recognition.ready, engines: Object.fromEntries(statuses) };
}

export async function healthRoutes(app, context) {
  const operator = sha256(await ensureOperatorToken(context.settings));
  const summary = "What runs. With the operator's token, also why not";
  app.get('/health', { schema: { ...NO_TOKEN, summary } }, async request =>
    health(
      context,
      sha256(bearerToken(request)) === operator ? forOperator : forAnyone,
    ),
  );
}
