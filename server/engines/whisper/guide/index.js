// Whisper hardly knows how characters sound in Cantonese, or which make Cantonese
// words. A guide scores each text that the search tries by both, and proposes
// characters that Whisper would not think of.
import { toHongKong } from '../../script/index.js';
import { readingsOf } from '../../script/sounds.js';
import {
  anyCantonese,
  anyForeign,
  anyMandarin,
  anySyllable,
  cantoneseSound,
} from './syllables.js';
import { chanceOfNext, emptyTrail, extendTrail } from './trail.js';
import { BETWEEN_WORDS } from './wordList.js';

// Weights beside Whisper's own log-probability.
const SOUND_WEIGHT = 0.6;
const WORD_WEIGHT = 0.4;
// What a right character costs in all, given back so that short texts are not favoured.
const CHARACTER_CREDIT = 4.2;

const PROPOSALS = 8;
const LEAST_PROPOSED = 1e-3;
const UNPROPOSED = 1e-4;
const HAN = /\p{sc=Han}/u;
// Letters and digits hardly tell their syllables, but each of these needs one at
// least: a word, a number, a further vowel, a capital of an abbreviation. If they
// cost nothing, Whisper would spell a short Cantonese phrase in Latin letters.
const BEGINS_SYLLABLE =
  /(?:(?<![\p{L}'’])\p{L}|(?<![\d.,])\d|(?<=[aeiouyAEIOU][^\P{L}aeiouy]+)[aiou]|(?<=[A-Z])[A-Z])$/u;
const NEVER_MANDARIN = /[嘅咗喺佢哋冇啲嗰嘢咁噉乜㗎嚟睇]/;

const cantoneseNumeral = cantoneseSound(
  ...'零一二兩三四五六七八九十廿百千萬億點分之',
);
const surelyMandarin = frame => anyMandarin(frame) ** 2;
// The head often takes an English word in a Hong Kong accent for Cantonese.
const foreignWord = frame => anyForeign(frame) + 0.01 * anySyllable(frame);
const number = frame =>
  foreignWord(frame) + anyMandarin(frame) + cantoneseNumeral(frame);

const soundScore = chance => SOUND_WEIGHT * Math.log(chance + Number.MIN_VALUE);
// In UTF-8 these bytes begin Chinese characters, but not their punctuation.
const beginsHan = ([byte]) => byte > 0xe3 && byte !== 0xef;

/** A function from a window's frames to the guide for an empty text. */
export function createGuides(wordList) {
  const entries = new Map();
  function entryOf(character) {
    if (!entries.has(character)) {
      const listed = toHongKong(character);
      const cantonese = cantoneseSound(listed);
      entries.set(character, {
        listed,
        bytes: Buffer.from(listed),
        cantonese,
        sound: NEVER_MANDARIN.test(listed)
          ? cantonese
          : frame => cantonese(frame) + surelyMandarin(frame),
      });
    }
    return entries.get(character);
  }
  const lexicon = {
    entryOf,
    follow: wordList.follow,
    homophones: Object.values(
      Object.groupBy(
        wordList.commonCharacters.map(entryOf),
        ({ listed }) => readingsOf(listed)[0],
      ),
    ),
  };
  return frames =>
    new Guide(lexicon, frames, { trail: emptyTrail(frames), score: 0 });
}

/** What the head and the word list make of one text. */
class Guide {
  #lexicon;
  #frames;
  #trail;
  #score;
  #context;
  // What has been written since the last Chinese character.
  #run;
  #chanceOf;
  #likely;

  constructor(lexicon, frames, { trail, score, context, run }) {
    this.#lexicon = lexicon;
    this.#frames = frames;
    this.#trail = trail;
    this.#score = score;
    this.#context = context ?? BETWEEN_WORDS;
    this.#run = run ?? '';
  }

  /** The guide for this text followed by more. */
  after(text) {
    return [...text].reduce((guide, one) => guide.#afterOne(one), this);
  }

  /** The likeliest next characters that begin with the `pending` bytes. */
  proposals(pending) {
    return this.#beginningWith(pending)
      .slice(0, PROPOSALS)
      .map(({ entry }) => entry.listed);
  }

  /** The text's score, with the best that its `pending` bytes could add. */
  score(pending) {
    if (!beginsHan(pending)) {
      return this.#score;
    }
    const [best] = this.#beginningWith(pending);
    const otherwise = soundScore(this.#chance(surelyMandarin) + UNPROPOSED);
    return this.#score + Math.max(best?.gain ?? otherwise, otherwise);
  }

  /** Its score if nothing more is written. */
  finalScore() {
    return this.#score + soundScore(this.#trail.at(-1));
  }

  /** Whether each syllable of `text` must be heard. A run of letters could go on for ever. */
  counts(text) {
    return HAN.test(text);
  }

  #chance(sound) {
    this.#chanceOf ??= chanceOfNext(this.#frames, this.#trail);
    return this.#chanceOf(sound);
  }

  // The words are Cantonese, so they have no say in Mandarin.
  #asWord({ listed }) {
    const cantonese = this.#chance(anyCantonese) + LEAST_PROPOSED;
    const say = cantonese / (cantonese + this.#chance(anyMandarin));
    const { chance, context } = this.#lexicon.follow(this.#context, listed);
    const gain = say * (WORD_WEIGHT * Math.log(chance) + CHARACTER_CREDIT);
    return { context, gain };
  }

  #afterOne(character) {
    if (HAN.test(character)) {
      const entry = this.#lexicon.entryOf(character);
      return this.#hearing({ sound: entry.sound, ...this.#asWord(entry) });
    }
    const run = this.#run + character;
    if (!BEGINS_SYLLABLE.test(run)) {
      return this.#with({ trail: this.#trail, score: this.#score, run });
    }
    const sound = /\d/.test(character) ? number : foreignWord;
    return this.#hearing({ sound, repeats: true, gain: 0, run });
  }

  #hearing({ context, gain, run, ...heard }) {
    const { chance, trail } = extendTrail(this.#frames, this.#trail, heard);
    return this.#with({
      trail,
      context,
      score: this.#score + soundScore(chance) + gain,
      run,
    });
  }

  #with(state) {
    return new Guide(this.#lexicon, this.#frames, state);
  }

  #beginningWith(pending) {
    this.#likely ??= this.#lexicon.homophones
      .filter(([{ cantonese }]) => this.#chance(cantonese) > LEAST_PROPOSED)
      .flat()
      .map(entry => ({
        entry,
        gain: soundScore(this.#chance(entry.sound)) + this.#asWord(entry).gain,
      }))
      .sort((a, b) => b.gain - a.gain);
    return this.#likely.filter(({ entry }) =>
      pending.every((byte, i) => byte === entry.bytes[i]),
    );
  }
}

/** For languages and tasks that the head knows nothing of. */
export const NO_GUIDE = {
  after: () => NO_GUIDE,
  proposals: () => [],
  score: () => 0,
  finalScore: () => 0,
  counts: () => false,
};
