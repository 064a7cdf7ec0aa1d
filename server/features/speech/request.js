// What a request for speech may hold, and the free refusals.
import { MAX_NAME_LENGTH, MAX_ROLES } from '../../../core/dialogue.js';
import { MAX_PAUSE_SEC } from '../../../core/pauses.js';
import { speechPrice } from '../../../core/prices.js';
import {
  cleanSpeechText,
  countCharacters,
  MAX_READING_CHOICES,
  MAX_SPEECH_CHARACTERS,
  withoutCharacters,
} from '../../../core/speechText.js';
import {
  findVoice,
  MAX_SPEED,
  MIN_SPEED,
  VOICE_LANGUAGES,
  VOICES,
} from '../../../core/voices.js';
import { planParts } from '../../engines/speech/plan.js';
import { FIGURE_KINDS, readText } from '../../engines/speech/reading/index.js';
import { readScript } from '../../engines/speech/script.js';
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
    items: {
      ...fields({}, { here: short, language: { enum: VOICE_LANGUAGES } }),
      oneOf: [
        fields({
          word: short,
          at: { type: 'integer', minimum: 0 },
          reading: short,
        }),
        fields({ figure: short, as: { enum: FIGURE_KINDS } }),
      ],
    },
  },
  roles: {
    type: 'array',
    maxItems: MAX_ROLES,
    items: fields({
      name: { type: 'string', maxLength: MAX_NAME_LENGTH },
      voiceId: { type: 'string' },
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

/** Refuses unknown voices and too long a text, and returns the text as it is read. */
export function checkText({ text, voiceId, roles = [] }) {
  [{ voiceId }, ...roles].forEach(role => voiceOf(role.voiceId));
  const count = countCharacters(text);
  if (count > MAX_SPEECH_CHARACTERS) {
    throw new ApiError(
      422,
      'text_too_long',
      `The text has ${count} characters, and the most is ${MAX_SPEECH_CHARACTERS}.`,
    );
  }
  return cleanSpeechText(text);
}

/** What the voice cannot say is not paid for. */
export const priceOf = (text, unsayable) =>
  Math.max(1, speechPrice(withoutCharacters(text, unsayable)));

/** Another voice that can say all of `characters`, if there is one. */
function voiceThatSays(characters, voiceId) {
  const { gender } = findVoice(voiceId);
  const says = ({ language }) =>
    readText(characters.join(' '), { language }).unsayable.length === 0;
  return VOICES.find(
    voice => voice.gender === gender && voice.id !== voiceId && says(voice),
  );
}

function cannotSay(code, { unsayable, voiceId, credits }) {
  const listed = unsayable.slice(0, LISTED_CHARACTERS).join(' ');
  const more = unsayable.length > LISTED_CHARACTERS ? ' …' : '';
  const cause = `This voice cannot say ${listed}${more}.`;
  return new ApiError(
    422,
    code,
    code === 'nothing_to_say'
      ? `There is nothing to say. ${cause}`
      : `${cause} Remove them, or send skipUnsayable.`,
    {
      characters: unsayable,
      betterVoiceId: voiceThatSays(unsayable, voiceId)?.id,
      credits,
    },
  );
}

export const nothingToSay = (unsayable, voiceId) =>
  unsayable.length > 0
    ? cannotSay('nothing_to_say', { unsayable, voiceId })
    : new ApiError(
        422,
        'nothing_to_say',
        'There is nothing to say: the text has no words.',
        { characters: [] },
      );

// A key first used under 0.1.0 has to give the same content now.
const contentOf = (text, { voiceId, choices = [], roles = [] }) => [
  text,
  voiceId,
  choices.map(({ word, at, reading, figure, as, here, language }) => [
    ...(figure === undefined ? [word, at, reading] : [figure, as]),
    ...(here || language ? [here, language] : []),
  ]),
  ...roles.map(role => [role.name, role.voiceId]),
];

/** → `{voiceId, parts, credits, content}`, where `content` tells one request from another. */
export function readSpeechRequest(request) {
  const { voiceId, skipUnsayable } = request;
  const text = checkText(request);
  const { sentences, pauses, unsayable } = readScript(text, request);
  if (sentences.length === 0) {
    throw nothingToSay(unsayable, voiceId);
  }
  const credits = priceOf(text, unsayable);
  if (unsayable.length > 0 && !skipUnsayable) {
    throw cannotSay('unsayable_text', { unsayable, voiceId, credits });
  }
  if (pauses.reduce((sum, { seconds }) => sum + seconds, 0) > MAX_PAUSE_SEC) {
    throw new ApiError(
      422,
      'pauses_too_long',
      `The pauses of one text may last ${MAX_PAUSE_SEC / 60} minutes in all.`,
    );
  }
  return {
    voiceId,
    parts: planParts(sentences, pauses),
    credits,
    content: contentOf(text, request),
  };
}
