/**
 * Rules over a clause's words, as `pattern > result`.
 *
 * A pattern's items match a word each: choices are joined by `|`, and a capital
 * is a kind of word: Verb, Adjective, Noun, Pronoun, classifier (Q), Time or
 * place, aDverb, figure (F), name or Latin word (L), unknown (U), or any (X).
 * `!` before an item matches any other word, `?` after it makes it optional, and
 * `+` takes up to six. `^` and `$` are the clause's ends, `$?` a
 * question's, and `$.` that of another sentence.
 *
 * In a result, a digit is that item's words, and other words skip the lexicon.
 */
const MOST_REPEATS = 6;
const IS_KIND = /^[A-Z]$/;

function compileItem(source) {
  const [, not, choices, mark] = /^(!?)(.+?)([?+]?)$/.exec(source);
  const options = choices.split('|');
  const words = new Set(options.filter(option => !IS_KIND.test(option)));
  const kinds = new Set(options.filter(option => IS_KIND.test(option)));
  const isOne = ({ text, kind }) =>
    kinds.has('X') || kinds.has(kind) || words.has(text);
  return {
    matches: word => isOne(word) !== Boolean(not),
    least: mark === '?' ? 0 : 1,
    most: mark === '+' ? MOST_REPEATS : 1,
    needed: !not && mark !== '?' && kinds.size === 0 ? words : null,
  };
}

function compileRule(line) {
  const [pattern, result] = line.split('>').map(side => side.trim().split(' '));
  const items = pattern.filter(item => !/^[$^]/.test(item)).map(compileItem);
  return {
    items,
    needed: items.filter(item => item.needed).map(item => item.needed),
    atStart: pattern[0] === '^',
    atEnd: pattern.at(-1).startsWith('$'),
    ending: /^\$(.)/.exec(pattern.at(-1))?.[1],
    result: result.filter(Boolean),
  };
}

// The words that each item takes, from `at` on, or null.
function matchFrom(rule, words, at, index = 0) {
  const item = rule.items[index];
  if (!item) {
    return rule.atEnd && at < words.length ? null : [];
  }
  let end = at;
  while (
    end < Math.min(words.length, at + item.most) &&
    item.matches(words[end])
  ) {
    end++;
  }
  for (; end >= at + item.least; end--) {
    const rest = matchFrom(rule, words, end, index + 1);
    if (rest) {
      return [words.slice(at, end), ...rest];
    }
  }
  return null;
}

function applyRule(rule, words) {
  const result = [];
  for (let at = 0; at < words.length;) {
    const taken = (at === 0 || !rule.atStart) && matchFrom(rule, words, at);
    if (taken) {
      result.push(
        ...rule.result.flatMap(
          part => taken[part - 1] ?? { text: part, kind: '', isFinal: true },
        ),
      );
      at += taken.flat().length;
    } else {
      result.push(words[at++]);
    }
  }
  return result;
}

/** Returns a function that applies the rules, one a line, to a clause in order. */
export function compileRules(source) {
  const rules = source
    .split('\n')
    .filter(line => line.includes('>'))
    .map(compileRule);
  const mayApply = ({ needed, ending }, words, itsEnding) =>
    (!ending || ending === itsEnding) &&
    needed.every(choices => words.some(({ text }) => choices.has(text)));
  return (clause, ending) =>
    rules.reduce(
      (words, rule) =>
        mayApply(rule, words, ending) ? applyRule(rule, words) : words,
      clause,
    );
}
