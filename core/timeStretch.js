// Changes the speed of speech and not its pitch, by waveform-similarity overlap-add.
// Browsers do this only inside a media element, which cannot be fed samples.

const BLOCK_SEC = 0.015;
// Either way, so that the search spans a whole period of the lowest voice.
const SEARCH_SEC = 0.01;

export class TimeStretch {
  rate = 1;
  #input = new Float32Array(0);
  #dropped = 0;
  // Where the rate says that the next block starts, and where the last one ended.
  #wanted = 0;
  #natural = 0;

  constructor(sampleRate) {
    this.blockLength = Math.round(BLOCK_SEC * sampleRate);
    this.searchLength = Math.round(SEARCH_SEC * sampleRate);
  }

  /** How many of the samples added so far have been played. */
  get position() {
    return this.#dropped + this.#wanted;
  }

  add(samples) {
    const spent = Math.max(
      0,
      Math.min(
        this.#natural,
        Math.floor(this.#wanted) - this.searchLength,
        this.#input.length,
      ),
    );
    const kept = this.#input.subarray(spent);
    this.#input = new Float32Array(kept.length + samples.length);
    this.#input.set(kept);
    this.#input.set(samples, kept.length);
    this.#dropped += spent;
    this.#wanted -= spent;
    this.#natural -= spent;
  }

  #mostLike(natural, from, to) {
    const input = this.#input;
    let best = { start: to, score: -Infinity };
    for (let start = from; start <= to; start++) {
      let [product, energy] = [0, 1e-9];
      for (let i = 0; i < this.blockLength; i += 2) {
        product += input[start + i] * input[natural + i];
        energy += input[start + i] * input[start + i];
      }
      const score = product / Math.sqrt(energy);
      best = score > best.score ? { start, score } : best;
    }
    return best.start;
  }

  /** The next block of output, or null until more has been added. */
  next() {
    const { blockLength, searchLength } = this;
    const [input, natural] = [this.#input, this.#natural];
    const from = Math.max(0, Math.round(this.#wanted) - searchLength);
    const to = Math.round(this.#wanted) + searchLength;
    if (Math.max(natural, to) + blockLength > input.length) {
      return null;
    }
    // At normal speed this always holds, and the samples pass unchanged.
    const start =
      natural >= from && natural <= to
        ? natural
        : this.#mostLike(natural, from, to);
    this.#natural = start + blockLength;
    this.#wanted += this.rate * blockLength;
    return Float32Array.from({ length: blockLength }, (_, i) => {
      const leaving = input[natural + i];
      return leaving + ((input[start + i] - leaving) * i) / blockLength;
    });
  }
}
