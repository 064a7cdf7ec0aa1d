import { fileURLToPath } from 'node:url';
import { createModelChoice, createModelStore } from '../../models/index.js';
import { createEngineHost } from '../../host/index.js';
import { WHISPER_SMALL } from '../../recognition/catalogue.js';
import { captionOf } from './caption.js';

const IDLE_MS = 2 * 60_000;
// It says 有關事情我哋會繼續跟進番.
const KNOWN_SPEECH = {
  audioPath: fileURLToPath(
    new URL('../../recognition/selfCheck.wav', import.meta.url),
  ),
  language: 'yue',
};

const translateOn = async (host, speech, options) =>
  captionOf(await host.call('translatePhrases', speech, options), speech.text);

/**
 * Speech into English by Whisper's own translation, in a child process.
 *
 *   prepare(onProgress) fetches, builds and checks the model.
 *   translate({audioPath, language, text}, {signal}) → English, where `text` is the transcript
 */
export function createEnglishTranslator(settings, log) {
  let host;

  async function open(model, folder) {
    host = createEngineHost({
      name: 'translation',
      module: new URL('./worker.js', import.meta.url),
      options: { model, folder, threads: settings.threads },
      idleMs: IDLE_MS,
      log,
    });
    const text = await translateOn(host, KNOWN_SPEECH);
    if (!/\bwe\b|continu|follow/i.test(text)) {
      throw new Error(`it translated a known sentence as "${text}"`);
    }
  }

  const choice = createModelChoice({
    store: createModelStore(settings, log),
    candidates: [WHISPER_SMALL],
    open,
    log,
  });

  return {
    prepare: choice.choose,
    async translate(speech, options) {
      await choice.choose();
      return translateOn(host, speech, options);
    },
    async stop() {
      choice.stop();
      await host?.stop();
    },
  };
}
