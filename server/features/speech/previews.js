import { encodeClip } from '../../engines/speech/clip.js';
import { assertEngineReady } from '../../plumbing/errors.js';
import { pcmOf } from './partFiles.js';
import { readSpeechRequest } from './request.js';

const TEXTS = {
  yue: '你好，我可以幫你讀出任何文字。想唔想試吓？',
  cmn: '你好，我可以为你朗读文字。想试一试吗？',
  'cmn-TW': '你好，我可以幫你唸出文字。要不要試試看？',
  en: 'Hello, I can read your text aloud. Would you like to try?',
};

/** Each voice's preview is made once, when first asked for. */
export function createPreviews(speech, { ffmpeg }) {
  const previews = new Map();

  return function previewOf({ id, language }) {
    if (!previews.has(id)) {
      assertEngineReady('speech', speech.status());
      const { parts } = readSpeechRequest({
        text: TEXTS[language],
        voiceId: id,
      });
      const making = encodeClip(pcmOf(speech.speak(id, parts)), { ffmpeg });
      previews.set(
        id,
        making.catch(error => {
          previews.delete(id);
          throw error;
        }),
      );
    }
    return previews.get(id);
  };
}
