import { useEffect, useMemo, useState } from 'react';
import { matchesIn, searchPattern } from '../../core/searchPattern';
import { textIn } from '../services/transcript/wording';

const SLICE_MS = 8;
const NONE = [];

/** Whether all of `lines` have their written form. It is made a little at a time. */
function useConverted(lines, isWanted) {
  const [isReady, setReady] = useState(false);
  const hasLines = lines.length > 0;
  useEffect(() => {
    if (!isWanted || isReady || !hasLines) {
      return;
    }
    let [at, timer] = [0, null];
    (function convertSome() {
      const began = Date.now();
      while (at < lines.length && Date.now() - began < SLICE_MS) {
        textIn(lines[at++], true);
      }
      at < lines.length ? (timer = setTimeout(convertSome)) : setReady(true);
    })();
    return () => clearTimeout(timer);
  }, [lines, hasLines, isWanted, isReady]);
  return isReady;
}

function findMatches(lines, roots, pattern, written) {
  const inText = matchesIn(
    lines.map(line => textIn(line, written)),
    pattern,
  ).map(parts => ({
    line: lines[parts[0].index],
    parts: parts.map(({ index, ...range }) => ({
      line: lines[index],
      ...range,
    })),
  }));
  const named = new Set(
    [...roots.values()].filter(speaker =>
      pattern.regExp.test(speaker.label ?? ''),
    ),
  );
  const inNames = lines
    .filter((line, at) => {
      const speaker = roots.get(line.speakerId);
      return (
        named.has(speaker) && speaker !== roots.get(lines[at - 1]?.speakerId)
      );
    })
    .map(line => ({ line, parts: NONE }));
  return [...inNames, ...inText].sort((a, b) => a.line.start - b.line.start);
}

/**
 * `matches` are `[{line, parts: [{line, from, to}]}]`; one in a speaker's name has no parts.
 * `marks` maps a line's id to its matches. `elsewhere` counts those that only the spoken text has.
 */
export function useLineSearch({ query, lines, roots, written }) {
  const pattern = useMemo(() => searchPattern(query ?? ''), [query]);
  const isReady = useConverted(lines, written && query !== null) || !written;
  return useMemo(() => {
    const matches =
      pattern && isReady ? findMatches(lines, roots, pattern, written) : NONE;
    const marks = new Map();
    for (const match of matches) {
      for (const { id } of new Set([
        match.line,
        ...match.parts.map(part => part.line),
      ])) {
        (marks.get(id) ?? marks.set(id, []).get(id)).push(match);
      }
    }
    const isMissed = Boolean(pattern) && isReady && matches.length === 0;
    const elsewhere =
      isMissed && written
        ? findMatches(lines, roots, pattern, false).length
        : 0;
    return { pattern, matches, marks, isMissed, elsewhere };
  }, [pattern, isReady, lines, roots, written]);
}
