// Translates one sentence of text.
import { toWritten } from '../../../core/written/index.js';
import {
  forModel,
  toSimplified,
  toTraditional,
  withChineseStops,
} from '../languageModel/chinese.js';
import { toHongKong } from '../script/index.js';
import { LANGUAGES } from './languages.js';

const LANE = { name: 'translation', contextSize: 1536 };
// Old pairs cost nothing while they stay in the model's cache, so they are dropped seldom.
const MOST_CONTEXT_CHARACTERS = 900;
const SAMPLINGS = [{}, { temperature: 0.7, topP: 0.8, seed: 1 }];
const IN_SCRIPT = {
  yue: text => toHongKong(withChineseStops(text)),
  'zh-Hant': text => toTraditional(withChineseStops(text)),
  'zh-Hans': text => toSimplified(withChineseStops(text)),
};
// What a translation must not hold, as a sign that the model copied its source.
const LEFTOVERS = {
  Chinese: /[\p{sc=Hiragana}\p{sc=Hangul}]|^\P{sc=Han}{20,}$/u,
  English: /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Hangul}]/u,
};

const isChinese = language => /^(yue|cmn|zh-)/.test(language);

export const needsNoModel = (from, target) =>
  from === target || (isChinese(from) && target.startsWith('zh-'));

const inScript = (text, target) => IN_SCRIPT[target]?.(text) ?? text;

/**
 * `context` holds the pairs before this one, and is added to. The model goes on with a
 * list of pairs, so a sentence that gives an order is translated like any other.
 */
export async function translateText(
  writer,
  { text, from, target, context = [] },
  options,
) {
  if (needsNoModel(from, target)) {
    return from === target ? text : inScript(toWritten(text), target);
  }
  const source = LANGUAGES[isChinese(from) ? 'cmn' : from];
  const into = LANGUAGES[target];
  const said = (isChinese(from) ? forModel(text) : text).replace(/\s+/g, ' ');
  const pair = (original, translated) =>
    `${source.name}: ${original}\n${into.name}:${translated}`;
  if (context.join('').length > MOST_CONTEXT_CHARACTERS) {
    context.splice(0, context.length - 1);
  }
  const turns = [
    `Translate these subtitles from ${source.name} into ${into.name}, line by line.`,
    [pair(source.example, ` ${into.example}`), ...context, pair(said, '')].join(
      '\n',
    ),
  ];
  for (const sampling of SAMPLINGS) {
    const maxTokens = 30 + 2 * said.length;
    const line = await writer.writeLine(
      { lane: LANE, turns, maxTokens, ...sampling },
      options,
    );
    const isSound =
      line.end !== 'limit' &&
      line.text.trim() &&
      !LEFTOVERS[into.name]?.test(line.text);
    if (isSound) {
      context.push(pair(said, line.text));
    }
    if (isSound || sampling === SAMPLINGS.at(-1)) {
      return inScript(line.text.trim(), target);
    }
  }
}
