// A video to watch is `{key, title, durationSec, uri, translate(window, request, signal), close()}`.
// `key` is the same whenever that video is opened, which makes a rewatch free.
import { v5 as nameToId } from 'uuid';
import { Failure } from '../../../core/failures';
import { parseLink } from '../../../core/links';
import { TRANSLATION_WINDOW_SEC } from '../../../core/prices';
import { WINDOW_TAIL_SEC } from '../../../core/watch';
import {
  mediaAddress,
  postAudioWindow,
  postLinkWindow,
  postWatch,
} from '../../api/watch';
import { readAudioRange, splitFileName } from '../capture/media';
import { assertRoomFor } from '../capture/room';
import { probeAudio } from '../device/audioExtraction';
import { attachFile, openMedia, removeFile, writeFile } from '../device/files';
import { newId } from '../device/ids';
import { discardMedia, keepMedia, pickMedia } from '../device/mediaPicker';

export { fetchLanguages } from '../../api/watch';

export const SILENCE = { sentences: [] };

// A picked video's copy lasts only while it is open.
const COPIES = 'watching';
let leftoversRemoved = null;
export const removeLeftovers = () => (leftoversRemoved ??= removeFile(COPIES));

export const idFromName = name => nameToId(name, nameToId.URL);

export async function openLink(text) {
  const link = parseLink(text);
  if (link.problem) {
    throw new Failure('unsupported_link', undefined, { details: link });
  }
  const { url, title, durationSec, ticket, mediaPath } = await postWatch(
    link.url,
  );
  return {
    key: url,
    title,
    durationSec,
    link: url,
    uri: mediaAddress(mediaPath),
    translate: (_, request, signal) =>
      postLinkWindow({ ...request, ticket }, signal).catch(error => {
        if (error.code === 'bad_audio') {
          return SILENCE;
        }
        throw error;
      }),
    close() {},
  };
}

function readWindow(path, window, signal) {
  const fromSec = window * TRANSLATION_WINDOW_SEC;
  return readAudioRange(path, {
    fromSec,
    toSec: fromSec + TRANSLATION_WINDOW_SEC + WINDOW_TAIL_SEC,
    signal,
  });
}

/** Only the window's sound leaves the device. */
async function translateLocally({ folder, path }, window, request, signal) {
  const wav = await readWindow(path, window, signal);
  if (!wav) {
    return SILENCE;
  }
  const audio = {
    path: `${folder}/${newId()}.wav`,
    name: 'window.wav',
    type: 'audio/wav',
  };
  try {
    await writeFile(audio.path, wav);
    const form = new FormData();
    Object.entries(request).forEach(([name, value]) =>
      form.append(name, String(value)),
    );
    await attachFile(form, 'audio', audio);
    return await postAudioWindow(form, signal);
  } finally {
    await removeFile(audio.path);
  }
}

export const pickVideo = from => pickMedia({ from, kind: 'video' });

export async function openPicked(picked) {
  const { title, extension } = splitFileName(picked.name);
  const folder = `${COPIES}/${newId()}`;
  const path = `${folder}/video.${extension}`;
  try {
    await removeLeftovers();
    await assertRoomFor(picked.bytes);
    await keepMedia(picked, path);
    const { durationSec } = await probeAudio(path);
    // A gallery names a video anew at each pick, so it is known by its content.
    const opening = idFromName((await readWindow(path, 0)) ?? '');
    const { uri, release } = await openMedia(path);
    return {
      key: `${opening} ${picked.bytes} ${durationSec}`,
      title,
      durationSec,
      uri,
      translate: (...asked) => translateLocally({ folder, path }, ...asked),
      close() {
        release();
        return removeFile(folder);
      },
    };
  } catch (error) {
    await removeFile(folder);
    throw error;
  } finally {
    await discardMedia(picked);
  }
}
