import { timeWords } from '../../../core/captions/words';
import { readLibrary } from '../library';
import { openWorkspace, setWorkspace, workspace } from '../workspace';
import { editLine } from '../transcript/edits';
import { renameSpeaker } from '../transcript/speakers';
import { insertJob, readJob } from './jobStore';
import { storeChanges } from './serverChanges';
import { readTranscript, transcriptText } from '../transcript/reading';

const [A, B] = [
  [1, 0],
  [0, 1],
];
let jobId = 0;

/** Turns are `[voiceprint, start, end, text]`. */
function segment(index, ...turns) {
  const voiceprints = [...new Set(turns.map(turn => turn[0]))];
  return {
    index,
    startSec: Math.max(0, 30 * index - 0.5),
    endSec: 30 * index + 30,
    status: 'done',
    attempts: 0,
    voiceprints,
    words: turns.flatMap(([print, start, end, text]) =>
      timeWords(text, { start, end }).map(word => ({
        ...word,
        voice: voiceprints.indexOf(print),
      })),
    ),
  };
}

const job = {
  title: '片',
  durationSec: 330,
  segmentCount: 11,
  active: true,
  needsCredit: false,
  stopped: false,
};
const arrive = (cursor, ...segments) =>
  storeChanges(workspace().db, jobId, { job, segments, cursor });

beforeAll(async () => setWorkspace(await openWorkspace('listener')));
beforeEach(() => {
  jobId = `job-${Math.random()}`;
  return insertJob(workspace().db, {
    id: jobId,
    source: 'link',
    title: 'link',
    language: 'auto',
  });
});

test('three turns in one segment are labelled A, B, A', async () => {
  await arrive(
    1,
    segment(0, [A, 0, 3, '幾點開會'], [B, 3, 6, '三點'], [A, 6, 7, '好']),
  );
  expect(await transcriptText(jobId)).toBe(
    'Speaker 1: 幾點開會\nSpeaker 2: 三點\nSpeaker 1: 好',
  );
});

test('a speaker renamed early still has the name five minutes later', async () => {
  await arrive(1, segment(0, [A, 0, 5, '歡迎。'], [B, 6, 29, '多謝。']));
  await renameSpeaker((await readTranscript(jobId)).speakers[0].id, ' Host ');
  await arrive(2, segment(10, [A, 310, 313, '再見。']));
  expect(await transcriptText(jobId)).toBe(
    'Host: 歡迎。\nSpeaker 2: 多謝。\nHost: 再見。',
  );
});

test('a replay adds nothing and undoes no edit; an older cursor is ignored', async () => {
  const first = segment(0, [A, 0, 3, '你好。']);
  await arrive(1, first);
  const [line] = (await readTranscript(jobId)).lines;
  await editLine({ ...line, jobId }, { text: '你好嗎？' });
  await arrive(5, first);
  await arrive(2, { ...first, status: 'failed' });
  expect(await transcriptText(jobId)).toBe('Speaker 1: 你好嗎？');
  expect(await readJob(jobId)).toMatchObject({ cursor: 5, status: 'partial' });
});

test('a sentence cut by a join is one line, even while it is being edited', async () => {
  await arrive(1, segment(0, [A, 26, 29.8, '我地慢']));
  const [seen] = (await readTranscript(jobId)).lines;
  await arrive(2, segment(1, [A, 29.8, 31, '慢行。'], [A, 32, 34, '好。']));
  await editLine({ ...seen, jobId }, { text: '我哋慢' });
  const { lines } = await readTranscript(jobId);
  expect(lines.map(line => line.text)).toEqual(['我哋慢慢行。', '好。']);
  expect(await readLibrary({ query: '哋慢慢' })).toMatchObject([
    { id: jobId, found: { runs: ['我', '哋慢慢', '行。 好。'] } },
  ]);
});

test('a batch that cannot be stored leaves the cursor where it was', async () => {
  const broken = { ...segment(1, [A, 30, 33, '二。']), voiceprints: null };
  await expect(
    arrive(2, segment(0, [A, 0, 3, '一。']), broken),
  ).rejects.toThrow();
  expect((await readJob(jobId)).cursor).toBe(0);
  expect(await transcriptText(jobId)).toBe('');
});
