import path from 'node:path';
import { SAME_SPEAKER_COSINE } from '../../../core/speakers.js';
import { SPEECH_RATE } from '../../../core/wav.js';
import { sampleAt } from '../audio/samples.js';
import { CAM_PLUS } from './catalogue.js';

// The model pools over blocks of 2 s, and sherpa-onnx's runtime weighs a partial block wrongly
// (sherpa-onnx #4201). So a phrase is repeated to fill whole blocks, or loses a little of its end.
const BLOCK = sampleAt(2);
const SPARE_BLOCK = 0.15;
const MARGIN_SEC = 0.05;
// An embedding of this much speech is half noise. Lengthening each by its noise makes
// short and long phrases of one voice average to the same point.
const NOISY_SEC = 0.7;
const SAME_COSINE = 0.72;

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
  const blocks = Math.max(1, Math.ceil(part.length / BLOCK - SPARE_BLOCK));
  return Float32Array.from(
    { length: blocks * BLOCK },
    (_, i) => part[i % part.length] ?? 0,
  );
}

/** Voiceprints from 3D-Speaker's CAM++. */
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

  return {
    ...CAM_PLUS,
    pointOf({ samples }, phrase) {
      const length = Math.sqrt(
        1 + NOISY_SEC / (phrase.end - phrase.start + 0.1),
      );
      return embedSamples(cut(samples, phrase)).map(value => value * length);
    },
    voiceprintOf: point => unit([...unit(point), APPENDED]),
  };
}
