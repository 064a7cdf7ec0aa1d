import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { videoOfLength } from '../../testing/standIn/index.js';
import {
  DATABASES,
  range,
  refusal,
  useStandIn,
} from '../../testing/standInSuite.js';

const record = (key, changedAt, value, jobId) => ({
  jobId,
  key,
  changedAt,
  value,
});
const keep = (user, ...records) => user.post('/backup', { records });
const valuesOf = ({ records }) => records.map(({ value }) => value);

for (const on of DATABASES) {
  describe(`the backup, on ${on}`, () => {
    const server = useStandIn({ on });

    async function accountWithJob() {
      const user = await server.account(1);
      await user.link(videoOfLength(30), 'talk');
      await user.reach('talk');
      return user;
    }

    test('the later change to a key wins, in whatever order they come', async () => {
      const user = await accountWithJob();
      const odd = 'nul \0, half \ud83c';
      await keep(
        user,
        record('a', 3, odd, 'talk'),
        record('a', 1, 'first', 'talk'),
      );
      const first = await user.get('/jobs/talk/backup');
      assert.deepEqual(valuesOf(first), [odd]);
      await keep(
        user,
        record('a', 2, 'late', 'talk'),
        record(odd, 2, null, 'talk'),
      );
      assert.deepEqual(
        (await user.get(`/jobs/talk/backup?after=${first.cursor}`)).records,
        [{ key: 'nul \ufffd, half \ufffd', changedAt: 2, value: null }],
      );
    });

    test('the news names each change once, and holds no text', async () => {
      const user = await accountWithJob();
      let cursor = 0;
      const news = async () => {
        const page = await user.get(`/backup?after=${cursor}`);
        cursor = page.cursor;
        return page;
      };
      assert.equal((await news()).jobs[0].status, 'done');
      assert.deepEqual((await news()).jobs, []);

      await keep(
        user,
        record('about:title', 1, 'Soup', 'talk'),
        record('line', 1, 'text', 'talk'),
        record('term', 1, '阿明'),
      );
      const changed = await news();
      assert.deepEqual(valuesOf(changed), ['阿明']);
      assert.deepEqual(changed.jobs.map(valuesOf), [['Soup']]);
      assert.equal(
        changed.jobs[0].backupCursor,
        (await user.get('/jobs/talk/backup')).cursor,
      );

      await user.remove('talk');
      assert.equal(
        (await keep(user, record('line', 2, 'late', 'talk'))).status,
        204,
      );
      const { jobs, deleted } = await news();
      assert.deepEqual([jobs, deleted], [[], ['talk']]);
      assert.equal((await user.get('/jobs/talk/backup')).status, 410);
      const kept = await server.context.db
        .selectFrom('backups')
        .select('key')
        .where('userId', '=', user.userId)
        .execute();
      assert.deepEqual(kept, [{ key: 'term' }]);

      cursor = 1e12;
      assert.equal((await news()).restarted, true);
    });

    test('pages miss nothing, and another account sees none of it', async () => {
      const user = await accountWithJob();
      await keep(user, ...range(300).map(at => record(`k${at}`, 1, at)));
      const first = await user.get('/backup');
      const second = await user.get(`/backup?after=${first.cursor}`);
      assert.deepEqual([first.more, second.more], [true, false]);
      assert.deepEqual([first, second].flatMap(valuesOf), range(300));

      const stranger = await server.account();
      await keep(stranger, record('line', 1, 'theirs', 'talk'));
      assert.equal((await stranger.get('/backup')).cursor, 0);
      assert.equal((await stranger.get('/jobs/talk/backup')).status, 404);
      assert.deepEqual(valuesOf(await user.get('/jobs/talk/backup')), []);
    });

    test('records past the allowance are refused whole', async () => {
      const user = await accountWithJob();
      const reply = await keep(
        user,
        record('small', 1, 'x', 'talk'),
        record('large', 1, 'x'.repeat(300_000), 'talk'),
      );
      assert.deepEqual(refusal(reply), [413, 'backup_full']);
      assert.deepEqual(valuesOf(await user.get('/jobs/talk/backup')), []);
    });
  });
}
