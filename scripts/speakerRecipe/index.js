// Fits one of the projections in server/engines/speakers/. docs/speakers.md describes them.
//   node scripts/speakerRecipe/index.js encoder|timbre CLIPS OUTPUT.safetensors
// CLIPS is a folder whose manifest.jsonl has `{audio, speaker}` for each clip.
import { writeFile } from 'node:fs/promises';
import { SILERO } from '../../server/engines/audio/catalogue.js';
import { evenLevel, sampleAt } from '../../server/engines/audio/samples.js';
import { openVoiceActivity } from '../../server/engines/audio/voiceActivity.js';
import { folderOf } from '../../server/engines/models/testing/index.js';
import { WHISPER_TURBO } from '../../server/engines/recognition/catalogue.js';
import { meanState } from '../../server/engines/speakers/encoderVoices.js';
import { meanSpectrum } from '../../server/engines/speakers/spectrum.js';
import {
  decodeClip,
  readClips,
} from '../../server/engines/trialClips/clips.js';
import { FRAME_SEC } from '../../server/engines/whisper/alignment.js';
import { openModel } from '../../server/engines/whisper/model.js';
import { readSettings } from '../../server/settings.js';
import { fitDiscriminant } from './discriminant.js';
import { atSpeed, inSomeRoom } from './variations.js';

const RECIPES = {
  // It should know a person in any room.
  encoder: {
    fit: { size: 32, within: 'speaker', shrinkage: 0.5 },
    speeds: [0.88, 0.94, 1, 1.06, 1.12],
    rooms: 2,
    async open() {
      const { encodeEarly } = await openModel({
        model: WHISPER_TURBO,
        folder: await folderOf(WHISPER_TURBO),
        threads: readSettings().threads,
      });
      return async samples => {
        const { data, width } = (await encodeEarly(samples)).voiceStates;
        const times = Array.from(
          { length: data.length / width },
          (_, frame) => (frame + 0.5) * FRAME_SEC,
        );
        return piece => meanState({ data, width, times }, piece);
      };
    },
  },
  // It should ignore only what is said: where someone sits tells who they are.
  timbre: {
    fit: { size: 12, within: 'clip', shrinkage: 0.02 },
    speeds: [1],
    rooms: 0,
    open: () => samples => piece =>
      meanSpectrum(
        samples.subarray(sampleAt(piece.start), sampleAt(piece.end)),
      ),
  },
};

/** The spans in parts of about a second. */
const piecesOf = spans =>
  spans.flatMap(({ start, end }) => {
    const length = Math.round(end - start);
    const at = part => start + ((end - start) * part) / length;
    return Array.from({ length }, (_, i) => ({ start: at(i), end: at(i + 1) }));
  });

async function gatherPieces({ open, speeds, rooms }, folder) {
  const hear = await open();
  const findSpeech = await openVoiceActivity(await folderOf(SILERO));
  const pieces = [];
  for (const { path, speaker } of await readClips(folder)) {
    const original = await decodeClip(path);
    for (const speed of speeds) {
      const clean = await atSpeed(original, speed);
      const parts = piecesOf(await findSpeech(clean));
      for (let room = 0; room <= rooms && parts.length > 0; room++) {
        const samples = evenLevel(room ? await inSomeRoom(clean) : clean);
        const featuresOf = await hear(samples);
        pieces.push(
          ...parts.map(part => ({
            features: Array.from(featuresOf(part)),
            speaker: `${speaker} ${speed}`,
            clip: `${path} ${speed} ${room}`,
          })),
        );
      }
    }
  }
  return pieces;
}

function asSafetensors(matrices) {
  const header = {};
  let at = 0;
  const bodies = Object.entries(matrices).map(([name, matrix]) => {
    const body = Buffer.from(Float32Array.from(matrix.to1DArray()).buffer);
    header[name] = {
      dtype: 'F32',
      shape: [matrix.rows, matrix.columns],
      data_offsets: [at, (at += body.length)],
    };
    return body;
  });
  const json = Buffer.from(JSON.stringify(header));
  const length = Buffer.from(BigUint64Array.of(BigInt(json.length)).buffer);
  return [length, json, ...bodies];
}

const [kind, folder, output] = process.argv.slice(2);
if (!Object.hasOwn(RECIPES, kind) || !output) {
  throw new Error('Give encoder or timbre, a folder of clips, and a file.');
}
const pieces = await gatherPieces(RECIPES[kind], folder);
const fitted = fitDiscriminant(pieces, RECIPES[kind].fit);
await writeFile(output, asSafetensors(fitted));
console.log(`Fitted on ${pieces.length} pieces.`);
