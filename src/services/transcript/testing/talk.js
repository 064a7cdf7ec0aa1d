import { timeWords } from '../../../../core/captions/words';
import { insertJob } from '../../jobs/jobStore';
import { openWorkspace, setWorkspace, workspace } from '../../workspace';
import { storeLines } from '../lineStore';
import { readTranscript } from '../reading';

export const VOICES = { A: [1, 0, 0], B: [0, 1, 0], C: [0, 0, 1] };

let count = 0;

/** Opens a new database that holds one link job, and makes it the current one. */
export async function newDevice(jobId = 'job') {
  const device = await openWorkspace(`device-${Date.now()}-${count++}`);
  setWorkspace(device);
  await insertJob(device.db, {
    id: jobId,
    source: 'link',
    sourceUrl: 'https://www.youtube.com/watch?v=abcdefghijk',
    title: '片',
    language: 'auto',
  });
  return device;
}

/** Stores a segment. A turn is `[voice, start, end, text, doubtful characters?]`. */
export function hear(index, ...turns) {
  const voices = [...new Set(turns.map(([voice]) => voice))];
  const words = turns.flatMap(([voice, start, end, text, doubts = '']) =>
    timeWords(text, { start, end }).map(word => ({
      ...word,
      voice: voices.indexOf(voice),
      ...(doubts.includes(word.w[0]) && { doubt: true }),
    })),
  );
  const voiceprints = voices.map(voice => VOICES[voice]);
  return workspace().db.transaction(async tx => {
    const span = { startSec: index * 30, endSec: index * 30 + 30 };
    await tx.insert(
      'segments',
      { jobId: 'job', index, status: 'done', ...span },
      { unlessPresent: true },
    );
    await storeLines(tx, 'job', { index, words, voiceprints });
  });
}

/** The lines as the screen holds them. */
export const storedLines = () =>
  workspace().db.all("SELECT * FROM lines WHERE text != '' ORDER BY start, id");

/** Each line as `Name: text`. */
export async function script(options = { written: false }) {
  const { speakers, lines } = await readTranscript('job', options);
  const nameOf = id => speakers.find(speaker => speaker.id === id).name;
  return lines.map(line => `${nameOf(line.speakerId)}: ${line.text}`);
}
