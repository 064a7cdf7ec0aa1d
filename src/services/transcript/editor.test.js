import { createEditor } from './editor';
import { hear, newDevice, script, storedLines } from './testing/talk';

let editor, lines, player, onEmptied;

const selected = () => {
  const { draft, selection } = editor.store.getState();
  return draft.slice(selection.from, selection.to);
};
async function after(action) {
  await action;
  lines = await storedLines();
}

beforeEach(async () => {
  await newDevice();
  await after(
    hear(
      0,
      ['A', 0, 7, '要保糖先夠火候。', '保糖火候'],
      ['B', 8, 12, '落啲粟米。', '粟米'],
      ['A', 27, 29.8, '我地慢'],
    ),
  );
  player = {
    store: { getState: () => ({ position: 0 }) },
    isPlayingOn: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    playSpan: jest.fn(),
  };
  onEmptied = jest.fn();
  editor = createEditor({
    player,
    onEmptied,
    getLines: () => lines,
    isWritten: () => false,
  });
});
afterEach(() => editor.close());

test('the walk selects and plays each doubt, and clears it whether or not it was changed', async () => {
  await after(editor.nextDoubt());
  expect(selected()).toBe('保糖');
  editor.type('要煲湯先夠火候。');
  await after(editor.submit());
  expect(editor.store.getState().correction).toMatchObject({
    wrong: '保糖',
    right: '煲湯',
  });
  expect(selected()).toBe('火候');
  await after(editor.submit());
  expect(selected()).toBe('粟米');
  await after(editor.submit());
  expect(editor.store.getState().line).toBe(null);
  expect(player.playSpan).toHaveBeenCalledTimes(3);
  expect(lines.map(line => [line.text, line.doubts]).slice(0, 2)).toEqual([
    ['要煲湯先夠火候。', 0],
    ['落啲粟米。', 0],
  ]);
});

test('listening stops for an edit, and carries on from that line', async () => {
  player.isPlayingOn.mockReturnValue(true);
  await editor.open(lines[1]);
  expect(player.pause).toHaveBeenCalled();
  await editor.close();
  expect(player.play).toHaveBeenCalledWith(8);
});

test('words that finish the line while it is being typed in are kept', async () => {
  await editor.open(lines[2]);
  editor.type('我哋慢');
  await after(hear(1, ['A', 29.8, 31, '慢行。']));
  await editor.catchUp();
  await editor.save();
  expect(editor.store.getState().draft).toBe('我哋慢慢行。');
  expect((await script())[2]).toBe('Speaker 1: 我哋慢慢行。');
});

test('an emptied line goes only when it is left, and the next one opens', async () => {
  await editor.open(lines[0]);
  editor.type(' ');
  await after(editor.save());
  expect(lines).toHaveLength(3);
  await after(editor.step(1));
  expect([lines.length, editor.store.getState().draft]).toEqual([
    2,
    '落啲粟米。',
  ]);
  expect(onEmptied).toHaveBeenCalledTimes(1);
});
