import { hash } from 'node:crypto';
import { alternativesOf } from './syllables/index.js';

/** Names a sentence, for choices that hold "only here". */
export const keyOf = plain => hash('sha1', plain, 'base64url').slice(0, 8);

export const placeOfFigure = (key, number) => `${key}.${number}`;

/** The place of each syllable: which use of its character it is, among those typed or in its figure. */
export function placesOf(key, syllables) {
  const met = new Map();
  return syllables.map(({ text, figure = '' }) => {
    const nth = met.get(text + figure) ?? 0;
    met.set(text + figure, nth + 1);
    return `${key}.${figure}.${nth}`;
  });
}

const characterOf = ({ word, at }) => Array.from(word)[at] ?? '';
const outcomeOf = ({ reading, as }) => reading ?? as;

/** Applies a person's choices to sentences, and remembers which of them changed anything. */
export function createChooser(choices, language) {
  // "Only here" beats a word, a longer word a shorter, and a later choice an earlier.
  const ranked = choices
    .filter(
      choice =>
        choice.figure ||
        alternativesOf(characterOf(choice), language).includes(choice.reading),
    )
    .map(choice => ({
      choice,
      rank: choice.here ? Number.MAX_VALUE : (choice.word?.length ?? 0),
    }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ choice }, rank) => ({ ...choice, choice, rank }));
  // Of choices for the same thing, only the last can ever win.
  const latest = new Map(
    ranked.map(one => [
      [one.figure, one.word, one.at, one.here].join(' '),
      one,
    ]),
  );
  const byTarget = Map.groupBy(latest.values(), one =>
    one.here
      ? `${one.figure ?? characterOf(one)} ${one.here}`
      : (one.figure ?? one.word),
  );
  const beginnings = new Set(
    ranked.flatMap(({ word = '' }) =>
      Array.from(word, (_, end) => Array.from(word).slice(0, end).join('')),
    ),
  );
  const found = target => byTarget.get(target) ?? [];
  const changing = new Set();
  const heldBack = new Map();

  /** A winner that changes nothing still matters if it holds back a choice that does. */
  function record(winner, rivals, hasChanged) {
    if (hasChanged) {
      changing.add(winner.choice);
      return;
    }
    const beaten = heldBack.get(winner.choice) ?? new Set();
    heldBack.set(winner.choice, beaten);
    for (const rival of rivals) {
      if (outcomeOf(rival) !== outcomeOf(winner)) {
        beaten.add(rival.choice);
      }
    }
  }

  // A lone character's choice holds only where it stands alone, or 行 would change 銀行.
  function wordChoicesAt(tokens, start, fits) {
    let text = '';
    for (let end = start; beginnings.has(text); end++) {
      if (tokens[end]?.kind !== 'syllable') {
        return;
      }
      text += tokens[end].text;
      if (end > start || tokens[start].word === text) {
        found(text).forEach(one => fits[start + one.at].push(one));
      }
    }
  }

  return {
    record,

    /** The choices for a figure, the winner last. */
    forFigure: (text, here) => [...found(text), ...found(`${text} ${here}`)],

    applyReadings(tokens, key) {
      if (!ranked.length) {
        return;
      }
      const fits = tokens.map(() => []);
      placesOf(key, tokens).forEach((here, i) => {
        wordChoicesAt(tokens, i, fits);
        const token = tokens[i];
        const rivals = [...fits[i], ...found(`${token.text} ${here}`)];
        fits[i] = null;
        if (rivals.length) {
          const winner = rivals.reduce((a, b) => (b.rank > a.rank ? b : a));
          record(winner, rivals, winner.reading !== token.reading);
          Object.assign(token, { reading: winner.reading, chosen: true });
        }
      });
    },

    applied: () =>
      choices.filter(
        choice =>
          changing.has(choice) ||
          [...(heldBack.get(choice) ?? [])].some(one => changing.has(one)),
      ),
  };
}
