// English, with the durations, pitch and energy that Kokoro predicts for it.
import { phonemesOf } from '../english/phonemes.js';
import { STEPS_PER_FRAME } from '../kokoro/timing.js';

const ENDINGS = {
  statement: '.',
  question: '?',
  exclamation: '!',
  continuing: ',',
};
const PAUSES = { short: ',', comma: ',', long: ';' };
const AUDIBLE_ENERGY = -3;
const EDGE_FRAMES = 4;

function symbolsOf({ tokens, ending }) {
  const said = tokens.flatMap((token, index) =>
    token.kind === 'pause'
      ? [{ symbol: PAUSES[token.length] }]
      : Array.from(` ${phonemesOf(tokens, index)}`, symbol => ({
          symbol,
          token: index,
        })),
  );
  return [
    { symbol: '$' },
    ...said.slice(1),
    { symbol: ENDINGS[ending] },
    { symbol: '$' },
  ];
}

export async function predictedScore(utterance, kokoro, styleFor) {
  const said = symbolsOf(utterance);
  const symbols = said.map(({ symbol }) => symbol);
  const style = styleFor(symbols.length);
  const predicted = await kokoro.durations(symbols, style);
  const frames = predicted.frames.map(count => Math.max(1, Math.round(count)));
  const { pitch, energy } = await kokoro.contours(
    predicted.context,
    frames,
    style,
  );

  // Kokoro pads an utterance with up to a second of silence, which is not rendered.
  const frameOf = step => Math.floor(step / STEPS_PER_FRAME);
  const isAudible = value => value > AUDIBLE_ENERGY;
  const from = Math.max(0, frameOf(energy.findIndex(isAudible)) - EDGE_FRAMES);
  const to = Math.min(
    frameOf(energy.length),
    frameOf(energy.findLastIndex(isAudible)) + EDGE_FRAMES,
  );

  // It sounds each symbol during the frames of the one before.
  let frame = 0;
  const placed = said.slice(1).map(({ token }, index) => ({
    token,
    from: Math.max(frame, from),
    to: Math.min((frame += frames[index]), to),
  }));
  return { symbols, frames, pitch, energy, placed, from, to };
}
