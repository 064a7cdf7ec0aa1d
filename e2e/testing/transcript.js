import assert from 'node:assert/strict';
import { scriptedSegment } from '../../server/testing/standIn/index.js';
import { exportAs, shown } from './actions.js';

export const untilDone = page => shown(page, 'Done').waitFor();

/** The exported text holds the stand-in's script for `count` segments: once each, in order. */
export async function assertWholeTranscript(page, count) {
  const { text } = await exportAs(page, /^TXT/);
  const spoken = [...text.matchAll(/^\[[\d:]+\] [^:]+: (.*)$/gm)];
  assert.equal(
    spoken.map(match => match[1]).join(''),
    Array.from(
      { length: count },
      (_, index) => scriptedSegment(index).text,
    ).join(''),
  );
}
