import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { until, untilFinal } from '../../testing/client.js';
import { refusal, spending, useStandIn } from '../../testing/standInSuite.js';

describe('POST /summaries', () => {
  const server = useStandIn();
  const asking = more => ({
    refKey: randomUUID(),
    jobId: 'job',
    format: 'actions',
    transcript: 'Host: 阿明負責寫報告，星期五之前交。',
    ...more,
  });
  const summarise = (user, body) =>
    untilFinal(() => user.post('/summaries', body));

  test('costs 1 credit once, and a repeat gets the same summary at balance 0', async () => {
    const user = await server.account(1);
    const body = asking();
    const { summary } = await summarise(user, body);
    assert.match(summary.text, /阿明負責寫報告/);
    assert.deepEqual((await summarise(user, body)).summary, summary);
    assert.deepEqual(await spending(user), [[body.refKey, -1]]);
    assert.equal((await summarise(user, asking())).status, 402);
    assert.deepEqual(
      refusal(await summarise(user, { ...body, format: 'qa' })),
      [422, 'key_conflict'],
    );
  });

  test("without a transcript it uses the job's own text, and only its owner's", async () => {
    const [user, other] = [await server.account(2), await server.account(1)];
    await user.segment('job', 0, { last: true });
    const body = asking({ transcript: undefined, format: 'paragraph' });
    assert.match((await summarise(user, body)).summary.text, /煲湯/);
    assert.deepEqual(refusal(await summarise(other, body)), [
      404,
      'job_not_found',
    ]);
    await user.remove('job');
    assert.equal((await summarise(user, body)).status, 410);
  });

  test('an empty transcript and a bad field are refused free', async () => {
    const user = await server.account(1);
    for (const transcript of ['', '\ufeff \r\n', 'Speaker 1: \nSpeaker 2: …']) {
      assert.deepEqual(refusal(await summarise(user, asking({ transcript }))), [
        422,
        'empty_transcript',
      ]);
    }
    for (const bad of [{ format: 'poem' }, { request: '字'.repeat(301) }]) {
      assert.equal((await summarise(user, asking(bad))).status, 400);
    }
    assert.deepEqual(await spending(user), []);
    const odd = asking({
      request: '𨋢'.repeat(300),
      transcript: 'A: 搭𨋢\0上去\ud800。',
    });
    assert.equal((await summarise(user, odd)).status, 200);
  });

  test('a slow one answers 202 with its progress', async () => {
    const user = await server.account(1);
    const body = asking({ waitMs: 1000 });
    server.faults.holdSummaries();
    const { status, progress } = await until(async () => {
      const reply = await user.post('/summaries', body);
      return reply.progress !== null && reply;
    });
    assert.deepEqual(
      [status, progress],
      [202, { stage: 'write', share: 0.5, text: '• 寫到一半' }],
    );
    server.faults.holdSummaries(false);
    assert.equal((await summarise(user, body)).status, 200);
    assert.equal(server.engines.summary.summarised.length, 1);
  });

  test('the same sentences again, or in the wrong language, are free', async () => {
    const user = await server.account(2);
    server.faults.quoteSummaries();
    const first = asking();
    for (const body of [
      first,
      asking(),
      asking({ format: 'bullets' }),
      asking({ jobId: 'other', request: '用英文' }),
    ]) {
      assert.equal(
        (await summarise(user, body)).summary.free,
        body === first ? undefined : true,
      );
    }
    assert.equal(await user.balance(), 1);
  });

  test('a summary that is quoted without warning is free', async () => {
    const user = await server.account(1);
    server.faults.quoteSummaries({ unforeseen: true });
    assert.equal((await summarise(user, asking())).summary.quoted, true);
    assert.equal(await user.balance(), 1);
  });

  test('a failure is refunded, and its retry is free', async () => {
    const user = await server.account(1);
    const body = asking();
    server.faults.failSummary();
    assert.equal((await summarise(user, body)).refunded, true);
    assert.equal((await summarise(user, body)).status, 200);
    assert.equal(await user.balance(), 1);
  });
});
