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

/**
 * `say(match, context)` gives the words for a match, or nothing to leave it
 * for later rules. The context holds the text just `before` and `after`.
 */
export function rule(expression, say) {
  const everywhere = new RegExp(expression.source, `${expression.flags}g`);
  return (text, style) =>
    text.replace(everywhere, (...found) => {
      const at = found.at(-2);
      const end = at + found[0].length;
      return (
        say(found, {
          ...style,
          before: text.slice(Math.max(0, at - CONTEXT), at),
          after: text.slice(end, end + CONTEXT),
        }) ?? found[0]
      );
    });
}

export const applyRules = (rules, text, style) =>
  rules.reduce((said, apply) => apply(said, style), text);

export const valueOf = figure => Number(figure.replaceAll(',', ''));
