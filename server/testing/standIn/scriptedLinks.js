// A link source that contacts nobody. A video's id decides what happens.
import { readFile } from 'node:fs/promises';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import {
  BYTES_PER_SAMPLE,
  floatToPcm,
  SPEECH_RATE,
} from '../../../core/wav.js';
import { ApiError } from '../../plumbing/errors.js';
import { linkFault } from '../../engines/links/faults.js';
import { openMedia } from '../../engines/links/media.js';
import { readSettings } from '../../settings.js';

const INACCESSIBLE = "This video can't be accessed.";
const ORDINARY = {
  title: '煲湯入門 EP2 🍲',
  channel: '阿明廚房',
  durationSec: 720,
};
const OUTCOMES = {
  privateVid0: { error: [403, 'video_inaccessible', INACCESSIBLE] },
  removedVid0: { error: [404, 'video_inaccessible', INACCESSIBLE] },
  botCheck000: {
    error: [
      503,
      'platform_blocked',
      'The platform wants a bot check.',
      { retryAfterSec: 600 },
    ],
  },
  rateLimited: {
    error: [
      503,
      'platform_busy',
      'The platform says to try later.',
      { retryAfterSec: 3600 },
    ],
  },
  platformOff: { error: [503, 'platform_fault', 'The platform had a fault.'] },
  liveStream0: { error: [422, 'video_live', 'The video has not finished.'] },
  tooLongVid0: { error: [422, 'video_too_long', 'The video is over 3 hours.'] },
  noAudioVid0: { error: [422, 'no_audio', 'The video has no sound.'] },
  cutShort000: { durationSec: 120, cutAtSec: 61 },
};
const LENGTH_IN_ID = /^length(\d{5})$/;
const CHUNK_SEC = 5;
const BYTES_PER_SEC = SPEECH_RATE * BYTES_PER_SAMPLE;

// Five seconds of a quiet tone, so that playing a line makes a sound.
const TONE = Buffer.from(
  floatToPcm(
    Float32Array.from(
      { length: CHUNK_SEC * SPEECH_RATE },
      (_, i) => 0.1 * Math.sin((2 * Math.PI * 220 * i) / SPEECH_RATE),
    ),
  ).buffer,
);

export const videoUrl = id => `https://www.youtube.com/watch?v=${id}`;

export const videoOfLength = seconds =>
  videoUrl(`length${String(seconds).padStart(5, '0')}`);

// Answers as a platform's media server would, from a file.
async function fetchFile(file, { headers: { range } }) {
  const bytes = await readFile(file);
  const [, from = 0, to] = /(\d+)-(\d*)/.exec(range) ?? [];
  const part = bytes.subarray(from, to ? Number(to) + 1 : undefined);
  return new Response(part, {
    status: range ? 206 : 200,
    headers: {
      'content-length': part.length,
      'content-range': `bytes ${from}-${Number(from) + part.length - 1}/${bytes.length}`,
    },
  });
}

export function createScriptedLinks() {
  const overrides = new Map();

  function outcomeOf(id) {
    const length = LENGTH_IN_ID.exec(id);
    const { error, ...outcome } = {
      ...ORDINARY,
      ...(length && { durationSec: Number(length[1]) }),
      ...(overrides.get(id) ?? OUTCOMES[id]),
    };
    if (error) {
      throw new ApiError(...error);
    }
    return outcome;
  }

  async function probe({ platform, id, url }) {
    const { title, channel, terms, durationSec } = outcomeOf(id);
    return { platform, id, url, title, channel, terms, durationSec };
  }

  async function* audio({ id }, { signal }) {
    const { durationSec, cutAtSec } = outcomeOf(id);
    const total = Math.round((cutAtSec ?? durationSec) * BYTES_PER_SEC);
    for (let sent = 0; sent < total; sent += TONE.length) {
      await yieldToEventLoop(undefined, { signal });
      yield TONE.subarray(0, total - sent);
    }
    if (cutAtSec !== undefined) {
      throw new ApiError(503, 'download_cut', 'The download was cut short.');
    }
  }

  async function media(link) {
    const { file } = outcomeOf(link.id);
    if (!file) {
      throw linkFault('unplayable');
    }
    const tools = { fetchPlatform: fetchFile, ffmpeg: readSettings().ffmpeg };
    const formats = [{ url: file, protocol: 'https' }];
    return {
      probed: await probe(link),
      ...openMedia({ pictures: formats, sounds: formats }, tools),
    };
  }

  return {
    status: () => ({ ready: true, model: 'scripted', skipped: [] }),
    probe,
    audio,
    media,
    faults: { link: (id, outcome) => overrides.set(id, outcome) },
    reset: () => overrides.clear(),
  };
}
