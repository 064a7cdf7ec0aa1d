import { writeFile } from './files';

export const pickMedia = ({ from, kind }) =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept =
      from === 'gallery' || kind === 'video'
        ? 'video/*'
        : 'video/*,audio/*,.m4a,.ogg,.oga,.opus';
    const finish = () => {
      const [file] = input.files;
      input.remove();
      resolve(file ? { file, name: file.name, bytes: file.size } : null);
    };
    input.oncancel = finish;
    input.onchange = finish;
    // Outside the page it could be collected as garbage before the choice is made.
    input.hidden = true;
    document.body.append(input);
    input.click();
  });

export const keepMedia = (picked, path) => writeFile(path, picked.file);

// A browser makes no copy until the file is kept.
export async function discardMedia() {}
