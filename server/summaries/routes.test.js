import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { until } from '../testing/client.js';
import { refusal, spending, useStandIn } from '../testing/standInSuite.js';

describe('POST /summaries', () => {
  const server = useStandIn();
  const asking = more => ({
    refKey: randomUUID(),
    jobId: 'job',
    format: 'actions',
    transcript: 'Host: 阿明負責寫報告，星期五之前交。',
    ...more,
  });

  test('costs 1 credit once, and a repeat gets the same summary at balance 0', async () => {
    const user = await server.account(1);
    const body = asking();
    const { summary } = await user.post('/summaries', body);
    assert.match(summary.text, /阿明：.*期限：星期五之前/);
    assert.deepEqual((await user.post('/summaries', body)).summary, summary);
    assert.deepEqual(await spending(user), [[body.refKey, -1]]);
    assert.equal((await user.post('/summaries', asking())).status, 402);
    assert.deepEqual(
      refusal(await user.post('/summaries', { ...body, format: 'qa' })),
      [422, 'key_conflict'],
    );
  });

  test("without a transcript it uses the job's own text, and only its owner's", async () => {
    const [user, other] = [await server.account(2), await server.account(1)];
    await user.segment('job', 0, { last: true });
    const body = asking({ transcript: undefined, format: 'paragraph' });
    assert.match((await user.post('/summaries', body)).summary.text, /煲湯/);
    assert.deepEqual(refusal(await other.post('/summaries', body)), [
      404,
      'job_not_found',
    ]);
    await user.remove('job');
    assert.equal((await user.post('/summaries', body)).status, 410);
  });

  test('an empty transcript and a bad field are refused free', async () => {
    const user = await server.account(1);
    for (const transcript of ['', '\ufeff \r\n', 'Speaker 1: \nSpeaker 2: …']) {
      assert.deepEqual(
        refusal(await user.post('/summaries', asking({ transcript }))),
        [422, 'empty_transcript'],
      );
    }
    for (const bad of [{ format: 'poem' }, { request: '字'.repeat(301) }]) {
      assert.equal((await user.post('/summaries', asking(bad))).status, 400);
    }
    assert.deepEqual(await spending(user), []);
    const odd = asking({
      request: '𨋢'.repeat(300),
      transcript: 'A: 搭𨋢\0上去\ud800。',
    });
    assert.equal((await user.post('/summaries', odd)).status, 200);
  });

  test('a slow one answers 202 with its progress', async () => {
    const user = await server.account(1);
    const body = asking();
    server.faults.holdSummaries();
    const { status, progress } = await user.post('/summaries', body);
    assert.deepEqual([status, progress], [202, { stage: 'write', share: 0.5 }]);
    server.faults.holdSummaries(false);
    await until(async () => (await user.post('/summaries', body)).summary);
    assert.equal(server.engines.summary.summarised.length, 1);
  });

  test('a failure is refunded, and its retry is free', async () => {
    const user = await server.account(1);
    const body = asking();
    server.faults.failSummary();
    assert.equal((await user.post('/summaries', body)).refunded, true);
    assert.equal((await user.post('/summaries', body)).status, 200);
    assert.equal(await user.balance(), 1);
  });
});
