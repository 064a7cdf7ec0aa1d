/* global AudioWorkletProcessor, registerProcessor, sampleRate */
// Runs on the browser's audio thread, for speechOutput.web.js.
import { TimeStretch } from '../../../core/timeStretch';

const BLOCKS_PER_REPORT = 6;

class SpeechProcessor extends AudioWorkletProcessor {
  constructor() {
    super();
    this.rate = 1;
    this.restart(0);
    this.port.onmessage = ({ data: { run, samples, rate } }) => {
      if (run) {
        this.restart(run);
      }
      if (samples) {
        this.stretch.add(samples);
        this.added += samples.length;
        this.isDry = false;
      }
      this.rate = rate ?? this.rate;
    };
  }

  restart(run) {
    Object.assign(this, { run, added: 0, blocks: 0, at: 0, isDry: true });
    this.stretch = new TimeStretch(sampleRate);
    this.block = null;
  }

  nextBlock() {
    this.stretch.rate = this.rate;
    this.block = this.stretch.next();
    this.at = 0;
    this.isDry = !this.block;
    if (this.isDry || this.blocks++ % BLOCKS_PER_REPORT === 0) {
      const played = this.isDry ? Infinity : this.stretch.position;
      this.port.postMessage({
        run: this.run,
        played: Math.min(played, this.added),
      });
    }
  }

  process(_, [[output]]) {
    for (let i = 0; i < output.length; i++) {
      if (!this.isDry && !(this.at < this.block?.length)) {
        this.nextBlock();
      }
      output[i] = this.isDry ? 0 : this.block[this.at++];
    }
    return true;
  }
}

registerProcessor('speech', SpeechProcessor);
