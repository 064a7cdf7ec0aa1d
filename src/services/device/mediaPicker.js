import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { Dirs, FileSystem, Util } from 'react-native-file-access';
import { launchImageLibrary } from 'react-native-image-picker';
import { makeFolder, nativePath } from './files';

// Voice messages in Ogg or Opus are often not known to the system as audio.
const anyMediaTypes = () =>
  Platform.OS === 'ios'
    ? [types.allFiles]
    : [types.video, types.audio, 'application/ogg', 'application/octet-stream'];

async function pickFromGallery() {
  const { didCancel, errorCode, errorMessage, assets } =
    await launchImageLibrary({
      mediaType: 'video',
      // Otherwise iOS converts the whole video first.
      assetRepresentationMode: 'current',
    });
  if (errorCode) {
    throw new Error(errorMessage ?? errorCode);
  }
  if (didCancel) {
    return null;
  }
  const [{ uri, fileName, fileSize }] = assets;
  return { uri, name: fileName, bytes: fileSize };
}

async function pickFromFiles(kind) {
  try {
    const [{ uri, name, size }] = await pick({
      type: kind === 'video' ? [types.video] : anyMediaTypes(),
    });
    return { uri, name: name ?? '', bytes: size ?? 0 };
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

/**
 * `from` is gallery (videos only) or files; `kind` is video or any. Resolves to
 * `{name, bytes, …}`, which must then be kept or discarded, or to null.
 */
export const pickMedia = ({ from, kind }) =>
  from === 'gallery' ? pickFromGallery() : pickFromFiles(kind);

// iOS always hands over a copy. Android does so only in the app's cache;
// anything else is the person's own file, which is only ever read.
function temporaryCopyOf({ uri }) {
  const isCopy =
    Platform.OS === 'ios' || uri.startsWith(`file://${Dirs.CacheDir}/`);
  return isCopy ? decodeURIComponent(uri.slice('file://'.length)) : null;
}

export async function keepMedia(picked, path) {
  await makeFolder(Util.dirname(path));
  const copy = temporaryCopyOf(picked);
  await (copy
    ? FileSystem.mv(copy, nativePath(path))
    : FileSystem.cp(picked.uri, nativePath(path)));
}

export async function discardMedia(picked) {
  const copy = temporaryCopyOf(picked);
  if (copy && (await FileSystem.exists(copy))) {
    await FileSystem.unlink(copy);
  }
}
