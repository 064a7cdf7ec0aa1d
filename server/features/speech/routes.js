// docs/voices.md describes these endpoints.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import PQueue from 'p-queue';
import { speechPrice } from '../../../core/prices.js';
import { VOICES } from '../../../core/voices.js';
import { CLIP_TYPE, encodeClip } from '../../engines/speech/clip.js';
import { describeReading } from '../../engines/speech/reading/index.js';
import { ApiError, assertEngineReady } from '../../plumbing/errors.js';
import {
  fields,
  NO_TOKEN,
  REF_KEY,
  WHOLE_NUMBER,
} from '../../plumbing/http/schemas.js';
import { partName, pcmOf, readParts, writeParts } from './partFiles.js';
import { createPreviews } from './previews.js';
import {
  checkSpeed,
  checkText,
  nothingToSay,
  READING_OPTIONS,
  readSpeechRequest,
  SPEECH_OPTIONS,
  TEXT_FIELDS,
  voiceOf,
} from './request.js';

const KEEP_SEC = 60 * 60;
const HOLD_MS = 20_000;
const CLIP_NAME = 'clip.m4a';
const CLIPS_AT_ONCE = 2;
// The longest that the router takes in a path.
const KEY_IN_PATH = { ...REF_KEY, maxLength: 100 };

function closeSignal(reply) {
  const closed = new AbortController();
  reply.raw.once('close', () => closed.abort());
  return closed.signal;
}

export async function speechRoutes(
  app,
  { paid, engines: { speech }, settings },
) {
  const { ffmpeg } = settings;
  const previewOf = createPreviews(speech, settings);
  const encoding = new PQueue({ concurrency: CLIPS_AT_ONCE });

  const payment = ({ userId, body: { refKey } }, credits, content) => ({
    userId,
    refKey,
    reason: 'tts',
    credits,
    content,
    keepSec: KEEP_SEC,
    assertReady: () => assertEngineReady('speech', speech.status()),
  });

  /** The speech once it is done or has `count` parts; nothing if that takes too long. */
  async function awaitParts({ userId, params }, count, closed) {
    const signal = AbortSignal.any([closed, AbortSignal.timeout(HOLD_MS)]);
    for await (const state of paid.follow(userId, params.refKey, signal)) {
      if (state.status === 'done' && !state.result.partSeconds) {
        throw new ApiError(
          404,
          'not_found',
          'That key is not a speech in parts.',
        );
      }
      if (state.status === 'done' || state.progress?.made >= count) {
        return state;
      }
    }
    return null;
  }

  const askAgain = reply => reply.code(202).send({ status: 'running' });

  app.get('/voices', { schema: { summary: 'List the voices' } }, () => {
    speech.wake();
    return { voices: VOICES };
  });

  app.get(
    '/voices/:id/preview',
    { schema: { summary: 'Hear a voice, free', ...NO_TOKEN } },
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
        body: fields(TEXT_FIELDS, READING_OPTIONS),
      },
    },
    ({ body: { voiceId, choices, ...body } }) => {
      speech.wake();
      const { language } = voiceOf(voiceId);
      const text = checkText(body.text);
      const reading = describeReading(text, { language, choices });
      if (!reading.spoken) {
        throw nothingToSay(reading.unsayable);
      }
      return { ...reading, credits: speechPrice(text) };
    },
  );

  app.post(
    '/tts',
    {
      schema: {
        summary: 'Speak a text, as one audio file',
        body: fields(
          { refKey: REF_KEY, ...TEXT_FIELDS },
          { speed: { type: 'number' }, ...SPEECH_OPTIONS },
        ),
      },
    },
    async (request, reply) => {
      const speed = checkSpeed(request.body.speed ?? 1);
      const { voiceId, parts, credits, content } = readSpeechRequest(
        request.body,
      );
      const done = await paid.run(
        payment(request, credits, [...content, speed]),
        async ({ signal, folder }) => {
          const pcm = pcmOf(speech.speak(voiceId, parts, { signal }));
          const clip = await encodeClip(pcm, { ffmpeg, speed, signal });
          await writeFile(join(folder, CLIP_NAME), clip);
          return {};
        },
      );
      return reply.type(CLIP_TYPE).sendFile(CLIP_NAME, done.folder);
    },
  );

  app.post(
    '/tts/speeches',
    {
      schema: {
        summary: 'Start speaking a text, in parts',
        body: fields({ refKey: KEY_IN_PATH, ...TEXT_FIELDS }, SPEECH_OPTIONS),
      },
    },
    async (request, reply) => {
      const { voiceId, parts, credits, content } = readSpeechRequest(
        request.body,
      );
      const { status, result } = await paid.run(
        { ...payment(request, credits, content), waitMs: 0 },
        async ({ signal, ...place }) => ({
          partSeconds: await writeParts(
            speech.speak(voiceId, parts, { signal }),
            place,
          ),
        }),
      );
      const made = status === 'done';
      const plan = parts.map(({ start, end, seconds }, index) => ({
        start,
        end,
        seconds: made ? result.partSeconds[index] : Number(seconds.toFixed(2)),
      }));
      return reply
        .code(made ? 200 : 202)
        .send({ speech: { credits, made, parts: plan } });
    },
  );

  app.get(
    '/tts/speeches/:refKey/parts/:index',
    {
      schema: {
        summary: 'Get a part of a speech, once it is made',
        params: fields({ refKey: KEY_IN_PATH, index: WHOLE_NUMBER }),
      },
    },
    async (request, reply) => {
      const index = Number(request.params.index);
      const state = await awaitParts(request, index + 1, closeSignal(reply));
      if (!state) {
        return askAgain(reply);
      }
      if (index >= state.result?.partSeconds.length) {
        throw new ApiError(
          404,
          'no_such_part',
          `The speech has no part ${index}.`,
        );
      }
      return reply.sendFile(partName(index), state.folder);
    },
  );

  app.get(
    '/tts/speeches/:refKey/clip',
    {
      schema: {
        summary: 'Get a whole speech at any speed, free',
        params: fields({ refKey: KEY_IN_PATH }),
        querystring: fields({}, { speed: { type: 'string' } }),
      },
    },
    async (request, reply) => {
      const speed = checkSpeed(Number(request.query.speed ?? 1));
      const signal = closeSignal(reply);
      const state = await awaitParts(request, Infinity, signal);
      if (!state) {
        return askAgain(reply);
      }
      const pcm = readParts(state.folder, state.result.partSeconds.length);
      try {
        const encode = () => encodeClip(pcm, { ffmpeg, speed, signal });
        const clip = await encoding.add(encode, { signal });
        return reply.type(CLIP_TYPE).send(clip);
      } catch (error) {
        // A caller who has left is no fault.
        if (signal.aborted) {
          return askAgain(reply);
        }
        throw error;
      }
    },
  );
}
