// One job on three slots.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { videoOfLength } from '../../testing/standIn/index.js';
import { until } from '../../testing/client.js';
import {
  QUICK_RETRIES,
  range,
  segmentsOf,
  spending,
  useStandIn,
} from '../../testing/standInSuite.js';

const server = useStandIn({
  on: 'PostgreSQL',
  segmentMs: 0,
  slots: 3,
  limits: { ...QUICK_RETRIES, turnsPerJob: 32 },
});
const untilHeard = count => until(() => server.heard.length >= count);
const doneIndexes = events =>
  segmentsOf(events)
    .filter(({ status }) => status === 'done')
    .map(({ index }) => index);

test('behind a slow segment others run a little ahead, and text and drafts keep their order', async () => {
  const user = await server.account(10);
  server.faults.holdSegments(0, 0);
  server.faults.failSegment(5, 2);
  await user.link(videoOfLength(300), 'job');
  const streamed = Array.fromAsync(user.stream('job'));
  await untilHeard(3);
  const { job, segments } = await user.poll('job');
  assert.deepEqual([segments, job.charged <= 3], [[], true]);

  server.faults.releaseSegments();
  const events = await streamed;
  assert.deepEqual(doneIndexes(events), range(10));
  events.forEach(({ event, data }, at) => {
    if (event === 'draft') {
      assert.equal(data.index, doneIndexes(events.slice(0, at)).length);
    }
  });
  assert.deepEqual(
    await spending(user),
    range(5).map(minute => [`job:${2 * minute}`, -1]),
  );
});

test('Stop costs only the segments under way', async () => {
  const user = await server.account(10);
  server.faults.holdSegments();
  await user.link(videoOfLength(600), 'job');
  await untilHeard(3);
  await user.post('/jobs/job/stop');
  server.faults.releaseSegments();
  const { job } = await user.reach('job');
  assert.deepEqual([job.doneCount, job.charged], [3, 2]);
});

test('idle workers start nothing that cannot be paid for', async () => {
  const user = await server.account(1);
  await user.link(videoOfLength(180), 'job');
  const { job } = await user.reach('job');
  assert.deepEqual(
    [job.doneCount, job.needsCredit, server.heard.length],
    [2, true, 2],
  );
});

test("another person's job gets the first slot that a long link frees", async () => {
  const [busy, viewer] = [await server.account(10), await server.account(1)];
  server.faults.holdSegments();
  await busy.link(videoOfLength(600), 'long');
  await untilHeard(3);
  await viewer.link(videoOfLength(20), 'reel', { language: 'mixed' });
  await viewer.reach('reel', ({ job }) => job.status === 'processing');
  server.faults.holdSegments(1);
  await viewer.reach('reel');
  assert.equal(server.heard[3].language, 'mixed');
  await busy.remove('long');
});

test('a segment runs again if another worker chose a different voice model first', async t => {
  const { recognition } = server.engines;
  const { transcribe } = recognition;
  t.mock.method(recognition, 'transcribe', async (request, options) => ({
    ...(await transcribe(request, options)),
    voiceModel: request.voiceModel ?? `model at ${request.startSec}`,
  }));
  const user = await server.account(1);
  server.faults.holdSegments();
  await user.link(videoOfLength(60), 'job');
  await untilHeard(2);
  server.faults.holdSegments(1);
  await user.reach('job', ({ job }) => job.doneCount === 1);
  server.faults.releaseSegments();
  await user.reach('job');
  assert.deepEqual(
    server.heard.map(({ index, voiceModel }) => [index, voiceModel]),
    [
      [0, null],
      [1, null],
      [1, 'model at 0'],
    ],
  );
});
