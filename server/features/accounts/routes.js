import { allowance } from '../../plumbing/http/rateLimit.js';
import {
  EMAIL,
  fields,
  NEW_PASSWORD,
  NO_TOKEN,
  PASSWORD,
} from '../../plumbing/http/schemas.js';
import {
  normaliseEmail,
  signIn,
  signOut,
  signUp,
  signUpTerms,
} from './accounts.js';
import { eraseAccount } from './erasing.js';
import { changePassword, redeemResetCode } from './passwordChanges.js';

const RESET_CODE = { type: 'string', maxLength: 64 };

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
    what: 'wrong passwords',
    keyGenerator: ({ ip, userId, body }) =>
      userId ?? `${ip} ${normaliseEmail(body.email)}`,
  });

  // A route that checks a secret. Without a result, it answers 204.
  const postWithSecret = (url, schema, handle) =>
    app.post(
      url,
      { schema, preHandler: [wrongPasswords.take, passwordChecks.take] },
      async (request, reply) => {
        const result = await handle(request);
        await wrongPasswords.giveBack(request);
        return result ?? reply.code(204).send();
      },
    );

  app.get(
    '/auth/signup',
    { schema: { ...NO_TOKEN, summary: 'What a new account would receive' } },
    async () => {
      const { open, credits } = await signUpTerms(context.db, context.settings);
      return { open, credits };
    },
  );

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

  postWithSecret(
    '/auth/signin',
    {
      ...NO_TOKEN,
      summary: 'Get a token',
      body: fields({ email: EMAIL, password: PASSWORD }),
    },
    ({ body }) => signIn(context, body),
  );

  postWithSecret(
    '/auth/reset',
    {
      ...NO_TOKEN,
      summary: "Choose a new password with the operator's one-time code",
      body: fields({
        email: EMAIL,
        code: RESET_CODE,
        newPassword: NEW_PASSWORD,
      }),
    },
    ({ body }) => redeemResetCode(context, body),
  );

  postWithSecret(
    '/auth/password',
    {
      summary: "Change the password, and end the account's other tokens",
      body: fields({ password: PASSWORD, newPassword: NEW_PASSWORD }),
    },
    request =>
      changePassword(context, {
        ...request.body,
        userId: request.userId,
        token: bearerToken(request),
      }),
  );

  postWithSecret(
    '/account/erase',
    {
      summary: 'Erase the account for good',
      body: fields({ password: PASSWORD }),
    },
    ({ userId, body }) => eraseAccount(context, userId, body.password),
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
