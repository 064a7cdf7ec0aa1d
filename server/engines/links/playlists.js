// HLS playlists (RFC 8216) over a platform's separate files of picture and sound. Each is a
// fragmented MP4 with an index of its fragments, so a playlist only has to name byte ranges.
import { linkFault } from './faults.js';

// Holds the index of three hours many times over.
const HEAD_BYTES = 128 * 1024;
const USUAL_KBITS = 1500;

/** Where the `sidx` box of ISO/IEC 14496-12 lies in `head`. */
function findIndex(head) {
  for (let start = 0; start + 8 <= head.length;) {
    const end = start + head.readUInt32BE(start);
    if (end < start + 8 || end > head.length) {
      break;
    }
    if (head.toString('latin1', start + 4, start + 8) === 'sidx') {
      return { start, end };
    }
    start = end;
  }
  throw linkFault('unplayable');
}

function fragmentsOf(head, { start, end }) {
  const isWide = head[start + 8] === 1;
  const perSecond = head.readUInt32BE(start + 16);
  const table = start + (isWide ? 40 : 32);
  let offset = end + head.readUInt32BE(table - 8);
  return Array.from({ length: head.readUInt16BE(table - 2) }, (_, at) => {
    const bytes = head.readUInt32BE(table + 12 * at);
    const seconds = head.readUInt32BE(table + 12 * at + 4) / perSecond;
    offset += bytes;
    return { range: `${bytes}@${offset - bytes}`, seconds };
  });
}

/** The playlist of the file at `address`, whose bytes `readBytes(from, to)` gives. */
export async function trackPlaylist(readBytes, address) {
  const head = await readBytes(0, HEAD_BYTES);
  const index = findIndex(head);
  const fragments = fragmentsOf(head, index);
  return [
    '#EXTM3U',
    '#EXT-X-VERSION:7',
    '#EXT-X-PLAYLIST-TYPE:VOD',
    `#EXT-X-TARGETDURATION:${Math.ceil(Math.max(...fragments.map(({ seconds }) => seconds)))}`,
    `#EXT-X-MAP:URI="${address}",BYTERANGE="${index.start}@0"`,
    ...fragments.flatMap(({ range, seconds }) => [
      `#EXTINF:${seconds.toFixed(3)},`,
      `#EXT-X-BYTERANGE:${range}`,
      address,
    ]),
    '#EXT-X-ENDLIST\n',
  ].join('\n');
}

export function mainPlaylist({ picture, sound }, partAddress) {
  const bits = Math.round(
    1000 * ((picture.tbr ?? USUAL_KBITS) + (sound.tbr ?? 0)),
  );
  const codecs = `${picture.vcodec},${sound.acodec}`;
  const named = /^avc1\.\w+,mp4a\.[\w.]+$/.test(codecs)
    ? `,CODECS="${codecs}"`
    : '';
  return [
    '#EXTM3U',
    '#EXT-X-VERSION:7',
    `#EXT-X-MEDIA:TYPE=AUDIO,GROUP-ID="sound",NAME="Original",DEFAULT=YES,AUTOSELECT=YES,URI="${partAddress('sound.m3u8')}"`,
    `#EXT-X-STREAM-INF:BANDWIDTH=${bits}${named},AUDIO="sound"`,
    `${partAddress('picture.m3u8')}\n`,
  ].join('\n');
}
