/**
 * Kokoro-82M, cut into its stages so that a caller may supply the durations,
 * pitch and energy that the whole model would predict for itself.
 */
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { floats, integers, openSession } from '../../onnx/session.js';
import { excitation } from './excitation.js';
import { addFastGenerator, blockLayouts } from './fastGenerator.js';
import {
  cutModel,
  decodeModel,
  FLOAT,
  floatsOf,
  INT64,
} from './graphEditor.js';
import { STEPS_PER_FRAME } from './timing.js';

// Names of values in the published graph.
const IDS = 'input_ids';
const STYLE = 'style';
const TEXT = '/encoder/text_encoder/Transpose_2_output_0';
const TEXT_FRAMES = '/encoder/MatMul_1_output_0';
const CONTEXT = '/encoder/Transpose_output_0';
const CONTEXT_FRAMES = '/encoder/MatMul_output_0';
const DURATIONS = '/encoder/predictor/ReduceSum_output_0';
const PITCH = '/encoder/Reshape_output_0';
const ENERGY = '/encoder/Reshape_1_output_0';
const SHAPE = '/decoder/decoder/generator/LeakyRelu_output_0';
const EXCITATION = '/decoder/decoder/generator/Concat_3_output_0';
const WAVEFORM = 'waveform';
const MIXER_WEIGHTS = 'onnx::MatMul_6993';
const MIXER_BIAS = 'decoder.decoder.generator.m_source.l_linear.bias';

/** Repeats each symbol's column of a [1, channels, symbols] tensor over its frames. */
function spread({ data, dims: [, channels, symbols] }, symbolOfFrame) {
  const frames = symbolOfFrame.length;
  const columns = new Float32Array(channels * frames);
  for (let channel = 0; channel < channels; channel++) {
    for (let frame = 0; frame < frames; frame++) {
      columns[channel * frames + frame] =
        data[channel * symbols + symbolOfFrame[frame]];
    }
  }
  return floats(columns, 1, channels, frames);
}

const symbolsByFrame = frames =>
  frames.flatMap((count, symbol) => Array(count).fill(symbol));

// Frees a buffer now: several hundred megabytes would wait for the collector.
const release = bytes => bytes.buffer.transfer(0);

async function openStages(folder, { fast, ...options }) {
  const file = await readFile(join(folder, 'onnx', 'model.onnx'));
  const model = decodeModel(file);
  const layouts = fast ? addFastGenerator(model.graph) : {};
  const allFloat = (...names) =>
    Object.fromEntries(names.map(name => [name, FLOAT]));
  const graphs = {
    generator: cutModel(
      model,
      { ...allFloat(SHAPE, EXCITATION, STYLE), ...layouts },
      [WAVEFORM],
    ),
    decoder: cutModel(model, allFloat(TEXT_FRAMES, PITCH, ENERGY, STYLE), [
      SHAPE,
    ]),
    encoder: cutModel(model, { [IDS]: INT64 }, [TEXT]),
    timer: cutModel(model, { [IDS]: INT64, [STYLE]: FLOAT }, [
      DURATIONS,
      CONTEXT,
    ]),
    intoner: cutModel(model, allFloat(CONTEXT_FRAMES, STYLE), [PITCH, ENERGY]),
  };
  const stages = {
    mixer: {
      weights: floatsOf(model, MIXER_WEIGHTS),
      bias: floatsOf(model, MIXER_BIAS)[0],
    },
  };
  release(file);
  for (const [name, graph] of Object.entries(graphs)) {
    stages[name] = await openSession(graph, options);
    release(graph);
  }
  return stages;
}

/** `fast: false` keeps the published generator, to compare the rewrite with. */
export async function openKokoro(folder, { fast = true, ...options }) {
  const tokenizer = await readFile(join(folder, 'tokenizer.json'), 'utf8');
  const { vocab } = JSON.parse(tokenizer).model;
  const { encoder, timer, intoner, decoder, generator, mixer } =
    await openStages(folder, {
      fast,
      ...options,
    });

  function idsOf(symbols) {
    const unknown = symbols.find(symbol => !(symbol in vocab));
    if (unknown !== undefined) {
      throw new Error(`Kokoro has no symbol "${unknown}".`);
    }
    return integers(
      symbols.map(symbol => vocab[symbol]),
      1,
      symbols.length,
    );
  }

  return {
    /** What `render` needs to know of the symbols. */
    async encode(symbols) {
      return (await encoder.run({ [IDS]: idsOf(symbols) }))[TEXT];
    },

    /** The model's own frames for each symbol, and the context of `contours`. */
    async durations(symbols, style) {
      const result = await timer.run({
        [IDS]: idsOf(symbols),
        [STYLE]: floats(style, 1, style.length),
      });
      return { frames: [...result[DURATIONS].data], context: result[CONTEXT] };
    },

    /** The model's own pitch (Hz) and energy, when each symbol lasts `frames`. */
    async contours(context, frames, style) {
      const result = await intoner.run({
        [CONTEXT_FRAMES]: spread(context, symbolsByFrame(frames)),
        [STYLE]: floats(style, 1, style.length),
      });
      return { pitch: result[PITCH].data, energy: result[ENERGY].data };
    },

    /** The samples of the frames [from, to) of an utterance. */
    async render({ text, frames, pitch, energy, style }, from, to) {
      const steps = curve => {
        const part = curve.slice(from * STEPS_PER_FRAME, to * STEPS_PER_FRAME);
        return floats(part, 1, part.length);
      };
      const source = excitation(pitch, mixer, from, to);
      const voice = { [STYLE]: floats(style, 1, style.length) };
      const shape = await decoder.run({
        [TEXT_FRAMES]: spread(text, symbolsByFrame(frames).slice(from, to)),
        [PITCH]: steps(pitch),
        [ENERGY]: steps(energy),
        ...voice,
      });
      const result = await generator.run({
        ...shape,
        ...voice,
        [EXCITATION]: floats(source.data, ...source.shape),
        ...(fast && blockLayouts(to - from)),
      });
      return result[WAVEFORM].data;
    },
  };
}
