// A small client of the API, for tests and benchmarks.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { EventSourceParserStream } from 'eventsource-parser/stream';
import { encodeWav, SPEECH_RATE } from '../../core/wav.js';

export const PASSWORD = 'correct horse';
const PATIENCE_MS = 180_000;

// Different seeds make different audio.
export const wavOf = (seconds, seed = 1) =>
  encodeWav(new Int16Array(Math.round(seconds * SPEECH_RATE)).fill(seed));

export function segmentForm(fields, audio) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) {
      form.append(name, String(value));
    }
  }
  form.append('audio', new Blob([audio]), 'segment.wav');
  return form;
}

// Resolves to the first truthy result of `check`.
export async function until(
  check,
  what = String(check),
  limitMs = PATIENCE_MS,
) {
  const deadline = Date.now() + limitMs;
  for (
    let waitMs = 5;
    Date.now() < deadline;
    waitMs = Math.min(100, waitMs * 2)
  ) {
    const result = await check();
    if (result) {
      return result;
    }
    await sleep(waitMs);
  }
  throw new Error(`Gave up waiting for ${what}`);
}

// Sends again while the answer is 202, as the app does.
export const untilFinal = send =>
  until(async () => {
    const reply = await send();
    return reply.status !== 202 && reply;
  }, String(send));

export function createClient(url, token) {
  function request(method, route, body, { headers, signal } = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(url + route, {
      method,
      signal,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
  }

  // Resolves to the reply's fields, with its `status` and `headers`.
  async function call(...args) {
    const response = await request(...args);
    const text = await response.text();
    const { status, headers } = response;
    return { ...(text && JSON.parse(text)), status, headers };
  }

  const get = route => call('GET', route);
  const post = (route, body, options) => call('POST', route, body, options);
  const poll = (jobId, after = 0) =>
    get(`/jobs/${jobId}/segments?after=${after}`);

  // Yields `{event, cursor, data}`, and ends when the server does.
  async function* stream(jobId, after, signal) {
    const response = await request('GET', `/jobs/${jobId}/stream`, undefined, {
      headers: after === undefined ? {} : { 'last-event-id': String(after) },
      signal,
    });
    if (!response.ok) {
      throw new Error(`The stream was refused: ${await response.text()}`);
    }
    for await (const { event, id, data } of response.body
      .pipeThrough(new TextDecoderStream())
      .pipeThrough(new EventSourceParserStream())) {
      yield { event, cursor: Number(id), data: JSON.parse(data) };
    }
  }

  return {
    token,
    request,
    call,
    get,
    post,
    poll,
    stream,
    link: (link, jobId = randomUUID(), extra = {}) =>
      post('/jobs/link', { jobId, url: link, ...extra }),
    segment: (jobId, index, { audio = wavOf(2), options, ...fields } = {}) =>
      post(
        '/segments',
        segmentForm({ idempotencyKey: `${jobId}:${index}`, ...fields }, audio),
        options,
      ),
    remove: jobId => call('DELETE', `/jobs/${jobId}`),
    balance: async () => (await get('/credits')).balance,
    // Every entry, oldest first.
    async entries() {
      const entries = [];
      let page = { next: '' };
      while (page.next !== null) {
        page = await get(
          page.next ? `/credits?before=${page.next}` : '/credits',
        );
        entries.push(...page.entries);
      }
      return entries.reverse();
    },
    // The job's whole state, once it meets the condition: by default, at rest.
    reach: (jobId, condition = ({ job }) => !job.active) =>
      until(async () => {
        const state = await poll(jobId);
        return condition(state) && state;
      }, String(condition)),
  };
}

// A client for a new account of a server `{url, operatorToken}`.
export async function newAccount({ url, operatorToken }, credits = 0) {
  const email = `${randomUUID()}@example.com`;
  const { token, user } = await createClient(url).post('/auth/signup', {
    email,
    password: PASSWORD,
  });
  const topUp = (amount, refKey = `grant:${randomUUID()}`) =>
    createClient(url, operatorToken).post('/operator/credits', {
      email,
      credits: amount,
      refKey,
    });
  if (credits > 0) {
    await topUp(credits);
  }
  return { ...createClient(url, token), email, userId: user.id, topUp };
}
