import { randomBytes } from 'node:crypto';
import { FileSystem } from 'react-native-file-access';
import { capturedAudio } from '../../testing/capturedAudio';
import '../../testing/unsentJobs';
import { BYTES_PER_SEC } from '../capture/segmentCutter';
import { newId } from '../device/ids';
import { readJob } from '../jobs';
import { openWorkspace, setWorkspace } from '../workspace';
import { recoverTake, startTake } from './take';

jest.mock('../../../core/limits', () => ({
  ...jest.requireActual('../../../core/limits'),
  MAX_AUDIO_SEC: 90,
}));

const AUDIO = randomBytes(100 * BYTES_PER_SEC);
const BLOCK_BYTES = 7 * BYTES_PER_SEC;
let account;

beforeAll(async () => {
  account = await openWorkspace('taker');
  setWorkspace(account);
});
afterEach(() => jest.restoreAllMocks());

/** The write numbered `fatal` gets half of its bytes out, and the app dies. */
function dieAtWrite(fatal) {
  let writes = 0;
  for (const name of ['writeFile', 'appendFile']) {
    const write = FileSystem[name];
    jest
      .spyOn(FileSystem, name)
      .mockImplementation(async (file, data, encoding) => {
        if (++writes !== fatal) {
          return write(file, data, encoding);
        }
        const bytes = Buffer.from(data, 'base64');
        const torn = bytes.subarray(0, (bytes.length / 2) | 1);
        await write(file, torn.toString('base64'), 'base64');
        throw new Error('killed');
      });
  }
}

// 63 seconds take nine appends, two cuts of two writes each, and the last segment.
const WRITES = Array.from({ length: 14 }, (_, write) => write + 1);

test.each(WRITES)(
  'a kill during write %i loses nothing that was saved',
  async fatal => {
    const id = newId();
    const take = await startTake(account, { id, title: 'Meeting' });
    let savedBytes = 0;
    dieAtWrite(fatal);
    const recording = async () => {
      for (; savedBytes < 63 * BYTES_PER_SEC; savedBytes += BLOCK_BYTES) {
        await take.append(AUDIO.subarray(savedBytes, savedBytes + BLOCK_BYTES));
      }
      await take.finish();
    };
    await expect(recording()).rejects.toThrow('killed');
    expect((await readJob(id)).segmentCount).toBe(null);

    expect(await recoverTake(account, id)).toBe(true);
    const recovered = await capturedAudio(id);
    expect(recovered.length).toBeGreaterThanOrEqual(savedBytes);
    expect(recovered.equals(AUDIO.subarray(0, recovered.length))).toBe(true);
    expect((await readJob(id)).durationSec).toBe(
      recovered.length / BYTES_PER_SEC,
    );
  },
);

test('recovering a take without audio deletes its job', async () => {
  const id = newId();
  await startTake(account, { id, title: 'Empty' });
  expect(await recoverTake(account, id)).toBe(false);
  expect(await readJob(id)).toBe(null);
});

test.each([
  [
    'silence alone is done without being sent',
    0,
    { isSilent: 1, status: 'done' },
  ],
  ['silence waits for the first sound', 1, { isSilent: 0, status: 'queued' }],
])('%s', async (_, soundSec, outcome) => {
  const id = newId();
  const take = await startTake(account, { id, title: 'Muted' });
  await take.append(new Uint8Array(35 * BYTES_PER_SEC));
  expect((await readJob(id)).isSilent).toBe(1);
  await take.append(AUDIO.subarray(0, soundSec * BYTES_PER_SEC));
  await take.finish();
  expect(await readJob(id)).toMatchObject({ segmentCount: 2, ...outcome });
});

test('a take ends at the longest allowed length', async () => {
  const id = newId();
  const take = await startTake(account, { id, title: 'Long' });
  await expect(take.append(AUDIO)).rejects.toMatchObject({
    code: 'recording_limit',
  });
  await take.finish();
  expect(await readJob(id)).toMatchObject({ durationSec: 90, segmentCount: 3 });
});
