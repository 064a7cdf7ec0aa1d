import { tidyText } from './words.js';

/** Invisible, and splits what a player would otherwise read as markup. */
export const WORD_JOINER = '\u2060';

const pad = (number, digits) => String(number).padStart(digits, '0');

/** HH:MM:SS, then the separator and the milliseconds. */
export function timestamp(seconds, separator) {
  const ms = Math.round(seconds * 1000);
  const clock = [ms / 3600000, (ms / 60000) % 60, (ms / 1000) % 60]
    .map(part => pad(Math.floor(part), 2))
    .join(':');
  return `${clock}${separator}${pad(ms % 1000, 3)}`;
}

// SRT has no escapes. These are the openings of a tag, an override, a
// backslash code and a timing arrow.
const SRT_MARKUP = /<(?=[^>]*>)|\{(?=\\|\w:)|\\(?=[Nnh{}])|\d\s*--(?=>)/g;
const srtText = text => text.replace(SRT_MARKUP, `$&${WORD_JOINER}`);

const VTT_ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };
const vttText = text => text.replace(/[&<>]/g, mark => VTT_ESCAPES[mark]);

const cues = (lines, separator, escape) =>
  lines
    .map(line => ({ ...line, text: tidyText(line.text) }))
    .filter(line => line.text)
    .map(
      ({ start, end, text }) =>
        `${timestamp(start, separator)} --> ${timestamp(end, separator)}\n` +
        `${escape(text)}\n\n`,
    );

export const toSrt = lines =>
  cues(lines, ',', srtText)
    .map((cue, i) => `${i + 1}\n${cue}`)
    .join('');

export const toVtt = lines => `WEBVTT\n\n${cues(lines, '.', vttText).join('')}`;
