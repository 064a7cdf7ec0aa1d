// A short transcript that needs no account and no server. scripts/makeSample.js makes its data.
import { toByteArray } from 'base64-js';
import { parseWav, SPEECH_RATE, BYTES_PER_SAMPLE } from '../../../core/wav';
import { translate } from '../../i18n';
import { readAudioRange } from '../capture/media';
import { removeFile, writeFile } from '../device/files';
import { newId } from '../device/ids';
import { insertJob, jobFolder } from '../jobs/jobStore';
import { isLeaving } from '../runner';
import { storeLines } from '../transcript/lineStore';
import { workspace } from '../workspace';
import sample from './sample.json';

// Any two that differ.
const VOICEPRINTS = [
  [1, 0],
  [0, 1],
];

async function unpackAudio(file) {
  const packed = `${file}.opus`;
  await writeFile(packed, toByteArray(sample.opus));
  const wav = await readAudioRange(packed, { fromSec: 0 });
  await writeFile(file, wav);
  await removeFile(packed);
  return parseWav(wav).dataBytes / BYTES_PER_SAMPLE / SPEECH_RATE;
}

/** Resolves to the sample's id, having put it in the Library if it was not there. */
export async function addSample() {
  const { db, path } = workspace();
  const stored = await db.get(
    `SELECT id FROM jobs WHERE source = 'sample' AND NOT ${isLeaving('id')}`,
  );
  if (stored) {
    return stored.id;
  }
  const id = newId();
  const audioPath = `${jobFolder(id)}/0.wav`;
  const durationSec = await unpackAudio(path(audioPath));
  await db.transaction(async tx => {
    await insertJob(tx, {
      id,
      source: 'sample',
      title: translate('home:sample.name'),
      language: 'yue',
      durationSec,
      segmentCount: 1,
      status: 'done',
      charged: 0,
      regrouped: true,
    });
    await tx.insert('segments', {
      jobId: id,
      index: 0,
      startSec: 0,
      endSec: durationSec,
      audioPath,
      status: 'done',
    });
    await storeLines(tx, id, {
      index: 0,
      words: sample.words,
      voiceprints: VOICEPRINTS,
    });
  });
  return id;
}
