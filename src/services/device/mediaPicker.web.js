import { writeFile } from './files';

export const pickMedia = ({ from, kind }) =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept =
      from === 'gallery' || kind === 'video'
        ? 'video/*'
        : 'video/*,audio/*,.m4a,.ogg,.oga,.opus';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const [file] = input.files;
      resolve(file ? { file, name: file.name, bytes: file.size } : null);
    };
    input.click();
  });

export const keepMedia = (picked, path) => writeFile(path, picked.file);

// A browser makes no copy until the file is kept.
export async function discardMedia() {}
