import { fileNameFor } from '../utils/format';
import { writeFile } from './device/files';
import { shareFile } from './device/share';
import { workspace } from './workspace';

const TYPES = {
  txt: 'text/plain',
  srt: 'application/x-subrip',
  vtt: 'text/vtt',
};

/** Offers `content` as a file to save or send. `extension`: txt, srt or vtt. */
export async function exportText({ title, extension, content }) {
  const path = workspace().path(`exports/latest.${extension}`);
  await writeFile(path, content);
  await shareFile({
    path,
    name: fileNameFor(title, extension),
    type: TYPES[extension],
  });
}
