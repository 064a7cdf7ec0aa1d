// Paths are relative to the app's Document folder, which iOS moves on update.
import { fromByteArray, toByteArray } from 'base64-js';
import { getFreeDiskStorage } from 'react-native-device-info';
import { Dirs, FileSystem, Util } from 'react-native-file-access';

/** For native libraries that take a path. */
export const nativePath = path => `${Dirs.DocumentDir}/${path}`;

export const fileExists = path => FileSystem.exists(nativePath(path));

export const fileSize = async path =>
  (await FileSystem.stat(nativePath(path))).size;

export const listFolder = async path =>
  (await fileExists(path)) ? FileSystem.ls(nativePath(path)) : [];

// On iOS, 'important' also counts the space that the system would clear for us.
export const freeBytes = () => getFreeDiskStorage('important');

export async function makeFolder(path) {
  try {
    await FileSystem.mkdir(nativePath(path));
  } catch (error) {
    // Android refuses a folder that is already there.
    if (!(await fileExists(path))) {
      throw error;
    }
  }
}

const makeParent = path => makeFolder(Util.dirname(path));

/** Removes a file, or a folder with all it holds. A missing one is fine. */
export async function removeFile(path) {
  if (await fileExists(path)) {
    await FileSystem.unlink(nativePath(path));
  }
}

export async function moveFile(from, to) {
  await makeParent(to);
  await FileSystem.mv(nativePath(from), nativePath(to));
}

export async function copyFile(from, to) {
  await makeParent(to);
  await removeFile(to);
  await FileSystem.cp(nativePath(from), nativePath(to));
}

/** `content` is a string or a Uint8Array. */
export async function writeFile(path, content) {
  await makeParent(path);
  await (typeof content === 'string'
    ? FileSystem.writeFile(nativePath(path), content)
    : FileSystem.writeFile(nativePath(path), fromByteArray(content), 'base64'));
}

/** Adds a Uint8Array to a file that exists. */
export const appendFile = (path, bytes) =>
  FileSystem.appendFile(nativePath(path), fromByteArray(bytes), 'base64');

export const readText = path => FileSystem.readFile(nativePath(path));

export async function readBytes(path, offset = 0, length = Infinity) {
  // Android pads a read that runs past the end with zeros.
  const available = Math.min(length, (await fileSize(path)) - offset);
  if (available <= 0) {
    return new Uint8Array(0);
  }
  return toByteArray(
    await FileSystem.readFileChunk(
      nativePath(path),
      offset,
      available,
      'base64',
    ),
  );
}

/** An address for a player. Call `release` when done with it. */
export const openMedia = async path => ({
  uri: `file://${nativePath(path)}`,
  release() {},
});

export async function attachFile(form, field, { path, name, type }) {
  form.append(field, { uri: `file://${nativePath(path)}`, name, type });
}

/** Saves the body of the answer, whatever its status. */
export async function fetchToFile(url, { signal, ...request }, path) {
  await makeParent(path);
  await removeFile(path);
  const { result, cancel } = FileSystem.fetchManaged(url, {
    ...request,
    path: nativePath(path),
  });
  signal.addEventListener('abort', cancel);
  try {
    const { status, getHeader } = await result;
    return { status, getHeader };
  } finally {
    signal.removeEventListener('abort', cancel);
  }
}
