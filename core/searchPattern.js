import hongKongVariants from 'opencc-js/dict/HKVariants';
import simplifications from 'opencc-js/dict/TSCharacters';
import taiwanVariants from 'opencc-js/dict/TWVariants';
import { normalised } from './normalised.js';

let families = null;

// Maps each character to all that write it in some script: 汤 and 湯; 里, 裏 and 裡.
function buildFamilies() {
  const built = new Map();
  const entries = [simplifications, hongKongVariants, taiwanVariants]
    .flat()
    .join('|')
    .split('|');
  for (const entry of entries) {
    const family = new Set(
      entry.split(' ').flatMap(form => [...(built.get(form) ?? [form])]),
    );
    family.forEach(form => built.set(form, family));
  }
  return built;
}

const WIDE_SHIFT = 0xfee0;
const widened = form =>
  /[0-9A-Za-z]/.test(form)
    ? [form, String.fromCharCode(form.charCodeAt(0) + WIDE_SHIFT)]
    : form;

function formsOf(character) {
  families ??= buildFamilies();
  const cases = [character, character.toLowerCase(), character.toUpperCase()];
  const forms = families.get(character) ?? new Set(cases);
  return [...forms].filter(form => [...form].length === 1).flatMap(widened);
}

// Punctuation, spaces and invisible marks, but for the point in 3.5 or 3:05.
const IGNORED = '(?:(?!(?<=\\d)[.:]\\d)[\\p{P}\\s\\p{Cf}])';
const EVERY_IGNORED = new RegExp(IGNORED, 'gu');

/** The text without what a search ignores. */
export const searchable = text => text.replace(EVERY_IGNORED, '');

/**
 * What a person typed, as patterns that match it in either script and case,
 * whatever the punctuation and spaces. Null for an empty query.
 *
 * `regExp` is for text in hand, and `glob` for `searchable` text in SQLite.
 * `looseGlob` picks, from text as written, what is worth giving to `regExp`.
 * A query of punctuation alone `isLiteral`: its `glob` is for text as written.
 */
export function searchPattern(query) {
  const typed = normalised(query)
    .replace(/[\uff10-\uff19\uff21-\uff3a\uff41-\uff5a]/g, wide =>
      wide.normalize('NFKC'),
    )
    .replace(/\p{Cf}/gu, '')
    .trim();
  if (!typed) {
    return null;
  }
  const isLiteral = searchable(typed) === '';
  const places = [...(isLiteral ? typed : searchable(typed))].map(formsOf);
  const written = (special, escaped) =>
    places.map(forms =>
      forms.length > 1
        ? `[${forms.join('')}]`
        : forms[0].replace(special, escaped),
    );
  const globs = written(/[*?[]/, '[$&]');
  const sources = written(/[\\^$.*+?()[\]{}|]/, '\\$&');
  return {
    isLiteral,
    glob: `*${globs.join('')}*`,
    looseGlob: `*${globs.join('*')}*`,
    regExp: new RegExp(
      `(${sources.join(isLiteral ? '' : `${IGNORED}*`)})`,
      'u',
    ),
  };
}

/**
 * Every match in `texts`, read as one run. A match is its parts, `[{index, from, to}]`,
 * of which there are several when it crosses from one text into the next.
 */
export function matchesIn(texts, { regExp }) {
  const matches = [];
  let [index, begins] = [0, 0];
  for (const found of texts.join('\n').matchAll(new RegExp(regExp, 'gu'))) {
    const [from, to] = [found.index, found.index + found[0].length];
    const parts = [];
    for (;;) {
      const ends = begins + texts[index].length;
      if (from < ends) {
        parts.push({
          index,
          from: Math.max(0, from - begins),
          to: Math.min(to, ends) - begins,
        });
      }
      if (to <= ends) {
        break;
      }
      [index, begins] = [index + 1, ends + 1];
    }
    matches.push(parts);
  }
  return matches;
}

const squeezed = text => text.replace(/\s/g, '').toLowerCase();

/**
 * Those of `matches` that may be replaced unseen: a search for 大家 also finds 好大，家陣, and
 * one for 後 finds 皇后. `textOf(match)` is what it matched, or null if it crosses lines.
 */
export function surestMatches(matches, query, textOf) {
  const inOneLine = matches.filter(match => textOf(match) !== null);
  const asTyped = inOneLine.filter(
    match => squeezed(textOf(match)) === squeezed(query),
  );
  return asTyped.length > 0 ? asTyped : inOneLine;
}

const EXCERPT_LEAD = 12;
const EXCERPT_LENGTH = 80;

/** The part of `text` round its first match. */
export function excerptOf(text, { regExp }) {
  const before = [...text.split(regExp, 1)[0]].length;
  const from = Math.max(0, before - EXCERPT_LEAD);
  const part = [...text].slice(from, from + EXCERPT_LENGTH).join('');
  return from > 0 ? `…${part}` : part;
}
