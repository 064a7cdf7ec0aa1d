import path from 'node:path';
import { cosine, SAME_SPEAKER_COSINE } from '../../../core/speakers.js';
import { SPEECH_RATE } from '../../../core/wav.js';
import { decodeClip } from '../trialClips/clips.js';
import { sampleAt } from '../audio/samples.js';
import { CAM_PLUS } from './catalogue.js';

// Shorter audio is repeated to this length, since the model pools over time.
const LEAST_SEC = 1;
const MARGIN_SEC = 0.05;
const SAME_COSINE = 0.72;
const CHECK_CLIPS = ['zh-HK_22240976', 'zh-HK_22240775', 'en_84613'];

function unit(vector) {
  const length = Math.hypot(...vector) || 1;
  return Array.from(vector, value => value / length);
}

// With a constant c appended, a cosine becomes (cosine + c²) / (1 + c²).
const APPENDED = Math.sqrt(
  (SAME_SPEAKER_COSINE - SAME_COSINE) / (1 - SAME_SPEAKER_COSINE),
);

function cut(samples, { start, end }) {
  const part = samples.subarray(
    Math.max(0, sampleAt(start - MARGIN_SEC)),
    sampleAt(end + MARGIN_SEC),
  );
  return Float32Array.from(
    { length: Math.max(part.length, sampleAt(LEAST_SEC)) },
    (_, i) => part[i % part.length] ?? 0,
  );
}

async function selfCheck(embedSamples) {
  const [first, again, other] = await Promise.all(
    CHECK_CLIPS.map(async name => {
      const folder = path.join(import.meta.dirname, '../trialClips');
      return embedSamples(await decodeClip(path.join(folder, `${name}.mp3`)));
    }),
  );
  if (!(cosine(first, again) > cosine(first, other) + 0.2)) {
    throw new Error('CAM++ cannot tell two shipped voices apart.');
  }
}

/** Voiceprints from 3D-Speaker's CAM++. Throws if the model fails its self-check. */
export async function openCampPlus(folder, threads) {
  const { default: sherpa } = await import('sherpa-onnx-node');
  const extractor = new sherpa.SpeakerEmbeddingExtractor({
    model: path.join(folder, CAM_PLUS.files[0].path),
    numThreads: threads,
  });

  function embedSamples(samples) {
    const stream = extractor.createStream();
    stream.acceptWaveform({ samples, sampleRate: SPEECH_RATE });
    stream.inputFinished();
    return unit(extractor.compute(stream));
  }

  await selfCheck(embedSamples);
  return {
    id: CAM_PLUS.id,
    pointOf: ({ samples }, phrase) => embedSamples(cut(samples, phrase)),
    voiceprintOf: point => unit([...unit(point), APPENDED]),
    sameDistance: 0.15,
    mostDistance: 0.3,
    noise: 0.3,
  };
}
