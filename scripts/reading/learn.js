import {
  featuresOf,
  scoresOf,
} from '../../server/engines/speech/reading/cantonese/model.js';
import { inListedForms, withoutAccent } from './lexicon.js';

const PASSES = 30;
const STEP = 0.35;
const SHRINK = 0.012;
const SMALLEST_WEIGHT = 0.15;
const FEWEST_SURPRISES = 3;

/** An example for each labelled character of `words`; `labels` has a reading or null for each. */
export function examplesOf(words, labels, lexicon, weight = 1) {
  let position = 0;
  return words.flatMap((word, index) =>
    Array.from(word ?? '').flatMap((character, at, { length }) => {
      const label = labels[position++];
      const listed = lexicon.read(word)[at];
      return label && lexicon.readingsOf(character).includes(label)
        ? {
            character,
            listed,
            label:
              withoutAccent(label) === withoutAccent(listed) ? listed : label,
            isAlone: length === 1,
            present: featuresOf(words, index, at, lexicon),
            weight,
          }
        : [];
    }),
  );
}

/** Logistic regression by AdaGrad, over whole passes so that the order of examples is nothing. */
function fit(examples) {
  const readings = [
    ...new Set(examples.flatMap(({ listed, label }) => [listed, label])),
  ];
  const zeros = () =>
    Object.fromEntries(
      examples.flatMap(({ present }) =>
        present.map(feature => [feature, readings.map(() => 0)]),
      ),
    );
  const [features, squares] = [zeros(), zeros()];
  for (let pass = 0; pass < PASSES; pass++) {
    const slopes = zeros();
    for (const { present, listed, label, isAlone, weight } of examples) {
      const odds = scoresOf(
        { readings, features },
        present,
        listed,
        isAlone,
      ).map(Math.exp);
      const total = odds.reduce((sum, one) => sum + one);
      readings.forEach((reading, k) => {
        const slope = weight * (Number(reading === label) - odds[k] / total);
        present.forEach(feature => (slopes[feature][k] += slope));
      });
    }
    for (const [feature, weights] of Object.entries(features)) {
      weights.forEach((weight, k) => {
        const slope = slopes[feature][k] - SHRINK * weight;
        squares[feature][k] += slope ** 2;
        weights[k] += (STEP * slope) / Math.sqrt(squares[feature][k] + 1);
      });
    }
  }
  const kept = Object.entries(features)
    .filter(([, weights]) => weights.some(w => Math.abs(w) >= SMALLEST_WEIGHT))
    .map(([feature, weights]) => [
      feature,
      weights.map(weight => Number(weight.toFixed(1))),
    ]);
  return { readings, features: Object.fromEntries(kept) };
}

/** Weights for each character whose label is not always the dictionary's. */
export const learn = examples =>
  Object.fromEntries(
    [...Map.groupBy(examples, ({ character }) => character)]
      .filter(
        ([, own]) =>
          own.filter(({ label, listed }) => label !== listed).length >=
          FEWEST_SURPRISES,
      )
      .map(([character, own]) => [character, fit(own)]),
  );

// The corpus's spelling, and what people type in its place.
const AS_TYPED = [
  ['哩', '呢'],
  ['噉', '咁'],
];

function labelled(words, lexicon, respell = text => text) {
  const text = inListedForms(words.map(word => word.text).join(''));
  const labels = words.flatMap(({ text: word, readings, isFree }) =>
    // Of the particles only 呢 is taught, since it is also "this".
    Array.from(word, (one, i) => (isFree && one !== '呢' ? null : readings[i])),
  );
  return examplesOf(lexicon.findWords(respell(text)), labels, lexicon);
}

/** Examples from utterances of HKCanCor, cut into words as the reader cuts them. */
export const spokenExamples = (utterances, lexicon) =>
  utterances.flatMap(words => [
    ...labelled(words, lexicon),
    ...AS_TYPED.flatMap(([spelt, typed]) =>
      words.some(({ text }) => text.includes(spelt))
        ? labelled(words, lexicon, text =>
            text.replaceAll(spelt, typed),
          ).filter(({ character }) => character === typed)
        : [],
    ),
  ]);
