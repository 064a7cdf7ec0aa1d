import { matchesIn, searchPattern } from '../../../core/searchPattern';
import { readLibrary } from '../library';
import { setWorkspace, workspace } from '../workspace';
import { stepHistory } from './changes';
import {
  deleteLines,
  editLine,
  forgetWritten,
  joinLines,
  moveLine,
  replaceMatches,
  splitLine,
} from './edits';
import { readTranscript } from './reading';
import { applyChanges, readChanges } from './records';
import { linesBeingEdited, storeRegrouping } from './regroup';
import {
  giveLines,
  mergeSpeakers,
  NEW_SPEAKER,
  renameSpeaker,
} from './speakers';
import { hear, newDevice, script, storedLines } from './testing/talk';
import { textIn } from './wording';

const [ONE, TWO] = ['job:s1', 'job:s2'];
const WRITTEN = { written: true };

async function talk() {
  const device = await newDevice();
  await hear(
    0,
    ['A', 0, 6, '今日我哋保糖。'],
    ['B', 7, 15, '保糖好難，係咪呀？'],
    ['A', 16, 19, '唔難。'],
  );
  return device;
}

async function replaceAll(query, text, written = false) {
  const lines = await storedLines();
  const matches = matchesIn(
    lines.map(line => textIn(line, written)),
    searchPattern(query),
  );
  await replaceMatches(
    'job',
    matches.map(parts =>
      parts.map(part => ({ ...part, line: lines[part.index] })),
    ),
    text,
    written,
  );
}

const regroup = (count, ...turns) =>
  storeRegrouping(
    workspace().db,
    'job',
    turns.map(([start, end, speaker]) => ({ start, end, speaker })),
    count,
  );

beforeEach(talk);

test('every kind of change is undone and redone exactly, one at a time', async () => {
  const state = async () => {
    const { speakers, lines } = await readTranscript('job', { written: false });
    return [
      speakers,
      lines.map(({ isChanged, ...line }) => line),
      await script(WRITTEN),
    ];
  };
  const states = [await state()];
  for (const change of [
    () => regroup(3, [0, 7, 0], [7, 11, 1], [11, 20, 2]),
    ([first]) => editLine(first, { text: '聽日我哋保糖。' }),
    ([first]) => editLine(first, { text: '明天一起保糖。', written: true }),
    () => replaceAll('保糖', '煲湯'),
    ([first]) => splitLine(first, 2, false),
    ([, second, third]) => joinLines(second, third),
    ([first, second]) =>
      moveLine(first, { start: 0, end: 3 }, { after: second }),
    ([, second]) => forgetWritten(second),
    ([first]) => giveLines('job', [first.id], NEW_SPEAKER),
    () => renameSpeaker(ONE, 'Host'),
    lines => mergeSpeakers('job', lines.at(-1).speakerId, ONE),
    lines => deleteLines('job', [lines[0].id, lines[2].id]),
  ]) {
    await change(await storedLines());
    expect(await state()).not.toEqual(states.at(-1));
    states.push(await state());
  }
  for (const [way, expected] of [
    ['undo', states.slice(0, -1).reverse()],
    ['redo', states.slice(1)],
  ]) {
    for (const wanted of expected) {
      await stepHistory('job', way);
      expect(await state()).toEqual(wanted);
    }
  }
});

test('typing in one visit is one step', async () => {
  const visit = {};
  for (const text of ['今', '今晚', '今晚食飯。']) {
    await editLine((await storedLines())[0], { text, visit });
  }
  await stepHistory('job', 'undo');
  expect((await script())[0]).toBe('Speaker 1: 今日我哋保糖。');
});

test('a written line is edited apart from the spoken one, and keeps its times', async () => {
  expect((await script(WRITTEN))[0]).toContain('我們');
  await replaceAll('我們', '大家', true);
  const [line] = (await readTranscript('job', WRITTEN)).lines;
  expect(line.text).toContain('大家');
  expect([line.words[0].start, line.words.at(-1).end]).toEqual([0, 6]);
  expect((await script())[0]).toBe('Speaker 1: 今日我哋保糖。');
});

test('a split falls at the word’s own time, and a join takes it back', async () => {
  const before = await script();
  await splitLine((await storedLines())[1], 5, false);
  const [, first, second] = await storedLines();
  expect([first.text, first.end, second.text, second.start]).toEqual([
    '保糖好難，',
    second.start,
    '係咪呀？',
    7 + (8 * 4) / 7,
  ]);
  expect(await splitLine(second, 0, false)).toBe(null);
  await joinLines(first, second);
  expect(await script()).toEqual(before);
});

test('a line that is moved into its neighbour takes the time from it', async () => {
  const [before, line, after] = await storedLines();
  await moveLine(line, { start: 5, end: 14 }, { before, after });
  const { lines } = await readTranscript('job');
  expect(
    lines.map(({ start, end, words }) => [
      start,
      words[0].start,
      end,
      words.at(-1).end,
    ]),
  ).toEqual([
    [0, 0, 5, 5],
    [5, 5, 14, 14],
    [16, 16, 19, 19],
  ]);
});

test('a merge keeps the one name, and holds for lines still to come', async () => {
  await renameSpeaker(TWO, 'Host');
  await mergeSpeakers('job', TWO, ONE);
  await hear(1, ['B', 31, 35, '再見。']);
  expect((await script()).map(line => line.split(':')[0])).toEqual(
    Array(4).fill('Host'),
  );
});

test('a speaker without lines is gone, and their number is free again', async () => {
  const [first] = await storedLines();
  await giveLines('job', [first.id], NEW_SPEAKER);
  await giveLines('job', [first.id], ONE);
  expect((await readTranscript('job')).speakers).toHaveLength(2);
  await giveLines('job', [first.id], NEW_SPEAKER);
  expect((await script())[0]).toMatch(/^Speaker 3/);
});

test('Library ignores punctuation as the transcript does, across a join too, and finds names', async () => {
  await hear(1, ['B', 31, 35, '我 send 埋個 link。']);
  await renameSpeaker(TWO, 'Dr. Wong');
  const lines = (await storedLines()).map(line => line.text);
  for (const query of [
    '好難係咪',
    'SEND埋',
    '保糖保糖',
    '唔難我send',
    '，',
    '保難',
  ]) {
    const isInTranscript = matchesIn(lines, searchPattern(query)).length > 0;
    expect([query, isInTranscript]).toEqual([query, query !== '保難']);
    expect(await readLibrary({ query })).toHaveLength(Number(isInTranscript));
  }
  expect(await readLibrary({ query: 'dr wong' })).toHaveLength(1);
  expect(await readLibrary({ query: 'dog' })).toHaveLength(0);
});

describe('regrouping', () => {
  test('cuts lines at the turns, and joins what one person said', async () => {
    await hear(1, ['A', 30, 33, '咁我哋'], ['C', 33, 36, '開始啦。']);
    await regroup(null, [0, 7, 0], [7, 11.5, 1], [11.5, 15, 2], [16, 36, 0]);
    expect(await script()).toEqual([
      'Speaker 1: 今日我哋保糖。',
      'Speaker 2: 保糖好難，',
      'Speaker 3: 係咪呀？',
      'Speaker 1: 唔難。',
      'Speaker 1: 咁我哋開始啦。',
    ]);
  });

  test('loses no name, edit or chosen speaker, and cuts no open line', async () => {
    const [first, second, third] = await storedLines();
    await renameSpeaker(TWO, 'Guest');
    await editLine(first, { text: '今日我哋煲湯。' });
    await giveLines('job', [third.id], TWO);
    linesBeingEdited.add(second.id);
    await regroup(null, [0, 2, 0], [2, 7, 1], [7, 13, 2], [13, 19, 0]);
    linesBeingEdited.clear();
    expect(await script()).toEqual([
      'Speaker 1: 今日我哋煲湯。',
      'Guest: 保糖好難，係咪呀？',
      'Guest: 唔難。',
    ]);
  });

  test('twice changes nothing more', async () => {
    const turns = [
      [0, 11.5, 0],
      [11.5, 19, 1],
    ];
    await regroup(2, ...turns);
    const once = await storedLines();
    await regroup(2, ...turns);
    expect(await storedLines()).toEqual(once);
  });
});

describe('another device', () => {
  async function exchange(...devices) {
    const all = [];
    for (const { db } of devices) {
      all.push(
        ...JSON.parse(JSON.stringify((await readChanges(db, 'job')).records)),
      );
    }
    const scripts = [];
    for (const device of devices) {
      await applyChanges(device.db, 'job', all);
      await applyChanges(device.db, 'job', all.reverse());
      setWorkspace(device);
      scripts.push(await script());
    }
    return scripts;
  }

  test('gets each change, and changes to different lines both survive', async () => {
    const phone = workspace();
    let lines = await storedLines();
    await editLine(lines[0], { text: '今日我哋煲湯。' });
    await deleteLines('job', [lines[2].id]);
    await renameSpeaker(ONE, 'Host');
    const tablet = await talk();
    lines = await storedLines();
    await giveLines('job', [await splitLine(lines[1], 5, false)], NEW_SPEAKER);
    const expected = [
      'Host: 今日我哋煲湯。',
      'Speaker 2: 保糖好難，',
      'Speaker 3: 係咪呀？',
    ];
    expect(await exchange(phone, tablet)).toEqual([expected, expected]);
  });

  test('that cut the talk differently has no words twice, and loses none', async () => {
    const phone = workspace();
    await regroup(null, [0, 7, 0], [7, 11.5, 1], [11.5, 19, 0]);
    await editLine((await storedLines())[2], { text: '係唔係呀？' });
    const scripts = await exchange(phone, await talk());
    for (const lines of scripts) {
      expect(lines.map(line => line.split(': ')[1]).join('')).toBe(
        '今日我哋保糖。保糖好難，係唔係呀？唔難。',
      );
    }
  });

  test('is told only what changed since it last asked', async () => {
    const { db } = workspace();
    await renameSpeaker(ONE, 'Host');
    const { revision } = await readChanges(db, 'job');
    const [first] = await storedLines();
    await editLine(first, { text: '好。' });
    expect((await readChanges(db, 'job', revision)).records).toMatchObject([
      { kind: 'line', id: first.id },
    ]);
  });
});
