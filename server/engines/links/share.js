import { parseLink } from '../../../core/links.js';
import { linkFault } from './faults.js';

const MOST_REDIRECTS = 4;
const TIMEOUT_MS = 20_000;
const FAULT_BY_STATUS = { 404: 'gone', 410: 'gone', 429: 'busy' };

/**
 * Follows an Instagram share link to the post behind it. Each redirect is parsed
 * like pasted text, so only a rebuilt share address is ever requested.
 */
export async function resolveShareLink(link, { fetchPlatform, signal }) {
  let { url } = link;
  for (let redirects = 0; redirects < MOST_REDIRECTS; redirects++) {
    const response = await fetchPlatform(url, {
      redirect: 'manual',
      // Instagram redirects plain clients, and sends browsers a page of script.
      headers: { 'user-agent': 'curl/8' },
      signal: AbortSignal.any([signal, AbortSignal.timeout(TIMEOUT_MS)]),
    }).catch(error => {
      signal.throwIfAborted();
      throw linkFault('passing', error);
    });
    await response.body?.cancel();
    const location = response.headers.get('location');
    if (!location) {
      const kind = FAULT_BY_STATUS[response.status] ?? 'passing';
      throw linkFault(kind, `The share link answered ${response.status}.`);
    }
    const target = URL.parse(location, url)?.href ?? '';
    const next = parseLink(target);
    if (next.platform === 'instagram' && next.id) {
      return next;
    }
    if (/\/(accounts\/login|challenge)\b/.test(target)) {
      throw linkFault('blocked', 'The share link led to a sign-in page.');
    }
    if (next.platform !== 'instagram') {
      throw linkFault('noVideo');
    }
    url = next.url;
  }
  throw linkFault('passing', 'The share link kept redirecting.');
}
