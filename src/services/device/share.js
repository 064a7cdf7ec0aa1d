import { Dirs, FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import { nativePath } from './files';

// Android's file provider offers other apps the cache folder alone.
const OUTBOX = `${Dirs.CacheDir}/outbox`;

export async function forgetSharedFile() {
  if (await FileSystem.exists(OUTBOX)) {
    await FileSystem.unlink(OUTBOX);
  }
}

export async function shareFile({ path, name, type }) {
  await forgetSharedFile();
  await FileSystem.mkdir(OUTBOX);
  await FileSystem.cp(nativePath(path), `${OUTBOX}/${name}`);
  await Share.open({
    url: `file://${OUTBOX}/${encodeURIComponent(name)}`,
    type,
    failOnCancel: false,
  });
}
