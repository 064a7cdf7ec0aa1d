import { normalised } from './normalised.js';

export const MAX_SPEECH_CHARACTERS = 5000;

/** The text that is counted, priced and read. Sentence offsets index this. */
export const cleanSpeechText = text =>
  normalised(text.replace(/\r\n?/g, '\n')).trim();

/** Code points, so that 𨋢 is one. */
export const countCharacters = text => Array.from(cleanSpeechText(text)).length;

/** `text` less the `characters` that are not said, and the punctuation after each. */
export function withoutCharacters(text, characters) {
  const unsaid = new Set(characters);
  return text.replace(/([^\p{P}\s])[\p{P}\s]{0,3}/gu, (found, character) =>
    unsaid.has(character) ? '' : found,
  );
}

// Best first: a line's end, a sentence's, a clause's, a space.
const BREAKS = [
  /\n/g,
  /[。！？]+[」』”]?|[.!?]+\s/g,
  /[，；、]|[,;]\s/g,
  /\s/g,
];
// Cutting no earlier than this keeps a full piece at the price of its length.
const EARLIEST_CUT = 0.9;

function headOf(text) {
  const most = Array.from(text.slice(0, 2 * MAX_SPEECH_CHARACTERS))
    .slice(0, MAX_SPEECH_CHARACTERS)
    .join('');
  if (most.length === text.length) {
    return text;
  }
  for (const mark of BREAKS) {
    const last = Array.from(most.matchAll(mark)).pop();
    if (last?.index > most.length * EARLIEST_CUT) {
      return most.slice(0, last.index + last[0].length);
    }
  }
  return most;
}

/** Text of any length as pieces that can each be spoken in one request. */
export function splitForSpeech(text) {
  const pieces = [];
  for (let rest = cleanSpeechText(text); rest;) {
    const head = headOf(rest);
    pieces.push(head.trim());
    rest = rest.slice(head.length).trimStart();
  }
  return pieces;
}

export const MAX_READING_CHOICES = 500;
