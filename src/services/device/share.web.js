import { openFile } from './files';

const DOWNLOAD_GRACE_MS = 60000;

export async function shareFile({ path, name, type }) {
  const file = await openFile(path);
  const href = URL.createObjectURL(file.slice(0, file.size, type));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
}

// A browser keeps no copy but the download, which is the person's.
export async function forgetSharedFile() {}
