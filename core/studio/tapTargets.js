import { clamp } from './project.js';

const pointIn = ({ start, end }, share) => start + share * (end - start);

/**
 * Divides a track's `page` among its `blocks`, which lie inside it, as
 * `[{start, end, blocks}]`. No target is shorter than `least` or overlaps another,
 * and each covers the middle half of its blocks. A short block borrows room from
 * beside it; blocks too close for that share a target.
 */
export function tapTargets(blocks, page, least) {
  const latestStart = Math.max(page.start, page.end - least);
  const targets = [];
  let takenUpTo = page.start;
  for (const block of [...blocks].sort((a, b) => a.start - b.start)) {
    const last = targets.at(-1);
    if (takenUpTo > Math.min(pointIn(block, 0.25), latestStart)) {
      last.end = Math.max(last.end, block.end);
      last.blocks.push(block);
    } else {
      const centred = Math.min(block.start, pointIn(block, 0.5) - least / 2);
      const start = clamp(centred, takenUpTo, latestStart);
      if (last) {
        last.end = Math.min(last.end, start);
      }
      takenUpTo = start + least;
      targets.push({
        start,
        end: Math.max(block.end, takenUpTo),
        blocks: [block],
      });
    }
    takenUpTo = Math.max(takenUpTo, pointIn(block, 0.75));
  }
  return targets;
}
