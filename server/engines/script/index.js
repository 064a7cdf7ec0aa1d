import { Converter } from 'opencc-js';
import { ALWAYS, IN_MANDARIN, IN_SIMPLIFIED } from './cantoneseRules.js';

const traditionalOf = Converter({ from: 'cn', to: 'hk' });
const simplifiedOf = Converter({ from: 'hk', to: 'cn' });

const table = pairs => new Map(pairs.split(' ').map(pair => [...pair]));

// OpenCC follows the education bureau's list of forms; these are the ones that people type.
const TYPED_FORMS = table(
  '羣群 牀床 峯峰 説說 户戶 閲閱 衞衛 揾搵 温溫 脱脫 税稅 悦悅 鋭銳 啓啟 卧臥 兑兌 藴蘊 醖醞 敍敘 糉粽 蜕蛻 閤合 譁嘩 鬨哄 箇個 豔艷 伕夫',
);
const RARE_FORMS = table('爲為 衆眾 説說 閲閱 麽麼');

// OpenCC changes these, but each is also a Traditional character in everyday use.
const IN_BOTH_SCRIPTS = new Set(
  '丑云仆伙余佣凄准凶划占厘吁咸岩岳干征恒斗晒朴杰游涌范采里雇霉郁咨吓栖熏羡肴辟腌虱洒踪峯牀衞鉤祕',
);

const SENTENCE = /[^。！？!?\n]+/gu;

/** The characters of a Traditional text, each in the form that people type. */
export const typedForms = text =>
  Array.from(text, form => TYPED_FORMS.get(form) ?? form);

const toTraditional = text => typedForms(traditionalOf(text));

const isSimplified = character =>
  !IN_BOTH_SCRIPTS.has(character) && toTraditional(character)[0] !== character;

/** What the rules choose, by the position of the character. */
function choicesOf(rules, characters) {
  const positions = characters.flatMap((character, position) =>
    Array(character.length).fill(position),
  );
  const text = characters.join('');
  return new Map(
    rules
      // A search is far cheaper than matchAll, which copies its pattern.
      .filter(({ pattern }) => text.search(pattern) >= 0)
      .toReversed()
      .flatMap(({ pattern, character }) =>
        [...text.matchAll(pattern)].map(({ index }) => [
          positions[index],
          character,
        ]),
      ),
  );
}

function convertSentence(sentence, mandarin) {
  const given = [...sentence];
  // Words are looked up in Simplified, so that one written half in each script is still found.
  const folded = given.map(character => simplifiedOf(character));
  const converted = toTraditional(folded.join(''));
  const simplified = given.map(isSimplified);
  const traditional = given.map(
    (character, i) => !simplified[i] && character !== folded[i],
  );
  const count = flags => flags.filter(Boolean).length;
  const mostlyTraditional = count(traditional) > count(simplified);
  const rules = mostlyTraditional ? ALWAYS : [...ALWAYS, ...IN_SIMPLIFIED];
  const chosen = choicesOf(mandarin ? IN_MANDARIN : rules, folded);

  return given
    .map((character, i) => {
      if (traditional[i]) {
        return character;
      }
      const stands = mostlyTraditional && !simplified[i];
      return chosen.get(i) ?? (stands ? character : converted[i]);
    })
    .join('');
}

/**
 * Simplified or mixed text in Hong Kong's Traditional characters, one code point for each given.
 * Traditional characters stay as they are. `mandarin` chooses its rules over those for Cantonese.
 */
export function toHongKong(text, { mandarin = false } = {}) {
  return text
    .replace(/\p{Script=Han}/gu, form => RARE_FORMS.get(form) ?? form)
    .replace(SENTENCE, sentence => convertSentence(sentence, mandarin));
}
