// The same files, in the browser's origin-private file system.
async function folderAt(names, create = false) {
  let folder = await navigator.storage.getDirectory();
  for (const name of names) {
    folder = await folder.getDirectoryHandle(name, { create });
  }
  return folder;
}

async function locate(path, create = false) {
  const names = path.split('/');
  const name = names.pop();
  return { folder: await folderAt(names, create), name };
}

const whenMissing = fallback => error => {
  if (error.name === 'NotFoundError') {
    return fallback;
  }
  throw error;
};

/** For other browser twins. */
async function fileHandle(path, create = false) {
  const { folder, name } = await locate(path, create);
  return folder.getFileHandle(name, { create });
}

/** For other browser twins: a `File` that is read on demand. */
export const openFile = async path => (await fileHandle(path)).getFile();

export const fileExists = path =>
  fileHandle(path).then(
    () => true,
    error => error.name === 'TypeMismatchError' || whenMissing(false)(error),
  );

export const fileSize = async path => (await openFile(path)).size;

export const listFolder = path =>
  folderAt(path.split('/')).then(
    folder => Array.fromAsync(folder.keys()),
    whenMissing([]),
  );

export async function freeBytes() {
  const { quota, usage } = await navigator.storage.estimate();
  return quota - usage;
}

export async function makeFolder(path) {
  await folderAt(path.split('/'), true);
}

export const removeFile = path =>
  locate(path)
    .then(({ folder, name }) => folder.removeEntry(name, { recursive: true }))
    .catch(whenMissing());

export async function moveFile(from, to) {
  const { folder, name } = await locate(to, true);
  await (await fileHandle(from)).move(folder, name);
}

export const copyFile = async (from, to) => writeFile(to, await openFile(from));

export async function writeFile(path, content) {
  const stream = await (await fileHandle(path, true)).createWritable();
  await stream.write(content);
  await stream.close();
}

export async function appendFile(path, data) {
  const handle = await fileHandle(path);
  const position = (await handle.getFile()).size;
  const stream = await handle.createWritable({ keepExistingData: true });
  await stream.write({ type: 'write', position, data });
  await stream.close();
}

export const readText = async path => (await openFile(path)).text();

export async function readBytes(path, offset = 0, length = Infinity) {
  const file = await openFile(path);
  const part = file.slice(offset, Math.min(file.size, offset + length));
  return new Uint8Array(await part.arrayBuffer());
}

export async function openMedia(path) {
  const uri = URL.createObjectURL(await openFile(path));
  return { uri, release: () => URL.revokeObjectURL(uri) };
}

export async function attachFile(form, field, { path, name, type }) {
  const file = await openFile(path);
  form.append(field, file.slice(0, file.size, type), name);
}

export async function fetchToFile(url, request, path) {
  const response = await fetch(url, request);
  await response.body.pipeTo(
    await (await fileHandle(path, true)).createWritable(),
  );
  return {
    status: response.status,
    getHeader: name => response.headers.get(name) ?? undefined,
  };
}
