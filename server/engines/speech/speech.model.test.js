import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { findVoice, VOICES } from '../../../core/voices.js';
import { createLog } from '../../plumbing/log.js';
import { readSettings } from '../../settings.js';
import { CASTING } from './casting.js';
import { createSpeechEngine } from './index.js';
import { SAMPLE_RATE } from './kokoro/timing.js';
import {
  lufsOf,
  median,
  medianPitch,
  pitchTrack,
  semitones,
  wholeSpeech,
} from './testing/listening.js';
import { planParts } from './plan.js';
import { readText } from './reading/index.js';
import { readScript } from './script.js';

const settings = { ...readSettings(), threads: 2 };
const engine = createSpeechEngine(settings, createLog('silent'));
before(() => engine.fetchModels());
after(() => engine.stop());

const partsOf = (text, voiceId) =>
  planParts(
    readText(text, { language: findVoice(voiceId).language }).sentences,
  );
const say = (text, voiceId = 'yue-female') =>
  wholeSpeech(engine.speak(voiceId, partsOf(text, voiceId)));

/** Semitones from the voice's base in the first and last third of a word. */
function contour({ samples }, { start, end }, voiceId = 'yue-female') {
  const track = pitchTrack(samples, start, end);
  const third = Math.floor(track.length / 3);
  return [track.slice(0, third), track.slice(-third)].map(part =>
    semitones(median(part), CASTING[voiceId].baseHz),
  );
}

test('the eight voices are as loud as each other, and none clips', async () => {
  const levels = [];
  for (const { id, language } of VOICES) {
    const { samples } = await say(
      language === 'en' ? 'We meet at nine tomorrow.' : '明天早上九點開會',
      id,
    );
    assert.ok(samples.every(sample => Math.abs(sample) < 1));
    levels.push(await lufsOf(samples));
  }
  assert.ok(Math.max(...levels) - Math.min(...levels) < 4, String(levels));
});

test('the six tones are heard in the sound of both Cantonese voices', async () => {
  for (const voiceId of ['yue-female', 'yue-male']) {
    const speech = await say('詩。史。試。時。市。事。', voiceId);
    const [one, two, three, four, five, six] = speech.words.map(word =>
      contour(speech, word, voiceId),
    );
    assert.ok(
      one[1] > three[1] + 2 && three[1] > six[1] + 1 && six[1] > four[1] + 1.5,
    );
    assert.ok(two[1] > two[0] + 2 && two[1] > five[1] + 1);
    assert.ok(five[1] > five[0] + 0.5 && four[1] < four[0] - 1);
  }
});

test('a question rises where its statement does not', async () => {
  const speech = await say('你去。你去？');
  const [stated, asked] = [1, 3].map(index =>
    contour(speech, speech.words[index]),
  );
  assert.ok(asked[1] > stated[1] + 4);
});

test('English inside Cantonese is said, in the same voice', async () => {
  const speech = await say('你check吓個schedule先', 'yue-male');
  assert.deepEqual(
    speech.words.map(({ text }) => text),
    ['你', 'check', '吓', '個', 'schedule', '先'],
  );
  for (const { start, end } of speech.words) {
    assert.ok(
      Math.abs(
        semitones(
          medianPitch(speech.samples, start, end),
          CASTING['yue-male'].baseHz,
        ),
      ) < 6,
    );
  }
});

test('parts cut inside a phrase join into the sound of the uncut one', async () => {
  const parts = partsOf('我哋兩個人慢慢行入元朗', 'yue-female');
  assert.equal(parts.length, 2);
  const uncut = [{ ...parts[1], first: 0 }];
  const [joined, whole] = await Promise.all(
    [parts, uncut].map(plan => wholeSpeech(engine.speak('yue-female', plan))),
  );
  assert.equal(joined.samples.length, whole.samples.length);
  const cut = Math.round(whole.words[parts[1].first].start * SAMPLE_RATE);
  const [a, b] = [joined, whole].map(({ samples }) =>
    samples.slice(cut - 600, cut + 600),
  );
  const likeness =
    a.reduce((sum, sample, index) => sum + sample * b[index], 0) /
    Math.hypot(...a) /
    Math.hypot(...b);
  assert.ok(likeness > 0.9, String(likeness));
});

test('two people in one voice speak three semitones apart', async () => {
  const roles = ['甲', '乙'].map(name => ({ name, voiceId: 'yue-male' }));
  const request = { voiceId: 'yue-female', roles };
  const { sentences } = readScript('甲：今朝飲茶。\n乙：今朝飲茶。', request);
  const made = engine.speak(request.voiceId, planParts(sentences));
  const [first, second] = await Array.fromAsync(made, ({ samples }) =>
    medianPitch(samples),
  );
  assert.ok(Math.abs(semitones(second, first) - 3) < 0.7);
  assert.ok(first < 160);
});

test('the same text gives the same samples, even after the engine dies', async () => {
  const { samples } = await say('你好');
  process.kill(engine.pids()[0], 'SIGKILL');
  while (engine.pids().length > 0) {
    await new Promise(resolve => setTimeout(resolve, 20));
  }
  assert.deepEqual((await say('你好')).samples, samples);
});
