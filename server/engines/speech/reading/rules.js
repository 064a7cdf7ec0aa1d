const CONTEXT = 16;

/** A figure, with thousands separators and decimals, matched from its first digit. */
export const NUMBER = String.raw`(?<![\d])(?:[1-9]\d{0,2}(?:,\d{3}){1,5}(?!\d)|\d+(?!\d))(?:\.\d+(?!\d))?`;
export const DASH = String.raw` ?[-~] ?`;
export const HAN = String.raw`\p{Script=Han}`;

/** A template tag for Unicode patterns that are built from other patterns. */
export const pattern = (strings, ...parts) =>
  new RegExp(String.raw(strings, ...parts), 'u');

/** An alternation of literal words, longest first. */
export const anyOf = words =>
  `(?:${[...new Set(words)]
    .sort((a, b) => b.length - a.length)
    .map(word => word.replace(/[$()*+./?[\\\]^{|}]/g, '\\$&'))
    .join('|')})`;

/** Origins after `edits`: new text comes from the first figure in what it replaced. */
function follow(origins, edits) {
  const followed = [];
  let from = 0;
  for (const [at, end, length] of [...edits, [origins.length, 0, 0]]) {
    while (from < at) {
      followed.push(origins[from++]);
    }
    const figure = origins.slice(at, end).find(one => one !== undefined);
    for (let i = 0; i < length; i++) {
      followed.push(figure);
    }
    from = end;
  }
  return followed;
}

/**
 * `say(match, context)` gives the words for a match, or nothing to leave it
 * for later rules. The context holds the text just `before` and `after`.
 * `trace.origins` is kept in step: the number of the figure that each unit came from.
 */
export function rule(expression, say) {
  const everywhere = new RegExp(expression.source, `${expression.flags}g`);
  return (text, { language, dayFirst, trace }) => {
    // Most rules match nothing, and a test is far cheaper than a replacement.
    if (!expression.test(text)) {
      return text;
    }
    const edits = [];
    const said = text.replace(everywhere, (...found) => {
      const at = found.at(-2);
      const end = at + found[0].length;
      const before = text.slice(Math.max(0, at - CONTEXT), at);
      const after = text.slice(end, end + CONTEXT);
      const words = String(
        say(found, { language, dayFirst, before, after }) ?? found[0],
      );
      if (words !== found[0]) {
        edits.push([at, end, words.length]);
      }
      return words;
    });
    if (edits.length) {
      trace.origins = follow(trace.origins, edits);
    }
    return said;
  };
}

export const applyRules = (rules, text, style) =>
  rules.reduce((said, apply) => apply(said, style), text);

export const valueOf = figure => Number(figure.replaceAll(',', ''));
