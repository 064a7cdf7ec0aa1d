// make.js says what each fixture holds.
import assert from 'node:assert/strict';
import { globSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { scriptedSegment, videoOfLength } from '../standIn/index.js';
import { remove } from '../../plumbing/storage/files.js';
import { createClient, PASSWORD, untilFinal } from '../client.js';
import { refusal } from '../standInSuite.js';
import {
  EMAIL,
  newDataDir,
  OPERATOR_TOKEN,
  serveFolder,
  SPEECH,
  TITLE,
  unpack,
} from './archive.js';

const FIXTURES = globSync('*.tar.br', { cwd: import.meta.dirname });
assert.ok(FIXTURES.length > 0);

for (const name of FIXTURES) {
  test(`the data in ${name} opens, and its work goes on`, async t => {
    const dataDir = await newDataDir();
    await unpack(path.join(import.meta.dirname, name), dataDir);
    const { url, close } = await serveFolder(dataDir);
    t.after(() => close().then(() => remove(dataDir)));
    const operator = createClient(url, OPERATOR_TOKEN);
    const { token } = await createClient(url).post('/auth/signin', {
      email: EMAIL,
      password: PASSWORD,
    });
    const user = createClient(url, token);

    assert.equal(
      (await user.segment('done', 0)).segment.text,
      scriptedSegment(0, 2).text,
    );
    assert.deepEqual(refusal(await user.poll('deleted')), [410, 'job_deleted']);
    assert.equal((await user.reach('failed')).job.status, 'done');
    assert.equal((await user.request('POST', '/tts', SPEECH)).status, 200);
    assert.equal((await user.poll('short')).job.needsCredit, true);
    assert.equal(await user.balance(), 0);
    if (name.startsWith('0.1.')) {
      await user.post('/backup', { records: [{ ...TITLE, jobId: 'done' }] });
    }
    const { jobs } = await user.get('/backup');
    const { records } = jobs.find(({ id }) => id === 'done');
    assert.deepEqual([jobs.length, records], [3, [TITLE]]);

    const [{ serial }] = (
      await operator.get('/operator/purchases?status=pending')
    ).purchases;
    await operator.post(`/operator/purchases/${serial}`, { status: 'paid' });
    await user.post('/jobs/short/retry');
    assert.equal((await user.reach('short')).job.status, 'done');
    assert.equal(await user.balance(), 59);
    const again = (await user.link(videoOfLength(65), 'again')).job;
    assert.deepEqual([again.status, again.charged], ['done', 0]);
    assert.deepEqual(
      (await user.get('/jobs')).jobs.map(({ id, charged }) => [id, charged]),
      [
        ['again', 0],
        ['short', 2],
        ['failed', 0],
        ['done', 1],
      ],
    );
    assert.equal(
      (await untilFinal(() => user.post('/jobs/done/speakers'))).count,
      1,
    );
    assert.deepEqual((await operator.get('/operator/audit')).faults, []);
  });
}
