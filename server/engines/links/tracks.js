import { execa } from 'execa';
import { planSound } from '../../../core/sound.js';

// No playlist format, which could make FFmpeg open other files or addresses.
export const SAFE_FORMATS = [
  '-format_whitelist',
  'mov,matroska,mpegts,ogg,mp3,aac,flac,wav,amr',
];
export const LOCAL_ONLY = ['-protocol_whitelist', 'file,pipe'];

export const FIRST_TRACK = { tracks: [{ index: 'a:0' }], mayStartLate: true };

const AUDIO_STREAM =
  /^ {2}Stream #0:(\d+)(?:\[\w+\])?(?:\((\w+)\))?: Audio: (?!none)(\w+)(.*)$/gm;

// The FFMPEG setting names one program, so its own listing stands in for FFprobe's.
const streamsIn = listing =>
  [...listing.matchAll(AUDIO_STREAM)].map(
    ([, index, language, codec, rest]) => ({
      index,
      codec_type: 'audio',
      codec_name: codec,
      channels: /Hz, (mono|1 channels)/.test(rest) ? 1 : undefined,
      tags: { language },
      disposition: {
        default: rest.includes('(default)'),
        comment: rest.includes('(comment)'),
        visual_impaired: rest.includes('(visual impaired)'),
      },
    }),
  );

// With no track listed, the decoder fails on the first and says why.
function planFrom({ stderr: listing }) {
  const [, name] = /^Input #0, (\S+), from/m.exec(listing) ?? [];
  const plan = planSound({
    format: { format_name: name },
    streams: streamsIn(listing),
  });
  return plan.tracks.length > 0 ? plan : FIRST_TRACK;
}

const startListing = (ffmpeg, input, options) =>
  execa(ffmpeg, ['-hide_banner', ...SAFE_FORMATS, ...LOCAL_ONLY, '-i', input], {
    reject: false,
    killSignal: 'SIGKILL',
    ...options,
  });

export async function planOfFile(file, { ffmpeg, signal }) {
  const options = { stdin: 'ignore', cancelSignal: signal };
  return planFrom(await startListing(ffmpeg, file, options));
}

/** Reads only as many of `chunks` as show the streams. `media` gives them all again. */
export async function planOfChunks(chunks, { ffmpeg, signal }) {
  const listing = startListing(ffmpeg, 'pipe:0', { cancelSignal: signal });
  const listed = listing.then(() => null);
  const head = [];
  let next = chunks.next();
  for (let step; (step = await Promise.race([listed, next]));) {
    if (step.done) {
      listing.stdin.end();
      break;
    }
    head.push(step.value);
    await new Promise(resolve => listing.stdin.write(step.value, resolve));
    next = chunks.next();
  }
  async function* media() {
    yield* head;
    const { done, value } = await next;
    if (!done) {
      yield value;
      yield* chunks;
    }
  }
  return { plan: planFrom(await listing), media: media() };
}
