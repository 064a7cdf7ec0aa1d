// Writes core/studio/glyphRuns.js: which characters each caption font draws.
import { readFileSync, writeFileSync } from 'node:fs';

const WINDOWS_FULL_MAP = 0x3000a;

function runsOf(name) {
  const font = readFileSync(
    new URL(`../node_modules/@embedpdf/${name}.otf`, import.meta.url),
  );
  const cmap = font.readUInt32BE(font.indexOf('cmap') + 8);
  let record = cmap + 4;
  while (font.readUInt32BE(record) !== WINDOWS_FULL_MAP) {
    record += 8;
  }
  const map = cmap + font.readUInt32BE(record + 4);
  const edges = [];
  for (let group = 0; group < font.readUInt32BE(map + 12); group++) {
    const [first, last] = [16, 20].map(at =>
      font.readUInt32BE(map + at + 12 * group),
    );
    if (edges.at(-1) === first) {
      edges.pop();
    } else {
      edges.push(first);
    }
    edges.push(last + 1);
  }
  return edges
    .map((edge, at) => (edge - (edges[at - 1] ?? 0)).toString(36))
    .join(' ');
}

writeFileSync(
  new URL('../core/studio/glyphRuns.js', import.meta.url),
  `// Written by scripts/makeGlyphRuns.js. From U+0000 on, the lengths in base 36 of
// the runs of characters that a font lacks and has, in turn.
export const TRADITIONAL =
  '${runsOf('fonts-tc/fonts/NotoSansHant-Bold')}';
export const SIMPLIFIED =
  '${runsOf('fonts-sc/fonts/NotoSansHans-Bold')}';
`,
);
