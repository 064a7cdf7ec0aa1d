// Reads yt-dlp's info object: which video is meant, and which of its formats.
import { MAX_AUDIO_SEC } from '../../../core/limits.js';
import { linkFault } from './faults.js';
import { videoTerms } from './terms.js';

const UNFINISHED = ['is_live', 'is_upcoming', 'post_live'];
const LONGEST_TITLE = 100;

// Without a list of formats, the video is its own single format.
const formatsOf = video => video.formats ?? (video.url ? [video] : []);

const isDub = format =>
  /dubbed/i.test(format.format_note) || /acont(=|%3D)dubbed/i.test(format.url);

// yt-dlp gives YouTube's original track 10, the default one 5 and others -1.
const originality = format =>
  /\boriginal\b/i.test(format.format_note)
    ? 10
    : (format.language_preference ?? -1);

function chooseVideo(info, item) {
  const entries = info.entries ?? [info];
  const isVideo = entry => entry && formatsOf(entry).length > 0;
  const video = [entries[item - 1], ...entries].find(isVideo);
  if (!video) {
    throw linkFault('noVideo');
  }
  return { video, isFirst: video === entries.find(isVideo) };
}

function originalFormats(video) {
  const audible = formatsOf(video).filter(format => format.acodec !== 'none');
  if (audible.length === 0) {
    throw linkFault('silent');
  }
  const undubbed = audible.filter(format => !isDub(format));
  if (undubbed.length === 0) {
    throw linkFault('passing', 'Only dubbed audio was offered.');
  }
  const best = Math.max(...undubbed.map(originality));
  return undubbed.filter(format => originality(format) === best);
}

// PostgreSQL cannot read JSON that holds a null or half a character.
function firstLine(text) {
  const [line] = text.toWellFormed().replaceAll('\0', '').split('\n');
  return [...line.trim()].slice(0, LONGEST_TITLE).join('');
}

function titleOf(video, link) {
  // Instagram has no titles, and yt-dlp makes one from the author's name.
  const caption =
    /^(Video|Post) by /.test(video.title) && video.description?.trim();
  return firstLine(caption || video.title || link.id);
}

/**
 * The video that `link` means, with only the formats that carry its original
 * sound, as `{video, title, channel, terms, durationSec}`. Throws why it cannot
 * be transcribed.
 */
export function describeVideo(info, link) {
  if (info.is_live || UNFINISHED.includes(info.live_status)) {
    throw linkFault('live');
  }
  const { video, isFirst } = chooseVideo(info, link.item);
  if (video.duration > MAX_AUDIO_SEC) {
    throw linkFault('tooLong');
  }
  // With `webpage_url` left in, yt-dlp would answer a failure by
  // starting again on the same output. The rest is large and of no use here.
  const { id, title, duration, extractor, extractor_key, http_headers } = video;
  const formats = originalFormats(video);
  const channel = video.channel ?? video.uploader ?? info.channel ?? null;
  return {
    // A post's first video has one address, whichever item the link named.
    ...(link.item &&
      isFirst && { url: link.url.split('?')[0], item: undefined }),
    video: {
      id,
      title,
      duration,
      extractor,
      extractor_key,
      http_headers,
      formats,
    },
    pictures: formatsOf(video).filter(
      format => format.vcodec !== 'none' && !isDub(format),
    ),
    title: titleOf(video, link),
    channel: channel && firstLine(channel),
    terms: videoTerms({ ...info, ...video, channel }),
    durationSec: duration || null,
  };
}
