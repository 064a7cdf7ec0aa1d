/**
 * Finds the video in whatever a person pasted. The address that leaves here is
 * rebuilt from the id, so nothing else in the text reaches the extractor.
 */

import { normalised } from './normalised.js';

export const LINK_PROBLEMS = {
  empty: 'Paste a YouTube or Instagram link.',
  not_a_link: 'That is not a link. Copy it with the Share button of the video.',
  unsupported_site: 'Only YouTube and Instagram links work.',
  short_link:
    'That is a shortened link. Open it, then copy the link of the video.',
  playlist: 'That is a playlist. Copy the link of one video in it.',
  channel: 'That is a channel or profile. Copy the link of one of its videos.',
  clip: 'That is a clip. Copy the link of the full video.',
  story: 'Stories need an Instagram sign-in. Use a reel or a post.',
  incomplete: 'Part of the link is missing or mistyped. Copy it again.',
  not_a_video: 'That page is not a video. Open the video and copy its link.',
};

const LONGEST_TEXT = 20_000;
const DEEPEST_WRAPPING = 3;

const INVISIBLE =
  /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const CJK = '\\u2e80-\\u9fff';
// Look-alike letters and `user@` belong to the host, so that a real name inside
// a false one is never matched on its own.
const HOST = '[\\w.@%\\u00c0-\\u052f-]+';
const ADDRESS = new RegExp(
  `(https?:/{1,2})?(${HOST}(?::[\\w.%-]*@${HOST})?)(?::\\d+)?([/?][^\\s<>"\`]*)?`,
  'gi',
);
// Where a second link follows without a gap. After `=` or `/` it is part of the first.
const NEXT_LINK = new RegExp(
  `([^=/\\s])(?=https?://)|([${CJK},;(])(?=[a-z][a-z.-]{3,30}/)`,
  'gi',
);

const YOUTUBE =
  /^((www|m|music|studio)\.)?youtube(-nocookie|kids)?\.com(\.hk)?$/;
const INSTAGRAM = /^((www|m)\.)?(instagram\.com|instagr\.am)$/;
const SHORTENERS =
  /^(bit\.ly|t\.co|tinyurl\.com|(share|search)\.(google|app)|goo\.gl|ow\.ly|is\.gd|reurl\.cc|lnkd\.in|ig\.me)$/;
const WRAPPERS = [
  [/^(www\.)?google(\.com?)?(\.[a-z]{2})?\/url$/, ['url', 'q']],
  [/^lm?\.(facebook|messenger|instagram|threads)\.(com|net)\//, ['u']],
  [/\.safelinks\.protection\.outlook\.com\/$/, ['url']],
  [/^consent\.youtube\.com\//, ['continue']],
  [/^((www|m)\.)?youtube\.com\/attribution_link$/, ['u']],
  [/^((www|m)\.)?youtube\.com\/redirect$/, ['q']],
  [/^(www\.)?instagram\.com\/accounts\/login\/?$/, ['next']],
];

const refuse = problem => ({ problem });
const leadingId = (text = '') => /^[\w-]*/.exec(text)[0];
// A dash or chat-app italics may follow an id, which has 11 characters.
const withoutMarks = id => id.replace(/^(.{11})[_-]+$/, '$1');

// Ids are ASCII, so other escapes can stay, and a truncated one cannot throw.
const unescapeAscii = text =>
  text.replace(/%([2-7][0-9a-f])/gi, (_, hex) =>
    String.fromCharCode(parseInt(hex, 16)),
  );

function parameter({ query }, name) {
  return new RegExp(`[?&](?:amp;)?${name}=([^&?#]*)`, 'i').exec(query)?.[1];
}

function youtubeVideo(text) {
  const id = withoutMarks(leadingId(text));
  return id.length === 11
    ? { platform: 'youtube', id, url: `https://www.youtube.com/watch?v=${id}` }
    : refuse('incomplete');
}

function readYoutube(address) {
  const [first, second] = address.parts;
  const page = leadingId(first).toLowerCase();
  if (page === 'playlist' || second === 'videoseries') {
    return refuse('playlist');
  }
  if (second === 'live_stream' || /^(@|(channel|c|user)$)/i.test(first)) {
    return refuse('channel');
  }
  if (['shorts', 'embed', 'live', 'v', 'e', 'video'].includes(page)) {
    return youtubeVideo(second);
  }
  const id = parameter(address, 'v');
  if (['watch', 'watch_popup'].includes(page) || (!first && id)) {
    return !id && parameter(address, 'list')
      ? refuse('playlist')
      : youtubeVideo(id ?? second);
  }
  return refuse(page === 'clip' ? 'clip' : 'not_a_video');
}

function readInstagram(address) {
  const { parts } = address;
  const page = leadingId(parts[0]).toLowerCase();
  if (page === 'stories' || page === 's') {
    return refuse('story');
  }
  const kindAt = parts
    .slice(0, 2)
    .findIndex(part => /^(reels?|p|tv)$/i.test(part));
  const kind = parts[kindAt]?.toLowerCase();
  const rest = parts.slice(kindAt < 0 ? 1 : kindAt + 1);
  const code = withoutMarks(leadingId(rest[rest[0] === 'videos' ? 1 : 0]));
  if (page === 'explore' || page === 'accounts' || code === 'audio' || !page) {
    return refuse('not_a_video');
  }
  if (page !== 'share' && (!kind || (kindAt === 1 && !code))) {
    return refuse('channel');
  }
  if (code.length < 5 || code.length > 64) {
    return refuse('incomplete');
  }
  if (page === 'share') {
    const url = `https://www.instagram.com/share/${kind ? `${kind}/` : ''}${code}/`;
    return { platform: 'instagram', id: null, url };
  }
  const item = parseInt(parameter(address, 'img_index'), 10);
  const url = `https://www.instagram.com/${kind.startsWith('reel') ? 'reel' : 'p'}/${code}/`;
  return item >= 1 && item < 100
    ? { platform: 'instagram', id: code, url: `${url}?img_index=${item}`, item }
    : { platform: 'instagram', id: code, url };
}

function wrappedText(address) {
  const [, names = []] =
    WRAPPERS.find(([page]) => page.test(address.host + address.path)) ?? [];
  const inner = unescapeAscii(
    names.map(name => parameter(address, name)).find(Boolean) ?? '',
  );
  return inner.startsWith('/') ? address.host + inner : inner;
}

function readAddress(address, depth) {
  const { host } = address;
  const inner = depth < DEEPEST_WRAPPING && wrappedText(address);
  if (inner) {
    return findLink(inner, depth + 1);
  }
  if (/^(www\.)?youtu\.be$/.test(host)) {
    return youtubeVideo(parameter(address, 'v') ?? address.parts[0]);
  }
  if (YOUTUBE.test(host)) {
    return readYoutube(address);
  }
  if (INSTAGRAM.test(host)) {
    return readInstagram(address);
  }
  return refuse(SHORTENERS.test(host) ? 'short_link' : 'unsupported_site');
}

function addressesIn(text) {
  return [...text.replace(NEXT_LINK, '$1$2 ').matchAll(ADDRESS)]
    .filter(([, scheme, host]) => scheme || /\.[a-z]{2,}\.?$/i.test(host))
    .map(([, , host, rest = '']) => {
      const [, path, query] = /^([^?#&]*)(.*)$/.exec(rest);
      return {
        // Dots and underscores before a name are an ellipsis or chat-app italics.
        host: host.toLowerCase().replace(/^.*\.\.|^[._-]+|\.$/g, ''),
        path: path || '/',
        parts: unescapeAscii(path).split('/').filter(Boolean),
        query,
      };
    });
}

function findLink(text, depth) {
  const results = addressesIn(text).map(address => readAddress(address, depth));
  return (
    results.find(result => !result.problem) ??
    results.find(result => result.problem !== 'unsupported_site') ??
    results[0] ??
    refuse('not_a_link')
  );
}

/**
 * The first supported video in `text` as `{platform, id, url}`, or `{problem}`,
 * a key of LINK_PROBLEMS. `id` is null for an Instagram share link, which only
 * the server can resolve. `item` counts from 1 within an Instagram carousel.
 */
export function parseLink(text) {
  const plain = normalised(text.slice(0, LONGEST_TEXT), 'NFKC')
    .replace(INVISIBLE, '')
    // Markdown and JSON escapes.
    .replace(/\\([_/&=?.-])/g, '$1')
    .trim();
  return plain ? findLink(plain, 0) : refuse('empty');
}

/**
 * The same for every link to one video, and null while that is unknown. Takes
 * anything with a `url`, such as a job or a result of parseLink.
 */
export function videoKey({ url }) {
  const { platform, id, item } = parseLink(url ?? '');
  if (!id) {
    return null;
  }
  // A link that is shared from a private post has 28 more characters.
  const code = id.length > 28 ? id.slice(0, -28) : id;
  return [platform, code, ...(item > 1 ? [item] : [])].join(':');
}
