// Makes the app's sample transcript from the start of a recording in bench/recordings.
// The text and the turns are the corpus's own; the recogniser only gives the words their times.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { execa } from 'execa';
import { decodeClip, readRows } from '../bench/support/recordings.js';
import { transcribeRecording } from '../bench/support/transcribeRecording.js';
import { retimeWords } from '../core/corrections.js';
import { SPEECH_RATE } from '../core/wav.js';
import { createRecognitionEngine } from '../server/engines/recognition/index.js';
import { createLog } from '../server/plumbing/log.js';
import { readSettings } from '../server/settings.js';

const FOLDER = path.join(import.meta.dirname, '../bench/recordings');
const OUTPUT = path.join(
  import.meta.dirname,
  '../src/services/sample/sample.json',
);
const RECORDING = 'hkcancor_d1.mp3';
const SECONDS = 15.15;
const LAST_WORDS = '九龍城嗰度嘅';
// Few fonts have the corpus's spellings of these.
const SPELLINGS = { 嚹: '喇', 𠸏: '嘅', 來: '嚟' };

async function hear(file) {
  const engine = createRecognitionEngine(readSettings(), createLog('warn'));
  await engine.start();
  const samples = (await decodeClip(file)).subarray(0, SECONDS * SPEECH_RATE);
  const { words } = await transcribeRecording(engine, samples, {
    language: 'yue',
  });
  await engine.stop();
  return words;
}

const file = path.join(FOLDER, RECORDING);
const { turns } = (
  await readRows(path.join(FOLDER, 'conversations.jsonl'))
).find(({ audio }) => audio === RECORDING);
const speakers = [...new Set(turns.map(({ speaker }) => speaker))];
const voices = turns.flatMap(({ speaker, text }) =>
  Array.from(text, () => speakers.indexOf(speaker)),
);
const [said] = turns
  .map(({ text }) => text)
  .join('')
  .split(LAST_WORDS);
const text = Array.from(`${said}${LAST_WORDS}。`, c => SPELLINGS[c] ?? c).join(
  '',
);

let at = 0;
const rounded = seconds => Number(seconds.toFixed(2));
const words = retimeWords(text, {
  start: 0,
  end: SECONDS,
  words: await hear(file),
}).map(({ w, start, end }) => {
  const voice = voices[at];
  at += [...w].length;
  return { w, start: rounded(start), end: rounded(end), voice };
});
const { stdout: opus } = await execa({
  encoding: 'base64',
})`ffmpeg -v error -i ${file} -t ${SECONDS} -map_metadata -1 -ac 1 -ar ${SPEECH_RATE} -c:a libopus -b:a 20k -f ogg -`;
await writeFile(OUTPUT, `${JSON.stringify({ words, opus })}\n`);
