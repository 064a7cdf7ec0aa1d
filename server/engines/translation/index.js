/**
 * Translates short windows of speech. Its models are fetched at first use.
 *
 *   offer(signal) → {spoken, targets, missingModel}, once it is ready (offers.js)
 *   listen(audioPath, {signal}) → {text, language}
 *   translate({audioPath, heard, target}, {signal}) → text, for a result of listen
 */
import { Converter } from 'opencc-js';
import { createModelChoice, createModelStore } from '../models/index.js';
import { createLanguageModels } from '../languageModel/index.js';
import { toHongKong } from '../script/index.js';
import { createEnglishTranslator } from './intoEnglish/index.js';
import {
  HY_MT,
  TARGET_NAMES,
  TEXT_MODEL_OFFER,
  WHISPER_OFFER,
} from './offers.js';

const WHISPER = { id: 'whisper', files: [] };
// Someone is watching, so a window goes ahead of a job's segments.
const PRIORITY = 10;
const OWN_TARGET = { cmn: 'zh-Hant' };

let simplify;
const IN_SCRIPT = {
  yue: toHongKong,
  'zh-Hant': text => toHongKong(text, { mandarin: true }),
  'zh-Hans': text => (simplify ??= Converter({ from: 'hk', to: 'cn' }))(text),
};

// The prompt and the penalty are the model card's. Greedy decoding keeps captions repeatable.
async function translateText(writer, text, target, signal) {
  const prompt = `Translate the following text into ${TARGET_NAMES[target]}. Note that you should only output the translated result without any additional explanation:\n\n${text}`;
  const answer = await writer.write(
    { prompt, maxTokens: 200, repeatPenalty: { penalty: 1.05 } },
    { signal },
  );
  return answer.text;
}

async function check(writer) {
  const text = await translateText(writer, '多謝。', 'en');
  if (!/thank/i.test(text)) {
    throw new Error(`it translated 多謝 as "${text}"`);
  }
}

export function createTranslationEngine(
  settings,
  log,
  recognition,
  { models = [HY_MT], english = createEnglishTranslator(settings, log) } = {},
) {
  const writers = createLanguageModels({
    name: 'translation',
    contextSize: 1024,
    settings,
    log,
    check,
  });

  async function open(model, folder, onProgress) {
    await recognition.prepare('transcribe', onProgress);
    if (model !== WHISPER) {
      return writers.open(model, folder);
    }
    await english.prepare(onProgress);
    await recognition.prepare('written-chinese', onProgress);
    return null;
  }

  const choice = createModelChoice({
    store: createModelStore(settings, log),
    candidates:
      settings.translator === 'whisper' ? [WHISPER] : [...models, WHISPER],
    open,
    log,
  });

  async function offer(signal) {
    const { opened } = await choice.choose(undefined, signal);
    return opened ? TEXT_MODEL_OFFER : WHISPER_OFFER;
  }

  const hear = (request, signal) =>
    recognition.hear(request, { signal, priority: PRIORITY });

  async function render(
    { audioPath, heard: { text, language }, target },
    signal,
  ) {
    const scriptless = target === 'zh-Hans' ? 'zh-Hant' : target;
    if (!text || (OWN_TARGET[language] ?? language) === scriptless) {
      return text;
    }
    const { opened: writer } = await choice.choose();
    if (writer) {
      return translateText(writer, text, target, signal);
    }
    if (target === 'en') {
      return english.translate({ audioPath, language, text }, { signal });
    }
    return (await hear({ audioPath, task: 'written-chinese' }, signal)).text;
  }

  async function translate(request, { signal }) {
    const text = await render(request, signal);
    return IN_SCRIPT[request.target]?.(text) ?? text;
  }

  function stop() {
    choice.stop();
    return Promise.all([writers.stop(), english.stop()]);
  }

  return {
    start: choice.preview,
    stop,
    status: choice.status,
    fetchModels: choice.choose,
    offer,
    listen: (audioPath, { signal }) =>
      hear({ audioPath, task: 'transcribe' }, signal),
    translate,
  };
}
