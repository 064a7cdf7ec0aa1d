// docs/voices.md describes these endpoints.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import PQueue from 'p-queue';
import { MAX_SPEECH_CHARACTERS } from '../../../core/speechText.js';
import { CLIP_TYPE, encodeClip } from '../../engines/speech/clip.js';
import { ApiError, assertEngineReady } from '../../plumbing/errors.js';
import { perMinute } from '../../plumbing/http/rateLimit.js';
import { fields, REF_KEY, WHOLE_NUMBER } from '../../plumbing/http/schemas.js';
import { addFreeRoutes } from './freeRoutes.js';
import {
  partName,
  pcmOf,
  readParts,
  soundOf,
  writeParts,
} from './partFiles.js';
import {
  checkSpeed,
  readSpeechRequest,
  SPEECH_OPTIONS,
  TEXT_FIELDS,
} from './request.js';

const KEEP_SEC = 60 * 60;
const HOLD_MS = 20_000;
const CLIP_NAME = 'clip.m4a';
const CLIPS_AT_ONCE = 2;
const PAGE_CHARACTERS = 250;
// The longest that the router takes in a path.
const KEY_IN_PATH = { ...REF_KEY, maxLength: 100 };

function closeSignal(reply) {
  const closed = new AbortController();
  reply.raw.once('close', () => closed.abort());
  return closed.signal;
}

/** Reading a text is free even where speaking it is not, so it is rationed by length. */
function rationByLength(app) {
  const take = perMinute(app, 1200, `${PAGE_CHARACTERS}-character pages read`);
  return async request => {
    const length = Math.min(request.body.text.length, MAX_SPEECH_CHARACTERS);
    const pages = Math.max(1, Math.ceil(length / PAGE_CHARACTERS));
    for (let page = 0; page < pages; page++) {
      await take(request);
    }
  };
}

export async function speechRoutes(
  app,
  { paid, engines: { speech }, settings },
) {
  const { ffmpeg } = settings;
  const rationReading = rationByLength(app);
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

  addFreeRoutes(app, { speech, ffmpeg, rationReading });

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
      preHandler: rationReading,
    },
    async (request, reply) => {
      const speed = checkSpeed(request.body.speed ?? 1);
      const { credits, content, ...plan } = readSpeechRequest(request.body);
      const done = await paid.run(
        payment(request, credits, [...content, speed]),
        async ({ signal, folder }) => {
          const pcm = pcmOf(soundOf(speech, plan, { signal }));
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
      preHandler: rationReading,
    },
    async (request, reply) => {
      const { credits, content, ...plan } = readSpeechRequest(request.body);
      const { status, result } = await paid.run(
        { ...payment(request, credits, content), waitMs: 0 },
        async ({ signal, ...place }) => ({
          partSeconds: await writeParts(
            soundOf(speech, plan, { signal }),
            place,
          ),
        }),
      );
      const made = status === 'done';
      const lengths = made
        ? result.partSeconds
        : plan.parts.map(({ seconds }) => Number(seconds.toFixed(2)));
      const parts = lengths.map((seconds, index) => {
        // What an earlier release made may have been cut into more parts.
        const { start, end } = plan.parts[index] ?? plan.parts.at(-1);
        return { start, end, seconds };
      });
      return reply
        .code(made ? 200 : 202)
        .send({ speech: { credits, made, parts } });
    },
  );

  app.get(
    '/tts/speeches/:refKey',
    {
      schema: {
        summary: 'Learn how fast a speech is being made',
        params: fields({ refKey: KEY_IN_PATH }),
        querystring: fields({}, { parts: WHOLE_NUMBER }),
      },
    },
    async (request, reply) => {
      const count = Number(request.query.parts ?? 1);
      const state = await awaitParts(request, count, closeSignal(reply));
      if (!state) {
        return askAgain(reply);
      }
      const { made = state.result.partSeconds.length, pace = 0 } =
        state.progress ?? {};
      return { partsMade: made, pace };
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
      onRequest: perMinute(app, 120, 'clips'),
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
