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
 * The result gives `{samples, rate}` of everything since it was last called.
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
    Worklet.prototype.addModule = async function (module) {
      await addModule.call(this, url);
      return addModule.call(this, module);
    };
    AudioNode.prototype.connect = function (target) {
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
    const { pcm, rate } = await page.evaluate(() => {
      const blocks = window.heard.splice(0);
      const joined = new Float32Array(blocks.length * 128);
      blocks.forEach((block, i) => joined.set(block, i * 128));
      return { pcm: joined, rate: window.heardRate };
    });
    return { samples: pcm, rate };
  };
}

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
