import { MAX_PASSWORD_CHARACTERS } from '../../../core/limits.js';
import { allowance } from '../../plumbing/http/rateLimit.js';
import {
  EMAIL,
  fields,
  NEW_PASSWORD,
  NO_TOKEN,
} from '../../plumbing/http/schemas.js';
import { normaliseEmail, signIn, signOut, signUp } from './accounts.js';

export const bearerToken = request =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization)?.[1] ?? '';

export async function accountRoutes(app, context) {
  const { limits } = context;
  const passwordChecks = allowance(app, {
    max: limits.passwordChecksPerMinute,
    what: 'sign-ups and sign-ins from this address',
  });
  // Counted per address too, so that a stranger cannot lock the owner out.
  const wrongPasswords = allowance(app, {
    max: limits.wrongPasswordsPerMinute,
    what: 'sign-in attempts',
    keyGenerator: ({ ip, body }) => `${ip} ${normaliseEmail(body.email)}`,
  });

  app.post(
    '/auth/signup',
    {
      schema: {
        ...NO_TOKEN,
        summary: 'Create an account',
        body: fields({ email: EMAIL, password: NEW_PASSWORD }),
      },
      preHandler: passwordChecks.take,
    },
    request => signUp(context, request.body),
  );

  app.post(
    '/auth/signin',
    {
      schema: {
        ...NO_TOKEN,
        summary: 'Get a token',
        body: fields({
          email: EMAIL,
          password: { type: 'string', maxLength: MAX_PASSWORD_CHARACTERS },
        }),
      },
      preHandler: [wrongPasswords.take, passwordChecks.take],
    },
    async request => {
      const session = await signIn(context, request.body);
      await wrongPasswords.giveBack(request);
      return session;
    },
  );

  app.post(
    '/auth/signout',
    { schema: { summary: 'End this token' } },
    async (request, reply) => {
      await signOut(context.db, bearerToken(request));
      return reply.code(204).send();
    },
  );
}
