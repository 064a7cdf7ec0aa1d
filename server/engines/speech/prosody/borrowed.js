// An English word in a Chinese sentence, timed and pitched to fit its neighbours.
import { VOWELS } from '../english/phonemes.js';
import { ENERGY, sounds } from './sounds.js';

const PHONE = new RegExp(`[ˈˌ]?[${VOWELS}]|.`, 'g');
const VOWEL = new RegExp(`[${VOWELS}]`);
const SPACE_MS = 30;
const DIPHTHONG_MS = 35;

// [symbols, milliseconds, energy, voiced]
const CONSONANTS = [
  ['ptk', 80, 0, false],
  ['ʧsʃfθh', 95, ENERGY.voiceless, false],
  ['bdɡ', 50, ENERGY.voiceless, true],
  ['ʤzʒvð', 70, 4.5, true],
  ['T', 30, ENERGY.voiced, true],
  ['mnŋlɹwj', 60, ENERGY.voiced, true],
];

function vowelMs(phone) {
  const stressed = { ˈ: 125, ˌ: 100 }[phone[0]] ?? 70;
  return stressed + (/[AIOWY]/.test(phone) ? DIPHTHONG_MS : 0);
}

export function borrowedSounds(phonemes, tones, stretch) {
  const phones = phonemes.match(PHONE) ?? [];
  const stress = phones.findLastIndex(phone => phone.startsWith('ˈ'));
  const lastVowel = phones.findLastIndex(phone => VOWEL.test(phone));
  const pointsAt = index => {
    if (stress < 0 || index < stress) {
      return tones.before;
    }
    return index > stress && index === lastVowel ? tones.after : tones.stressed;
  };

  const said = phones.flatMap((phone, index) => {
    const length = index >= lastVowel ? stretch : 1;
    if (VOWEL.test(phone)) {
      return sounds(phone, vowelMs(phone) * length, {
        energy: ENERGY.vowel,
        voiced: true,
        tone: { points: pointsAt(index) },
      });
    }
    const [, ms, energy, voiced] = CONSONANTS.find(([symbols]) =>
      symbols.includes(phone),
    );
    return sounds(phone, ms * length, { energy, voiced });
  });
  const { energy = ENERGY.silence, voiced = false } = said[0] ?? {};
  return [...sounds(' ', SPACE_MS, { energy, voiced }), ...said];
}
