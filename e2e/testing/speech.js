import { VOICE_SAMPLE_RATE } from '../../core/voices.js';
import { button, field, openTab } from './actions.js';

export const slider = (page, name) => page.getByRole('slider', { name });

export const textBox = page => field(page, 'Text to speak');

export async function type(page, text) {
  await openTab(page, 'Voice');
  await textBox(page).fill(text);
}

export async function chooseVoice(page, name) {
  await button(page, /^Voice: /).click();
  await page.getByRole('radio', { name }).click();
}

/** Moves the slider by keyboard, as someone without a mouse would. */
export async function setSpeed(page, speed) {
  await slider(page, 'Speed').press('Home');
  for (let step = 0; step < Math.round((speed - 0.5) * 10); step++) {
    await slider(page, 'Speed').press('ArrowRight');
  }
}

export const spokenSentence = page =>
  page.locator('[aria-current="true"]').filter({ visible: true });

/**
 * Records what the page's Web Audio sends to the speakers, from the audio thread.
 * Once paused or ended, the result gives `{samples, rate}` of everything since it
 * was last called.
 */
export async function listenTo(page) {
  await page.evaluate(() => {
    const tap = `registerProcessor('tap', class extends AudioWorkletProcessor {
      process([[input]]) { this.port.postMessage(input ?? new Float32Array(128)); return true; }
    })`;
    const url = URL.createObjectURL(
      new Blob([tap], { type: 'text/javascript' }),
    );
    const { addModule } = Worklet.prototype;
    const { connect } = AudioNode.prototype;
    window.heard = [];
    window.isSounding = () => false;
    Worklet.prototype.addModule = async function (module) {
      await addModule.call(this, url);
      return addModule.call(this, module);
    };
    AudioNode.prototype.connect = function (target) {
      window.isSounding = () => this.context.state === 'running';
      const listener = new AudioWorkletNode(this.context, 'tap');
      listener.port.onmessage = ({ data }) => {
        window.heard.push(data);
        window.heardRate = this.context.sampleRate;
        if (data.some(sample => Math.abs(sample) > 0.01)) {
          window.firstSoundAt ??= performance.now();
        }
      };
      connect.call(connect.call(this, listener), target);
      return connect.call(this, target);
    };
  });
  return async () => {
    const { pcm, rate } = await page.evaluate(async () => {
      // A page that was held up has blocks still queued.
      for (
        let count = -1;
        count < window.heard.length || window.isSounding();
      ) {
        count = window.heard.length;
        await new Promise(resolve => setTimeout(resolve, 50));
      }
      const blocks = window.heard.splice(0);
      const joined = new Float32Array(blocks.length * 128);
      blocks.forEach((block, i) => joined.set(block, i * 128));
      return { pcm: joined, rate: window.heardRate };
    });
    return { samples: pcm, rate };
  };
}

/**
 * Live speech is reported to go no further than `seconds` past its last seek, so
 * that the screen stays there. Call it before Play, and again to move the line.
 */
export const holdProgressAt = (page, seconds) =>
  page.evaluate(samples => {
    if (!window.progress) {
      const progress = (window.progress = { repeat() {} });
      AudioWorkletNode.prototype.connect = function (target) {
        const report = this.port.onmessage;
        if (this.numberOfInputs === 0) {
          this.port.onmessage = ({ data }) => {
            progress.repeat = () => {
              const played = Math.min(data.played, progress.limit);
              report({ data: { ...data, played } });
            };
            progress.repeat();
          };
        }
        return AudioNode.prototype.connect.call(this, target);
      };
    }
    window.progress.limit = samples;
    window.progress.repeat();
  }, seconds * VOICE_SAMPLE_RATE);

export const untilSound = page =>
  page.waitForFunction(() => window.firstSoundAt);

const isLoud = sample => Math.abs(sample) > 0.002;

/** The samples from the first sound to the last. */
export const trimmed = samples =>
  samples.subarray(samples.findIndex(isLoud), samples.findLastIndex(isLoud));

/** The pitch of a pure note, from the median time between its upward zero crossings. */
export function pitchOf({ samples, rate }) {
  const crossings = [];
  samples.forEach((sample, i) => {
    if (samples[i - 1] < 0 && sample >= 0 && isLoud(samples[i + 8])) {
      crossings.push(i - sample / (sample - samples[i - 1]));
    }
  });
  const periods = crossings.slice(1).map((at, i) => at - crossings[i]);
  return rate / periods.sort((a, b) => a - b)[periods.length >> 1];
}
