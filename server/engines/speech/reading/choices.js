import { hash } from 'node:crypto';
import { remembered } from './remembered.js';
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
  const byTarget = Map.groupBy(ranked, one =>
    one.here
      ? `${one.figure ?? characterOf(one)} ${one.here}`
      : (one.figure ?? one.word),
  );
  const beginnings = new Set(
    ranked.flatMap(({ word = '' }) =>
      Array.from({ length: word.length }, (_, end) => word.slice(0, end)),
    ),
  );
  const found = target => byTarget.get(target) ?? [];
  const changing = new Set();
  const heldBack = new Map();

  /** A winner that changes nothing still matters if it holds back a choice that does. */
  function record(winner, groups, hasChanged) {
    if (hasChanged) {
      changing.add(winner.choice);
    } else {
      const beaten = heldBack.get(winner.choice) ?? new Set();
      heldBack.set(winner.choice, beaten);
      groups.forEach(group => beaten.add(group));
    }
  }

  /** The choices for `text` and for words that begin it, grouped by `at`, each group's best last. */
  const groupsOf = remembered(text => {
    const characters = Array.from(text);
    const all = characters
      .slice(1)
      .flatMap((_, i) => found(characters.slice(0, i + 2).join('')));
    return [...Map.groupBy(all, ({ at }) => at).values()];
  });

  function longestWordAt(tokens, start) {
    let [text, longest] = ['', ''];
    for (let end = start; beginnings.has(text); end++) {
      if (tokens[end]?.kind !== 'syllable') {
        break;
      }
      text += tokens[end].text;
      longest = byTarget.has(text) ? text : longest;
    }
    return longest;
  }

  return {
    record,

    /** The choices for a figure, the winner last. */
    forFigure: (text, here) => [...found(text), ...found(`${text} ${here}`)],

    applyReadings(tokens, plain) {
      if (!ranked.length) {
        return;
      }
      const fits = tokens.map(() => []);
      placesOf(keyOf(plain), tokens).forEach((here, i) => {
        for (const group of groupsOf(longestWordAt(tokens, i))) {
          fits[i + group[0].at].push(group);
        }
        const token = tokens[i];
        const groups = [
          ...fits[i],
          // A lone character's choice holds only where it stands alone, or 行 would change 銀行.
          token.word === token.text ? found(token.text) : [],
          token.kind === 'syllable' ? found(`${token.text} ${here}`) : [],
        ].filter(group => group.length);
        if (groups.length) {
          const winner = groups
            .map(group => group.at(-1))
            .reduce((a, b) => (b.rank > a.rank ? b : a));
          record(winner, groups, winner.reading !== token.reading);
          Object.assign(token, { reading: winner.reading, chosen: true });
        }
      });
    },

    applied: () =>
      choices.filter(
        choice =>
          changing.has(choice) ||
          [...(heldBack.get(choice) ?? [])].some(group =>
            group.some(
              one =>
                changing.has(one.choice) &&
                outcomeOf(one) !== outcomeOf(choice),
            ),
          ),
      ),
  };
}
