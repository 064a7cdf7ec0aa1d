import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { scriptedSegment } from '../../server/testing/standIn/index.js';
import { button, shown } from './actions.js';

export const untilDone = page => shown(page, 'Done').waitFor();

/** Exports in `format` (TXT, SRT or VTT), and resolves to the file's `{name, text}`. */
export async function exportAs(page, format) {
  const downloading = page.waitForEvent('download');
  await button(page, 'Export').click();
  await page.getByRole('radio', { name: format }).click();
  await button(page, `Save ${format}`).click();
  const download = await downloading;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

/** The span that holds `words`' first character, in the first line on screen that has them. */
export const wordIn = (page, words) =>
  page
    .getByTestId('line')
    .filter({ hasText: words, visible: true })
    .first()
    .getByText(words[0])
    .first();

/** The exported text holds the stand-in's script for `count` segments: once each, in order. */
export async function assertWholeTranscript(page, count) {
  const { text } = await exportAs(page, 'TXT');
  const spoken = [...text.matchAll(/^\[[\d:]+\] [^:]+: (.*)$/gm)];
  assert.equal(
    spoken.map(match => match[1]).join(''),
    Array.from(
      { length: count },
      (_, index) => scriptedSegment(index).text,
    ).join(''),
  );
}
