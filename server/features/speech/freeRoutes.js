// The voices, their previews, and how a text will be read. docs/voices.md describes them.
import { findNames } from '../../../core/dialogue.js';
import { VOICES } from '../../../core/voices.js';
import { joinSamples } from '../../engines/audio/samples.js';
import { CLIP_TYPE, encodeClip } from '../../engines/speech/clip.js';
import { exampleOf, FIGURE_KINDS } from '../../engines/speech/reading/index.js';
import { describeScript, readScript } from '../../engines/speech/script.js';
import { assertEngineReady } from '../../plumbing/errors.js';
import { perMinute } from '../../plumbing/http/rateLimit.js';
import { fields, matching, NO_TOKEN } from '../../plumbing/http/schemas.js';
import { pcmOf, soundOf, wavOf } from './partFiles.js';
import {
  checkText,
  nothingToSay,
  priceOf,
  READING_OPTIONS,
  readSpeechRequest,
  TEXT_FIELDS,
  voiceOf,
} from './request.js';

const PREVIEWS = {
  yue: '你好，我可以幫你讀出任何文字。想唔想試吓？',
  cmn: '你好，我可以为你朗读文字。想试一试吗？',
  'cmn-TW': '你好，我可以幫你唸出文字。要不要試試看？',
  en: 'Hello, I can read your text aloud. Would you like to try?',
};

// The caller names no words, or this would be free speech.
const SAMPLE = {
  ...fields({ voiceId: TEXT_FIELDS.voiceId }),
  oneOf: [
    fields({
      character: matching('^\\p{Script=Han}$', 'one Chinese character'),
      reading: { type: 'string', maxLength: 16 },
    }),
    fields({
      figure: matching('^\\d[\\d,./~ -]{0,39}$', 'a figure'),
      as: { enum: FIGURE_KINDS },
    }),
  ],
};

function sampleRequest({ voiceId, character, reading, figure, as }) {
  if (character === undefined) {
    return { voiceId, text: figure, choices: [{ figure, as }] };
  }
  const { word = character, at = 0 } =
    exampleOf(character, reading, voiceOf(voiceId).language) ?? {};
  return { voiceId, text: word, choices: [{ word, at, reading }] };
}

export function addFreeRoutes(app, { speech, ffmpeg, rationReading }) {
  const previews = new Map();

  function sayFree(request) {
    assertEngineReady('speech', speech.status());
    return soundOf(speech, readSpeechRequest(request), { free: true });
  }

  /** Each is made once, when first asked for. */
  function previewOf({ id, language }) {
    if (!previews.has(id)) {
      const made = sayFree({ text: PREVIEWS[language], voiceId: id });
      previews.set(
        id,
        encodeClip(pcmOf(made), { ffmpeg }).catch(error => {
          previews.delete(id);
          throw error;
        }),
      );
    }
    return previews.get(id);
  }

  app.get(
    '/voices',
    {
      schema: { summary: 'List the voices' },
      onRequest: perMinute(app, 120, 'requests for the voices'),
    },
    () => {
      speech.wake();
      return { voices: VOICES };
    },
  );

  app.get(
    '/voices/:id/preview',
    {
      schema: { summary: 'Hear a voice, free', ...NO_TOKEN },
      onRequest: perMinute(app, 120, 'previews'),
    },
    async (request, reply) => {
      const clip = await previewOf(voiceOf(request.params.id, 404));
      return reply.type(CLIP_TYPE).send(clip);
    },
  );

  app.post(
    '/tts/reading',
    {
      schema: {
        summary: 'Show how a text will be read, free',
        body: fields(TEXT_FIELDS, {
          ...READING_OPTIONS,
          brief: { type: 'boolean' },
        }),
      },
      preHandler: rationReading,
    },
    ({ body }) => {
      speech.wake();
      const text = checkText(body);
      const read = body.brief ? readScript : describeScript;
      const { sentences, spoken, tokens, unsayable, applied } = read(
        text,
        body,
      );
      if ((sentences ?? tokens).length === 0) {
        throw nothingToSay(unsayable, body.voiceId);
      }
      const credits = priceOf(text, unsayable);
      const names = findNames(text);
      return { spoken, tokens, unsayable, applied, names, credits };
    },
  );

  app.post(
    '/tts/sample',
    {
      schema: { summary: 'Hear a reading in its example, free', body: SAMPLE },
      onRequest: perMinute(app, 30, 'samples'),
    },
    async ({ body }, reply) => {
      const parts = await Array.fromAsync(sayFree(sampleRequest(body)));
      const wav = wavOf(joinSamples(parts.map(({ samples }) => samples)));
      return reply.type('audio/wav').send(Buffer.from(wav));
    },
  );
}
