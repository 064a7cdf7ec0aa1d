import { NO_TOKEN } from '../../plumbing/http/schemas.js';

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

export async function healthRoutes(app, context) {
  app.get(
    '/health',
    { schema: { ...NO_TOKEN, summary: 'What runs, and what is missing' } },
    async () => health(context),
  );
}
