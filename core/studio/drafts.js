// Times as typed into a sheet. They are checked together when it is saved, so
// that what is saved is what was shown. Each check gives `{problems}`, by field,
// or the checked value.
import { MAX_LINE_SEC, MIN_LINE_SEC, roundMs } from '../captions/lines.js';
import { normalised } from '../normalised.js';
import { MIN_CLIP_SEC } from './clipEdits.js';
import { durationOf, placeLines, sourceTimeAt } from './timeline.js';

export const secondsText = seconds => String(Math.round(seconds * 100) / 100);

// Some keypads give a decimal comma, and Chinese ones full-width digits.
export const parseSeconds = text =>
  text.trim() ? Number(normalised(text, 'NFKC').replace(/[,。]/, '.')) : NaN;

export const draftOf = (values, names) =>
  Object.fromEntries(names.map(name => [name, secondsText(values[name])]));

/** The draft's numbers. An untouched field keeps its exact value, and is not questioned. */
function read(draft, shown, limitsOf) {
  const changed = Object.keys(draft).filter(
    name => draft[name] !== secondsText(shown[name]),
  );
  const values = { ...shown };
  changed.forEach(name => (values[name] = roundMs(parseSeconds(draft[name]))));
  const usable = { ...values };
  changed
    .filter(name => isNaN(values[name]))
    .forEach(name => (usable[name] = shown[name]));
  const problems = {};
  for (const name of changed) {
    const [min, max] = limitsOf(usable)[name];
    const [least, most] = [min, max].map(limit => Number(secondsText(limit)));
    if (values[name] >= least && values[name] <= most) {
      values[name] = Math.min(max, Math.max(min, values[name]));
    } else {
      problems[name] = {
        code: least <= most ? 'between' : 'inOrder',
        min: least,
        max: most,
      };
    }
  }
  return Object.keys(problems).length > 0 ? { problems } : { values, changed };
}

/** `{trim}`: a clip's `in`, `out` and `at`. */
export function checkClip(project, clip, draft) {
  const { problems, values } = read(draft, clip, typed => ({
    in: [0, Math.min(typed.out, clip.length) - MIN_CLIP_SEC],
    out: [Math.max(0, typed.in) + MIN_CLIP_SEC, clip.length],
    at: [0, Math.max(0, durationOf(project) - MIN_CLIP_SEC)],
  }));
  return problems
    ? { problems }
    : { trim: { in: values.in, out: values.out, at: values.at } };
}

/** `{times}`: a word's `start` and `end` in the source, keeping the words in order. */
export function checkWord({ start, end, words }, index, shift, draft) {
  const shown = {
    start: words[index].start + shift,
    end: words[index].end + shift,
  };
  const { problems, values } = read(draft, shown, typed => ({
    start: [(words[index - 1]?.start ?? start) + shift, typed.end],
    end: [typed.start, (words[index + 1]?.end ?? end) + shift],
  }));
  return problems
    ? { problems }
    : {
        times: {
          start: roundMs(values.start - shift),
          end: roundMs(values.end - shift),
        },
      };
}

const overlaps = (one, other) => one.start < other.end && other.start < one.end;

/** `{span}`: the source times of `line`, which the finished video shows as `placed`. */
export function checkLine(project, layer, { line, placed }, draft) {
  const longest = line.isTyped ? Infinity : MAX_LINE_SEC;
  const { problems, values, changed } = read(draft, placed, typed => ({
    start: [
      Math.max(0, typed.end - longest),
      Math.min(typed.end, durationOf(project)) - MIN_LINE_SEC,
    ],
    end: [
      Math.max(0, typed.start) + MIN_LINE_SEC,
      Math.min(durationOf(project), typed.start + longest),
    ],
  }));
  if (problems || changed.length === 0) {
    return problems
      ? { problems }
      : { span: { start: line.start, end: line.end } };
  }
  // Speech keeps an end that a cut hides, and with it the words there.
  const hiddenOr = (name, time) =>
    line.isTyped || changed.includes(name) ? roundMs(time) : line[name];
  const span = {
    start: hiddenOr('start', sourceTimeAt(project, values.start)),
    end: hiddenOr('end', sourceTimeAt(project, values.end - 0.001) + 0.001),
  };
  const refusal = code => ({ problems: { [changed.at(-1)]: { code } } });
  const isOther = ({ id }) => id !== line.id;
  if (
    placeLines(project, layer)
      .filter(isOther)
      .some(other => overlaps(other, values)) ||
    layer.lines.filter(isOther).some(other => overlaps(other, span))
  ) {
    return refusal('overlaps');
  }
  const alone = { lines: [{ ...span, isTyped: true, text: '.', words: [] }] };
  const shows = placeLines(project, alone).some(
    ({ start, end }) =>
      Math.abs(start - values.start) < 0.005 &&
      Math.abs(end - values.end) < 0.005,
  );
  return span.start < span.end &&
    span.end - span.start <= longest + 0.001 &&
    shows
    ? { span }
    : refusal('acrossCut');
}
