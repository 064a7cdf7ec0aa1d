// How any file's sound becomes speech samples: the same FFmpeg filter for links,
// phones and browsers.
import { flags } from './ffmpeg.js';
import { BYTES_PER_SAMPLE, SPEECH_RATE } from './wav.js';

// These cannot start late. They can change format midway, which restarts the
// filter, and a restarted filter would pad from the beginning again.
const BARE_STREAM = /^(mp3|aac|e?ac3|ogg)$/;
// Dither and codecs leave this much in a track that holds nothing.
const SILENT_LEVEL = 2;

const languageOf = ({ tags }) => tags?.language ?? 'und';

/**
 * The audio streams to hear, from FFprobe's list. The default one is joined by
 * those like it, such as a second microphone, but not by dubs or commentaries.
 */
function chooseTracks(streams) {
  const tracks = streams.filter(
    ({ codec_type: type, codec_name: codec }) => type === 'audio' && codec,
  );
  const main = tracks.find(track => track.disposition?.default) ?? tracks[0];
  return tracks.filter(
    track =>
      track === main ||
      (track.codec_name === main.codec_name &&
        languageOf(track) === languageOf(main) &&
        !track.disposition?.comment &&
        !track.disposition?.visual_impaired),
  );
}

/** What to hear of a file, from FFprobe's answer. With no `tracks`, it has no audio. */
export const planSound = ({ format, streams }) => ({
  tracks: chooseTracks(streams),
  mayStartLate: !BARE_STREAM.test(format.format_name),
});

// A plain sum cancels channels of opposite polarity. With one side turned by a
// quarter of a cycle, they add up as strongly as matching ones do.
const toMono = id =>
  `aformat=channel_layouts=stereo,channelsplit[left${id}][right${id}];` +
  `[left${id}]aphaseshift=shift=0,pan=mono|c0=c0[near${id}];` +
  `[right${id}]aphaseshift=shift=0.5,pan=mono|c0=c0[far${id}];` +
  `[near${id}][far${id}]amix`;

/**
 * FFmpeg's output options that give a plan's sound as mono 16 kHz samples, less the
 * first `skipSec`. A track's `index` is any stream specifier.
 */
export function speechOutput({ tracks, mayStartLate }, skipSec = 0) {
  // Silence fills a late start or a hole, so that times match the picture's.
  const keepTime = `aresample=${SPEECH_RATE}:async=1${mayStartLate ? ':first_pts=0' : ''}`;
  const chains = tracks.map(({ index, channels }, id) => {
    const mono = channels === 1 ? '' : `,${toMono(id)}`;
    return `[0:${index}]${keepTime}${mono}[track${id}];`;
  });
  const inputs = tracks.map((_, id) => `[track${id}]`).join('');
  const mix = tracks.length > 1 ? `amix=inputs=${tracks.length},` : '';
  const skip = `atrim=start_sample=${Math.round(skipSec * SPEECH_RATE)},asetpts=N/SR/TB`;
  return [
    ...['-filter_complex', `${chains.join('')}${inputs}${mix}${skip}[speech]`],
    ...flags(`-map [speech] -ac 1 -ar ${SPEECH_RATE} -f s16le`),
  ];
}

/** Whether 16-bit samples, as bytes, hold anything but silence. */
export function hasSound(pcm) {
  const view = new DataView(pcm.buffer, pcm.byteOffset, pcm.byteLength);
  for (let at = 0; at + 1 < pcm.byteLength; at += BYTES_PER_SAMPLE) {
    if (Math.abs(view.getInt16(at, true)) > SILENT_LEVEL) {
      return true;
    }
  }
  return false;
}
