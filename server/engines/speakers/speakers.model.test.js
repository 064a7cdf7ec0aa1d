import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { pino } from 'pino';
import { cosine, SAME_SPEAKER_COSINE } from '../../../core/speakers.js';
import { encodeWav, floatToPcm } from '../../../core/wav.js';
import { joinClips, readClips } from '../trialClips/clips.js';
import { readSettings } from '../../settings.js';
import { createRecognitionEngine } from '../recognition/index.js';
import { middleOf } from '../words.js';

const engine = createRecognitionEngine(
  { ...readSettings(), recogniser: 'whisper', speakerModel: 'whisper' },
  pino({ level: 'silent' }),
);
const folder = await mkdtemp(path.join(os.tmpdir(), 'speakers-'));
const clips = await readClips();
after(async () => {
  await engine.stop();
  await rm(folder, { recursive: true });
});

/** The voices heard in each of the clips, said in turn within one segment. */
async function hear(...ids) {
  const { samples, parts } = await joinClips(
    ids.map(id => clips.find(clip => clip.id === `zh-HK_${id}`)),
  );
  const audioPath = path.join(folder, `${ids[0]}.wav`);
  await writeFile(audioPath, encodeWav(floatToPcm(samples)));
  const { words, voiceprints } = await engine.transcribe({
    audioPath,
    startSec: 0,
    last: true,
  });
  const voices = parts.map(({ start, end }) => {
    const own = words.filter(
      word => middleOf(word) > start && middleOf(word) < end,
    );
    return [...new Set(own.map(word => word.voice))];
  });
  return { voices, voiceprints };
}

test('turns are A, B, A, and A is known again in another recording', async () => {
  const talk = await hear('22308038', '23389528', '22272434');
  assert.deepEqual(talk.voices, [[0], [1], [0]]);

  const later = await hear('22278304');
  assert.deepEqual(later.voices, [[0]]);
  const same = talk.voiceprints.map(
    voiceprint =>
      cosine(voiceprint, later.voiceprints[0]) >= SAME_SPEAKER_COSINE,
  );
  assert.deepEqual(same, [true, false]);
});
