/**
 * Everything that touches YouTube or Instagram. `createLinkSource(settings, log)`:
 *
 *   start()  installs yt-dlp if need be and checks the tools; it never rejects.
 *   stop()   ends every running fetch.
 *   status() → {ready, model: 'yt-dlp VERSION', skipped, problem?}
 *   probe(link, {signal, unpaid}) → {platform, id, url, item?, title, channel, terms,
 *     durationSec}, for a result of parseLink. `durationSec` is null when the
 *     platform gives none. `unpaid` look-ups have a line of their own.
 *   audio(probed, {signal}) → an async iterable of Buffers: mono 16 kHz s16le
 *     from the start. It downloads only as fast as it is read, and throws after
 *     the last Buffer if the sound is not whole.
 *   media(link, {signal, unpaid}) → {probed, isPlaylist, read, samples}, for playing a link:
 *     read({part?, range, partAddress, signal}) → {status, headers, body}
 *     samples({startSec, durationSec, signal}) → PCM as above
 *
 * Failures are ApiErrors, listed in faults.js.
 */
import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import PQueue from 'p-queue';
import { EnvHttpProxyAgent, fetch } from 'undici';
import { statOrNull } from '../models/disk.js';
import { fetchAudio } from './audio.js';
import { describeVideo } from './describe.js';
import { setupFault } from './faults.js';
import { createHealth } from './health.js';
import { openMedia } from './media.js';
import { resolveShareLink } from './share.js';
import { createYtDlp } from './ytDlp.js';

// Each is a Python process of about 100 MB.
const EXTRACTIONS_AT_ONCE = 4;
const UNPAID_EXTRACTIONS_AT_ONCE = 2;
const EXTRACTION_KEPT_MS = 5 * 60_000;
const SCRATCH_KEPT_MS = 24 * 60 * 60_000;

// Media addresses work only from the address that extracted them, so the same
// proxy carries both.
function fetchThrough(typed) {
  // yt-dlp also takes a bare host, and socks5h, which is how undici's socks5 works.
  const proxy = typed
    ?.replace(/^socks5h:/, 'socks5:')
    .replace(/^(?!\w+:\/\/)/, 'http://');
  if (proxy && !/^(https?|socks5):/.test(proxy)) {
    throw new Error('YT_DLP_PROXY must be an http, https or socks5 address.');
  }
  const dispatcher = new EnvHttpProxyAgent({
    httpProxy: proxy,
    httpsProxy: proxy,
  });
  return (url, options) => fetch(url, { ...options, dispatcher });
}

/** Removes what a killed server left behind. */
async function sweep(scratchDir) {
  const names = (await statOrNull(scratchDir)) ? await readdir(scratchDir) : [];
  for (const path of names.map(name => join(scratchDir, name))) {
    if (Date.now() - (await statOrNull(path))?.mtimeMs > SCRATCH_KEPT_MS) {
      await rm(path, { recursive: true, force: true });
    }
  }
}

export function createLinkSource(
  settings,
  log,
  { fetchPlatform = fetchThrough(settings.ytDlpProxy) } = {},
) {
  const { ffmpeg } = settings;
  const scratchDir = join(settings.dataDir, 'link-scratch');
  const stopping = new AbortController();
  const ytDlp = createYtDlp(settings);
  const health = createHealth({
    settings,
    log,
    ytDlp,
    signal: stopping.signal,
  });
  const extractions = new PQueue({ concurrency: EXTRACTIONS_AT_ONCE });
  const unpaidExtractions = new PQueue({
    concurrency: UNPAID_EXTRACTIONS_AT_ONCE,
  });
  const justProbed = new Map();

  const untilStopped = signal =>
    AbortSignal.any([stopping.signal, signal].filter(Boolean));

  function logged(error) {
    if (error.status === 503) {
      log.warn(
        { code: error.code, cause: String(error.cause ?? error.message) },
        'A link failed',
      );
    }
    throw error;
  }

  async function extract(pasted, signal, unpaid) {
    const problem = await health.problemFor(pasted.platform);
    if (problem) {
      throw setupFault(problem);
    }
    const link = pasted.id
      ? pasted
      : await resolveShareLink(pasted, { fetchPlatform, signal });
    const line = unpaid ? unpaidExtractions : extractions;
    const info = await line.add(() => ytDlp.extract(link, signal), {
      signal,
    });
    health.sawVersion(info._version?.version);
    const { video, pictures, ...facts } = describeVideo(info, link);
    return { video, pictures, probed: { ...link, ...facts } };
  }

  async function probe(link, { signal, unpaid } = {}) {
    const { video, probed } = await extract(
      link,
      untilStopped(signal),
      unpaid,
    ).catch(logged);
    justProbed.set(probed.url, video);
    setTimeout(() => justProbed.delete(probed.url), EXTRACTION_KEPT_MS).unref();
    return probed;
  }

  async function* audio(probed, options = {}) {
    const signal = untilStopped(options.signal);
    const { url } = probed;
    // Used once, so that a retry always gets fresh addresses.
    const kept = justProbed.get(url);
    justProbed.delete(url);
    try {
      const video = kept ?? (await extract(probed, signal)).video;
      yield* fetchAudio({ video, url, ytDlp, ffmpeg, scratchDir, signal });
    } catch (error) {
      logged(error);
    }
  }

  async function media(link, { signal, unpaid } = {}) {
    const { video, pictures, probed } = await extract(
      link,
      untilStopped(signal),
      unpaid,
    ).catch(logged);
    return {
      probed,
      ...openMedia(
        { pictures, sounds: video.formats },
        { fetchPlatform, ffmpeg },
      ),
    };
  }

  async function start() {
    await health.check();
    await sweep(scratchDir).catch(error =>
      log.warn(error, 'Old link downloads were not removed'),
    );
  }

  return {
    start,
    stop: () => stopping.abort(),
    status: health.status,
    probe,
    audio,
    media,
  };
}
