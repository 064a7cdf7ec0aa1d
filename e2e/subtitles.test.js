// Other people's parsers read our subtitle files back.
import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { chromium } from 'playwright-core';
import { WORD_JOINER, toSrt, toVtt } from '../core/captions/subtitles.js';
import { findChromium } from '../scripts/setUp/findProgram.js';
import { cuesIn, scratchFiles } from './testing/video.js';

const file = scratchFiles();
const TEXTS = [
  '我哋聽日朝早喺\n尖沙咀碼頭等，',
  '搭𨋢去攞𠝹刀啩 🍲',
  'a --> b & 1 < 2',
  '<i>唔係斜體</i> <unknown> < b>',
  '{\\an8}{y:i}{花括號}',
  'C:\\New\\home\\n',
  '&amp; &lt;',
  '2\n00:00:01,000 --> 00:00:02,000',
  'NOTE\n2024',
];
const LINES = TEXTS.map((text, i) => ({
  start: (i * 1234567 + 1) / 1000,
  end: (i * 1234567 + 6999) / 1000,
  text,
}));

async function readByFfmpeg(name, content) {
  await writeFile(file(name), content);
  return cuesIn(file(name));
}

test('the files have the usual form, and blank lines cannot end a cue early', () => {
  const lines = [
    { start: 0, end: 1, text: ' ' },
    { start: 59.9996, end: 3661.5, text: '一\r\n\r\n二' },
  ];
  assert.equal(toSrt(lines), '1\n00:01:00,000 --> 01:01:01,500\n一\n二\n\n');
  assert.equal(
    toVtt(lines),
    'WEBVTT\n\n00:01:00.000 --> 01:01:01.500\n一\n二\n\n',
  );
});

test('FFmpeg reads SRT back, with invisible joiners only inside would-be markup', async () => {
  const cues = await readByFfmpeg('a.srt', toSrt(LINES));
  assert.deepEqual(cues.slice(0, 3), LINES.slice(0, 3));
  assert.deepEqual(
    cues.map(cue => ({ ...cue, text: cue.text.replaceAll(WORD_JOINER, '') })),
    LINES,
  );
});

test('FFmpeg reads VTT back unchanged', async () => {
  // Its decoder's handling of braces and backslashes differs between versions.
  const lines = LINES.filter(line => !/[{\\]/.test(line.text));
  assert.deepEqual(await readByFfmpeg('a.vtt', toVtt(lines)), lines);
});

test('Chromium reads VTT back unchanged', async t => {
  const browser = await chromium.launch({ executablePath: findChromium() });
  t.after(() => browser.close());
  const page = await browser.newPage();
  const cues = await page.evaluate(async vtt => {
    const track = document.createElement('track');
    track.src = URL.createObjectURL(new Blob([vtt], { type: 'text/vtt' }));
    document.body.appendChild(document.createElement('video')).append(track);
    track.track.mode = 'hidden';
    await new Promise((onload, onerror) =>
      Object.assign(track, { onload, onerror }),
    );
    return [...track.track.cues].map(cue => ({
      start: Math.round(cue.startTime * 1000) / 1000,
      end: Math.round(cue.endTime * 1000) / 1000,
      text: cue.getCueAsHTML().textContent,
    }));
  }, toVtt(LINES));
  assert.deepEqual(cues, LINES);
});
