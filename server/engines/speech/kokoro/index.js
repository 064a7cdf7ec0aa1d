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
import { readStyles } from './styles.js';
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

// The duration model has no positions for more.
const MOST_SYMBOLS = 510;

/** The column of each symbol in a [1, channels, symbols] tensor. */
const columnsOf = ({ data, dims: [, channels, symbols] }) =>
  Array.from({ length: symbols }, (_, symbol) => {
    const column = new Float32Array(channels);
    for (let channel = 0; channel < channels; channel++) {
      column[channel] = data[channel * symbols + symbol];
    }
    return column;
  });

function tensorOf(columns) {
  const channels = columns[0].length;
  const data = new Float32Array(channels * columns.length);
  columns.forEach((column, index) => {
    for (let channel = 0; channel < channels; channel++) {
      data[channel * columns.length + index] = column[channel];
    }
  });
  return floats(data, 1, channels, columns.length);
}

/** Repeats each symbol's column for its frames. */
const spread = (columns, frames) =>
  frames.flatMap((count, symbol) => Array(count).fill(columns[symbol]));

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
    styles: names => readStyles(folder, names),

    /** What `render` needs to know of the symbols, each taken halfway to its blend. */
    async encode(symbols, blends = symbols) {
      const encoded = async list =>
        (await encoder.run({ [IDS]: idsOf(list) }))[TEXT];
      const { data, dims } = await encoded(symbols);
      const same = blends.every((blend, index) => blend === symbols[index]);
      const other = same ? data : (await encoded(blends)).data;
      return columnsOf({
        dims,
        data: data.map((value, index) => (value + other[index]) / 2),
      });
    },

    /** The model's own frames for each symbol, and the context of `contours`. */
    async durations(symbols, style) {
      const frames = [];
      const context = [];
      // Only nonsense that has to be spelt out needs a second round.
      for (let first = 0; first < symbols.length; first += MOST_SYMBOLS) {
        const result = await timer.run({
          [IDS]: idsOf(symbols.slice(first, first + MOST_SYMBOLS)),
          [STYLE]: floats(style, 1, style.length),
        });
        frames.push(...result[DURATIONS].data);
        context.push(...columnsOf(result[CONTEXT]));
      }
      return { frames, context };
    },

    /** The model's own pitch (Hz) and energy, when each symbol lasts `frames`. */
    async contours(context, frames, style) {
      const result = await intoner.run({
        [CONTEXT_FRAMES]: tensorOf(spread(context, frames)),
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
        [TEXT_FRAMES]: tensorOf(spread(text, frames).slice(from, to)),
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
