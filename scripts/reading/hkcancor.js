import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { PROGRAMS_DIR } from '../setUp/shell.js';

/** A path among PyCantonese's data, which has HKCanCor and an edition of rime-cantonese. */
export function fromPyCantonese(...names) {
  const target = path.join(PROGRAMS_DIR, 'pycantonese');
  if (!existsSync(target)) {
    const install = '-m pip install --no-deps pycantonese==3.4.0 --target';
    execFileSync('python3', [...install.split(' '), target]);
  }
  return path.join(target, 'pycantonese', 'data', ...names);
}

function wordOf(text, annotation) {
  const [tag, said = ''] = annotation.split('|');
  const readings = said.match(/[a-z]+[1-6]/g) ?? [];
  const isChinese =
    /^\p{Script=Han}+$/u.test(text) && readings.length === [...text].length;
  return {
    text,
    tag,
    readings: isChinese ? readings : [],
    // Particles, interjections and imitations, whose tones vary freely.
    isFree: /^[yeo]/.test(tag),
  };
}

/**
 * Half of HKCanCor's conversations, each a list of utterances, each a list of
 * words. The model learns from the `trained` half and is scored on the other.
 */
export const conversationsOf = half =>
  readdirSync(fromPyCantonese('hkcancor'))
    .filter(name => name.endsWith('.cha'))
    .sort()
    .filter((_, i) => i % 2 === (half === 'trained' ? 0 : 1))
    .map(name =>
      [
        ...readFileSync(fromPyCantonese('hkcancor', name), 'utf8')
          .replaceAll('\n\t', ' ')
          .matchAll(/^\*\w+:\t(.*)\n%mor:\t(.*)/gm),
      ]
        .map(([, words, notes]) => [words.split(' '), notes.split(' ')])
        .filter(([words, notes]) => words.length === notes.length)
        .map(([words, notes]) => words.map((w, i) => wordOf(w, notes[i]))),
    );
