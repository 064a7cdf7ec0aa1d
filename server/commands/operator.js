// Commands that ask a running server, with the operator's token.
import { randomUUID } from 'node:crypto';
import { newToken } from '../features/accounts/passwords.js';
import { readOperatorToken } from '../features/operator/token.js';
import { addressOf } from '../settings.js';
import { say } from './statusLines.js';

const NEW_PASSWORD_BYTES = 12;

async function ask(settings, { server = addressOf(settings) }, route, body) {
  const token = await readOperatorToken(settings);
  const response = await fetch(new URL(`/operator/${route}`, server), {
    method: body ? 'POST' : 'GET',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
    },
    body: body && JSON.stringify(body),
  }).catch(cause => {
    throw new Error(
      `No server answers at ${server}. Start it, or give --server.`,
      { cause },
    );
  });
  const answer = response.status === 204 ? null : await response.json();
  if (!response.ok) {
    throw new Error(answer.message);
  }
  return answer;
}

export async function grant(settings, email, credits, options) {
  const refKey = options.key ?? `grant:${randomUUID()}`;
  const { balance } = await ask(settings, options, 'credits', {
    email,
    credits,
    refKey,
  });
  say(`${email} has ${balance} credits.`);
}

export async function listPurchases(settings, options) {
  const route = options.all ? 'purchases' : 'purchases?status=pending';
  const { purchases } = await ask(settings, options, route);
  for (const {
    number,
    createdAt,
    status,
    cancelled,
    credits,
    currency,
    amountMinor,
    email,
  } of purchases) {
    const price = `${currency} ${(amountMinor / 100).toFixed(2)}`;
    say(
      [
        number,
        createdAt,
        cancelled ? 'cancelled' : status,
        `${credits} credits`,
        price,
        email ?? '(erased)',
      ].join('  '),
    );
  }
  if (purchases.length === 0) {
    say(options.all ? 'There are no purchases.' : 'No purchase is pending.');
  }
}

export async function settlePurchase(settings, number, status, options) {
  const route = `purchases/${encodeURIComponent(number)}`;
  const { purchase } = await ask(settings, options, route, { status });
  say(`The purchase of ${purchase.credits} credits is ${purchase.status}.`);
}

// Made here, so that no password is left in the shell's history.
export async function resetPassword(settings, email, options) {
  const password = newToken(NEW_PASSWORD_BYTES);
  await ask(settings, options, 'password', { email, password });
  say(`${email} is signed out everywhere. The new password is ${password}`);
}

export async function resetCode(settings, email, options) {
  const { code, expiresAt } = await ask(settings, options, 'reset-code', {
    email,
  });
  say(`${email} can choose a new password, once, until ${expiresAt}.`);
  say(`The code for "Forgot your password?" is ${code}`);
}

export async function audit(settings, options) {
  const { faults } = await ask(settings, options, 'audit');
  for (const { rule, count, examples } of faults) {
    say(`Broken ${count} time(s): ${rule}. See ${examples.join(', ')}`);
  }
  if (faults.length > 0) {
    throw new Error('The audit found faults.');
  }
  say('The ledger is sound.');
}
