import { dayAndMonth } from './notation.js';
import { pattern, rule } from './rules.js';
import { UNIT } from './units.js';

export const FIGURE_KINDS = ['date', 'fraction', 'quantity', 'digits'];

const LONGEST = 40;
const FIGURE = String.raw`\d{4}(?: \d{4})+(?!\d)|\d+(?:[,./:~-]\d+)*`;
const EVERY_FIGURE = new RegExp(FIGURE, 'g');
// A sign or unit settles what its figure is.
const SETTLED_BEFORE = /[$¥€£₩฿₹^] ?$/;
const SETTLED_AFTER = pattern`^(?:[a-z]| ?(?:${UNIT}|\/ ?F|[AaPp]\.?[Mm]\b))`;

/** `{text, index}` for each figure of a sentence. */
export const findFigures = plain =>
  /\d/.test(plain)
    ? Array.from(plain.matchAll(EVERY_FIGURE), ({ 0: text, index }) => ({
        text,
        index,
      }))
    : [];

function partAs(kind, part, wording, context) {
  const [, first, second] = part.match(/^(\d{1,6})[/.](\d{1,6})$/) ?? [];
  if (kind === 'date') {
    const date = first && dayAndMonth(first, second, context.dayFirst);
    return date && wording.date(date, context);
  }
  if (kind === 'fraction') {
    return (
      first && part.includes('/') && wording.fraction(first, second, context)
    );
  }
  return (
    /^\d+(?:,\d{3})*(?:\.\d+)?$/.test(part) && wording.quantity(part, context)
  );
}

/**
 * The ways to say a figure, `[{as, spoken}]`, or none if there is no doubt. `wording`
 * has a language's `date`, `fraction`, `quantity` and `digits`, and its word `to`.
 */
export function optionsOf({ text, index }, plain, wording, style) {
  const end = index + text.length;
  const before = plain.slice(Math.max(0, index - 4), index);
  const after = plain.slice(end, end + 8);
  if (
    text.length > LONGEST ||
    text.includes(':') ||
    SETTLED_BEFORE.test(before) ||
    SETTLED_AFTER.test(after)
  ) {
    return [];
  }
  const context = { ...style, before, after };
  const options = FIGURE_KINDS.flatMap(as => {
    if (as === 'digits') {
      return { as, spoken: wording.digits(text, context) };
    }
    const parts = text
      .split(/[-~]/)
      .map(part => partAs(as, part, wording, context));
    return parts.length <= 2 && parts.every(Boolean)
      ? { as, spoken: parts.join(wording.to(context)).trim() }
      : [];
  });
  return new Set(options.map(({ spoken }) => spoken)).size > 1 ? options : [];
}

/** Puts `chosen[n]`, where there is one, in place of the nth figure, with `gap` on each side. */
export function writeChosen(plain, chosen, gap, style) {
  let count = 0;
  return rule(pattern` ?(?:${FIGURE})(?: (?!\d))?`, () => {
    const spoken = chosen[count++];
    return spoken && gap + spoken + gap;
  })(plain, style);
}
