import { VOICE_SAMPLE_RATE } from '../../../core/voices';
import workletUrl from './speechWorklet.web.js?worker&url';

export function openSpeechOutput(onProgress, sampleRate = VOICE_SAMPLE_RATE) {
  const context = new AudioContext({ sampleRate });
  // Tells a report that was on its way during a restart from a current one.
  let run = 0;
  const opening = context.audioWorklet.addModule(workletUrl).then(() => {
    const node = new AudioWorkletNode(context, 'speech', { numberOfInputs: 0 });
    node.port.onmessage = ({ data }) =>
      data.run === run && onProgress(data.played / sampleRate);
    node.connect(context.destination);
    return node;
  });
  const send = async message => (await opening).port.postMessage(message);
  return {
    add: samples => send({ samples }),
    setRate: rate => send({ rate }),
    restart: () => send({ run: ++run }),
    pause: () => context.suspend(),
    resume: () => context.resume(),
    async close() {
      run += 1;
      await Promise.allSettled([opening]);
      await context.close();
    },
  };
}
