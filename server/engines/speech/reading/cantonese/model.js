// A linear model for each character that has several readings. See README.md.

const EDGE = '|';
const FIGURE = /^[零一二兩三四五六七八九十廿百千萬億幾半]+$/;

// What the dictionary's reading scores before any evidence: alone, and inside a word.
const HEAD_START = { alone: 1, inWord: 3.5 };
// The model learnt from talk, so it needs more evidence in a sentence with no sign of any.
const WRITTEN_HEAD_START = 2;
const SIGN_OF_TALK =
  /[嘅咗喺啲佢唔冇係嘢咁噉呢哩嗰哋㗎啦喇嚹呀啊囉囖喎睇嚟咩乜搵畀啱仲𠻺誒嘞啫吖]|而家|點解/u;

function kindOf(word, lexicon) {
  if (/^[A-Za-z]/.test(word)) {
    return 'latin';
  }
  if (!lexicon.counts.has(word)) {
    return EDGE;
  }
  return FIGURE.test(word)
    ? 'm'
    : (lexicon.tagOf(word) ?? `${word.length > 1}`);
}

/** What is known of the character `at` in `words[index]`. A null neighbour is unknown. */
export function featuresOf(words, index, at, lexicon) {
  const word = words[index];
  const near = step => {
    const other = words[index + step];
    const kind = other === null ? null : kindOf(other ?? '', lexicon);
    return { kind, text: kind === EDGE || kind === 'latin' ? kind : other };
  };
  const [earlier, before, after, later] = [-2, -1, 1, 2].map(near);
  const features =
    Array.from(word).length > 1
      ? [
          ['w', word, at],
          ['w<', word, at, before.text],
          ['w>', word, at, after.text],
          ['wk>', word, at, after.kind],
        ]
      : [
          ['', before.kind && after.kind && ''],
          ['<', before.text],
          ['>', after.text],
          ['c<', before.text && before.text.at(-1)],
          ['c>', after.text && after.text[0]],
          ['k<', before.kind],
          ['k>', after.kind],
          ['k<>', before.kind, after.kind],
          ['k<<', earlier.kind, before.kind],
          ['k>>', after.kind, later.kind],
          ['<<', earlier.text, before.text],
          ['>>', after.text, later.text],
          ['=', earlier.text === word || before.text === word || null],
        ];
  return features
    .filter(parts => !parts.includes(null))
    .map(parts => parts.join(' '));
}

/** A score for each reading that `weights`, those of one character, have met. */
export function scoresOf({ readings, features }, present, listed, isAlone) {
  const scores = readings.map(reading =>
    reading === listed ? HEAD_START[isAlone ? 'alone' : 'inWord'] : 0,
  );
  for (const feature of present) {
    features[feature]?.forEach((weight, k) => (scores[k] += weight));
  }
  return scores;
}

/** A reading for each character of `words`: the dictionary's, unless the neighbours outweigh it. */
export function readWords(words, lexicon, model) {
  const caution = SIGN_OF_TALK.test(words.join('')) ? 0 : WRITTEN_HEAD_START;
  return words.flatMap((word, index) => {
    const characters = Array.from(word);
    return lexicon.read(word).map((listed, at) => {
      const weights = model[characters[at]];
      if (!weights?.readings.includes(listed)) {
        return listed;
      }
      const present = featuresOf(words, index, at, lexicon);
      const scores = scoresOf(
        weights,
        present,
        listed,
        characters.length === 1,
      );
      scores[weights.readings.indexOf(listed)] += caution;
      return weights.readings[scores.indexOf(Math.max(...scores))];
    });
  });
}
