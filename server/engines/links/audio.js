import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { MAX_AUDIO_SEC } from '../../../core/limits.js';
import { decodeMedia, lastPacketSec, PCM_BYTES_PER_SEC } from './decode.js';
import { faultFromYtDlp, linkFault } from './faults.js';

// Platforms round a video's length, and its sound may stop a moment early.
const LENGTH_TOLERANCE_SEC = 2;
const STALL_MS = 120_000;

/**
 * What yt-dlp writes. Its failure only ends `chunks`, so that all that did
 * arrive is still decoded; `fault()` then tells of it.
 */
export function watchDownload(download) {
  let fault = null;
  const cut = why => {
    fault ??= linkFault('cut', why);
    download.kill();
  };
  download.stderr.on('data', text => {
    if (text.includes('Unable to resume')) {
      cut('The media server would only send the file again from its start.');
    }
  });

  async function* read() {
    const watchForStall = () =>
      setTimeout(cut, STALL_MS, 'yt-dlp stalled.').unref();
    let stall = watchForStall();
    for await (const chunk of download.stdout) {
      clearTimeout(stall);
      // Lets the notice of a restart overtake the repeated bytes that follow it.
      // The pipes are polled between two turns, but not always before the first.
      await nextTurn();
      await nextTurn();
      if (fault) {
        return;
      }
      yield chunk;
      stall = watchForStall();
    }
    const result = await download;
    clearTimeout(stall);
    if (result.failed) {
      fault ??= result.isTerminated
        ? linkFault('cut', `yt-dlp was ended by ${result.signal}.`)
        : faultFromYtDlp(result.stderr);
    }
  }

  return { chunks: read(), fault: () => fault };
}

/** The whole sound of an extracted video as PCM. Throws if any of it is missing. */
export async function* fetchAudio({
  video,
  url,
  ytDlp,
  ffmpeg,
  scratchDir,
  signal,
}) {
  await mkdir(scratchDir, { recursive: true });
  const folder = await mkdtemp(join(scratchDir, 'fetch-'));
  const finished = new AbortController();
  const tools = {
    ffmpeg,
    folder,
    signal: AbortSignal.any([signal, finished.signal]),
  };
  // A video's sound may end well before its picture, which then shows that it is whole.
  const listPackets = video.formats.every(({ vcodec }) => vcodec !== 'none');
  const isShort = length => length < video.duration - LENGTH_TOLERANCE_SEC;
  let download;
  let source;
  let seconds = 0;
  try {
    const infoPath = join(folder, 'info.json');
    await writeFile(infoPath, JSON.stringify(video), { mode: 0o600 });
    download = ytDlp.download({ infoPath, url, ...tools });
    source = watchDownload(download);
    for await (const pcm of decodeMedia(source.chunks, {
      ...tools,
      listPackets,
    })) {
      seconds += pcm.length / PCM_BYTES_PER_SEC;
      if (seconds > MAX_AUDIO_SEC + LENGTH_TOLERANCE_SEC) {
        throw linkFault('tooLong');
      }
      yield pcm;
    }
    if (
      isShort(seconds) &&
      (!listPackets || isShort(await lastPacketSec(folder)))
    ) {
      throw linkFault(
        'cut',
        `${seconds.toFixed(1)} s of ${video.duration} were decoded.`,
      );
    }
  } catch (error) {
    signal.throwIfAborted();
    throw source?.fault() ?? error;
  } finally {
    finished.abort();
    await download;
    await rm(folder, { recursive: true, force: true });
  }
  if (source.fault()) {
    throw source.fault();
  }
  if (seconds === 0) {
    throw linkFault('silent');
  }
}
