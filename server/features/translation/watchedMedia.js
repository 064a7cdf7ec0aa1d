import { parseLink } from '../../../core/links.js';

const KEPT_MS = 60 * 60_000;
const YOUNGEST_STALE_MS = 30_000;

/** Where the platform keeps each video that is being watched, asked for once. */
export function createWatchedMedia(links) {
  const known = new Map();

  function remember(url, opening) {
    const entry = { opening, since: Date.now() };
    const forget = () => known.get(url) === entry && known.delete(url);
    known.set(url, entry);
    opening.catch(forget);
    setTimeout(forget, KEPT_MS).unref();
    return entry;
  }

  const reopen = url => remember(url, links.media(parseLink(url)));

  /** Asks the platform afresh. */
  async function open(link, options) {
    const media = await links.media(link, options);
    remember(media.probed.url, Promise.resolve(media));
    return media;
  }

  /** Runs `read(media)`, and once more if the platform's address has gone stale. */
  async function use(url, read) {
    const entry = known.get(url) ?? reopen(url);
    try {
      return await read(await entry.opening);
    } catch (error) {
      if (
        error.code !== 'platform_fault' ||
        Date.now() - entry.since < YOUNGEST_STALE_MS
      ) {
        throw error;
      }
      return read(await reopen(url).opening);
    }
  }

  return { open, use };
}
