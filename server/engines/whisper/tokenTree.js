import { floats, integers, rowOf } from '../onnx/session.js';
import { cacheNames } from './decoderGraphs.js';

const HIDDEN = -1e9;

/** A token that follows `parent`, or starts a text when there is none. */
export const after = (parent, token) => ({
  parent,
  token,
  position: parent ? parent.position + 1 : 0,
});

/** `tokens` as a line of nodes that follows `parent`. */
export function chain(parent, tokens) {
  let last = parent;
  return tokens.map(token => (last = after(last, token)));
}

/**
 * The decoder at work on one window. Every text tried is a path in one tree of
 * tokens, so a shared beginning is computed once and no cache is ever reordered.
 */
export class TokenTree {
  #session;
  #audio;
  #width;
  #cache;
  #length = 0;

  constructor(session, config, audio) {
    this.#session = session;
    this.#audio = audio;
    this.#width = config.d_model;
    this.#cache = new Map(
      cacheNames(config).map(name => [name, new Float32Array(0)]),
    );
  }

  /**
   * Runs `nodes`, parents first, and gives each its `attention`: one row of
   * frames for each alignment head. Returns the log-probabilities of what
   * follows each node in `wanted`.
   */
  async grow(nodes, wanted = nodes) {
    const past = this.#length;
    const all = past + nodes.length;
    const mask = new Float32Array(nodes.length * all).fill(HIDDEN);
    nodes.forEach((node, row) => {
      node.slot = past + row;
      for (let seen = node; seen; seen = seen.parent) {
        mask[row * all + seen.slot] = 0;
      }
    });

    const list = values => integers(values, values.length);
    const feeds = {
      ...this.#audio,
      tokens: list(nodes.map(node => node.token)),
      positions: list(nodes.map(node => node.position)),
      wanted: list(wanted.map(node => node.slot - past)),
      mask: floats(mask, nodes.length, all),
    };
    for (const [name, data] of this.#cache) {
      const used = data.subarray(0, past * this.#width);
      feeds[`past_${name}`] = floats(used, past, this.#width);
    }

    const outputs = await this.#session.run(feeds);
    this.#remember(outputs, all);
    const { attention, scores } = outputs;
    nodes.forEach((node, row) => {
      node.attention = Array.from({ length: attention.dims[0] }, (_, head) =>
        rowOf(attention, head * nodes.length + row),
      );
    });
    return wanted.map((_, row) => rowOf(scores, row));
  }

  #remember(outputs, length) {
    for (let [name, data] of this.#cache) {
      if (data.length < length * this.#width) {
        const larger = new Float32Array((length + 128) * this.#width);
        larger.set(data);
        this.#cache.set(name, (data = larger));
      }
      data.set(outputs[`new_${name}`].data, this.#length * this.#width);
    }
    this.#length = length;
  }
}
