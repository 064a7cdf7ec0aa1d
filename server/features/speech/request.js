// What a request for speech may hold, and the free refusals.
import { speechPrice } from '../../../core/prices.js';
import {
  cleanSpeechText,
  countCharacters,
  MAX_READING_CHOICES,
  MAX_SPEECH_CHARACTERS,
} from '../../../core/speechText.js';
import {
  findVoice,
  MAX_SPEED,
  MIN_SPEED,
  VOICES,
} from '../../../core/voices.js';
import { planParts } from '../../engines/speech/plan.js';
import { readText } from '../../engines/speech/reading/index.js';
import { ApiError } from '../../plumbing/errors.js';
import { fields } from '../../plumbing/http/schemas.js';

const LISTED_CHARACTERS = 20;
const short = { type: 'string', maxLength: 64 };

export const TEXT_FIELDS = {
  text: { type: 'string' },
  voiceId: { type: 'string' },
};
export const READING_OPTIONS = {
  choices: {
    type: 'array',
    maxItems: MAX_READING_CHOICES,
    items: fields({
      word: short,
      at: { type: 'integer', minimum: 0 },
      reading: short,
    }),
  },
};
export const SPEECH_OPTIONS = {
  ...READING_OPTIONS,
  skipUnsayable: { type: 'boolean' },
};

export function voiceOf(voiceId, status = 422) {
  const voice = findVoice(voiceId);
  if (!voice) {
    const ids = VOICES.map(({ id }) => id).join(', ');
    throw new ApiError(
      status,
      'unknown_voice',
      `The voice must be one of ${ids}.`,
    );
  }
  return voice;
}

export function checkSpeed(speed) {
  if (!(speed >= MIN_SPEED && speed <= MAX_SPEED)) {
    throw new ApiError(
      422,
      'speed_out_of_range',
      `The speed must be from ${MIN_SPEED} to ${MAX_SPEED}.`,
    );
  }
  return speed;
}

export function checkText(typed) {
  const count = countCharacters(typed);
  if (count > MAX_SPEECH_CHARACTERS) {
    throw new ApiError(
      422,
      'text_too_long',
      `The text has ${count} characters, and the most is ${MAX_SPEECH_CHARACTERS}.`,
    );
  }
  return cleanSpeechText(typed);
}

function cannotSay(characters) {
  const listed = characters.slice(0, LISTED_CHARACTERS).join(' ');
  return `This voice cannot say ${listed}${characters.length > LISTED_CHARACTERS ? ' …' : ''}.`;
}

export const nothingToSay = unsayable =>
  new ApiError(
    422,
    'nothing_to_say',
    unsayable.length > 0
      ? `There is nothing to say. ${cannotSay(unsayable)}`
      : 'There is nothing to say: the text has no words.',
    { characters: unsayable },
  );

/** → `{voiceId, parts, credits, content}`, where `content` tells one request from another. */
export function readSpeechRequest({
  voiceId,
  choices = [],
  skipUnsayable,
  ...body
}) {
  const { language } = voiceOf(voiceId);
  const text = checkText(body.text);
  const { sentences, unsayable } = readText(text, { language, choices });
  if (sentences.length === 0) {
    throw nothingToSay(unsayable);
  }
  if (unsayable.length > 0 && !skipUnsayable) {
    throw new ApiError(
      422,
      'unsayable_text',
      `${cannotSay(unsayable)} Remove them, or send skipUnsayable.`,
      { characters: unsayable },
    );
  }
  return {
    voiceId,
    parts: planParts(sentences),
    credits: speechPrice(text),
    content: [
      text,
      voiceId,
      choices.map(({ word, at, reading }) => [word, at, reading]),
    ],
  };
}
