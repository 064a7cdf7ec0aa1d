import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { scriptedSegment, videoOfLength } from './testing/standIn/index.js';
import { createClient, PASSWORD } from './testing/client.js';
import { QUICK_RETRIES, refusal, useStandIn } from './testing/standInSuite.js';

const server = useStandIn({
  limits: {
    ...QUICK_RETRIES,
    wrongPasswordsPerMinute: 2,
    linksPerMinute: 2,
    refusalsPerMinute: 3,
  },
});
const guest = () => createClient(server.url);
const operator = () => createClient(server.url, server.operatorToken);
const signIn = (email, password = PASSWORD) =>
  guest().post('/auth/signin', { email, password });

describe('an account', () => {
  test('starts at 0, and signs in however its email is typed', async () => {
    const credentials = { email: 'Mei@Example.com ', password: PASSWORD };
    const { user } = await guest().post('/auth/signup', credentials);
    assert.deepEqual([user.email, user.creditBalance], ['mei@example.com', 0]);
    assert.deepEqual((await signIn('ｍｅｉ＠example.com')).user, user);
    assert.deepEqual(refusal(await guest().post('/auth/signup', credentials)), [
      409,
      'email_taken',
    ]);
  });

  test('limits wrong passwords, but not right ones', async () => {
    const { email } = await server.account();
    const statuses = [];
    for (const password of [
      PASSWORD,
      PASSWORD,
      PASSWORD,
      'wrong',
      'wrong',
      PASSWORD,
    ]) {
      statuses.push((await signIn(email, password)).status);
    }
    assert.deepEqual(statuses, [200, 200, 200, 401, 401, 429]);
    assert.deepEqual(refusal(await signIn('nobody@example.com')), [
      401,
      'wrong_credentials',
    ]);
  });

  test('loses a token by signing out, by expiry and by a new password', async () => {
    const { email } = await server.account();
    for (const end of [
      client => client.post('/auth/signout'),
      () => server.faults.expireTokens(email),
      () =>
        operator().post('/operator/password', {
          email,
          password: 'another one',
        }),
    ]) {
      const client = createClient(server.url, (await signIn(email)).token);
      assert.equal((await client.get('/credits')).status, 200);
      await end(client);
      assert.deepEqual(refusal(await client.get('/credits')), [
        401,
        'unauthorized',
      ]);
    }
    assert.equal((await signIn(email, 'another one')).status, 200);
  });
});

describe('the server', () => {
  test('names its engines, and is ready when recognition is', async () => {
    const { ready, engines } = await guest().get('/health');
    assert.deepEqual(
      [ready, engines.recognition.model, engines.links.ready],
      [true, 'scripted', true],
    );
    server.faults.recognitionDown();
    assert.equal((await guest().get('/health')).ready, false);
  });

  test('describes every route, and each wants the token that it describes', async () => {
    const user = await server.account();
    const { paths } = await guest().get('/openapi.json');
    assert.ok(
      paths['/segments'].post.requestBody.content['multipart/form-data'],
    );
    for (const [route, methods] of Object.entries(paths)) {
      for (const [method, { summary, security }] of Object.entries(methods)) {
        assert.ok(summary, route);
        const strangers = security
          ? security.flatMap(() => [guest(), user])
          : [guest(), operator()];
        for (const stranger of strangers) {
          const reply = await stranger.call(
            method.toUpperCase(),
            route.replaceAll(/{\w+}/g, '1'),
          );
          assert.deepEqual(
            [route, ...refusal(reply)],
            [route, 401, 'unauthorized'],
          );
        }
      }
    }
  });

  test('answers bad requests with a code and the cause', async () => {
    const user = await server.account();
    const raw = async (route, body) => {
      const headers = {
        'content-type': 'application/json',
        authorization: `Bearer ${user.token}`,
      };
      const reply = await fetch(server.url + route, {
        method: 'POST',
        headers,
        body,
      });
      return { ...(await reply.json()), status: reply.status };
    };
    for (const [reply, status, cause] of [
      [await raw('/jobs/link', '{"jobId":'), 400, /JSON/],
      [await raw('/jobs/job/retry', ''), 404, /no such job/],
      [
        await user.post('/jobs/link', { jobId: '../x', url: '' }),
        400,
        /jobId must be 1 to 64/,
      ],
      [await user.post('/jobs/link', { jobId: 'job' }), 400, /url/],
      [await user.link('x'.repeat(2 ** 20)), 413, /too large/],
      [await user.poll('job', -1), 400, /after must be a whole number/],
      [await user.get('/jobs/%E0/segments'), 400, /url/],
      [await user.get('/nowhere?secret=1'), 404, /no GET \/nowhere\.$/],
      [
        await guest().post('/auth/signup', {
          email: 'mei',
          password: PASSWORD,
        }),
        400,
        /email must be an email/,
      ],
      [
        await guest().post('/auth/signup', {
          email: 'a@b.c',
          password: 'short',
        }),
        400,
        /password.*8/,
      ],
    ]) {
      assert.deepEqual([reply.status, typeof reply.code], [status, 'string']);
      assert.match(reply.message, cause);
    }
  });

  test('limits new links, but not replays', async () => {
    const user = await server.account();
    const statuses = [];
    for (const jobId of ['a', 'b', 'c', 'a']) {
      statuses.push((await user.link(videoOfLength(5), jobId)).status);
    }
    assert.deepEqual(statuses, [200, 200, 429, 200]);
  });

  test('refuses a flood of combining marks in any text', async () => {
    const text = `a${'\u0301'.repeat(70_000)}${'\u0316'.repeat(70_000)}`;
    for (const reply of [
      await (
        await server.account()
      ).post('/tts/reading', { text, voiceId: 'yue-female' }),
      await signIn('a@example.com', text.slice(0, 99)),
    ]) {
      assert.deepEqual(refusal(reply), [400, 'bad_request']);
      assert.match(reply.message, /30 combining marks/);
    }
  });

  test('limits large requests that are refused, and no others', async () => {
    const user = await server.account(1);
    const statuses = [];
    for (const index of [0, 1, 0, 1, 2, 2, 2, 2]) {
      statuses.push((await user.segment('job', index)).status);
    }
    assert.deepEqual(statuses, [200, 200, 200, 200, 402, 402, 402, 429]);
    assert.equal((await user.post('/jobs/job/stop')).status, 200);
  });

  test('logs no token, password, email or text', async () => {
    const user = await server.account(1);
    server.faults.failSegment(0, 1);
    await user.link(videoOfLength(30), 'job');
    await Array.fromAsync(user.stream('job'));
    await user.get(`/credits?ticket=${user.token}`);
    const log = server.logged.join('');
    assert.match(log, /task failed/);
    const { text } = scriptedSegment(0);
    for (const secret of [
      user.token,
      server.operatorToken,
      PASSWORD,
      user.email,
      text.slice(0, 3),
      '煲湯',
    ]) {
      assert.ok(!log.includes(secret), secret);
    }
  });
});
