import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cosine, matchVoices, MAX_SPEAKERS } from './speakers.js';

const axis = index =>
  Array.from({ length: 12 }, (_, i) => (i === index ? 1 : 0));
/** A voiceprint at that cosine from axis 0, leaning to another axis. */
const near = (likeness, other = 1) =>
  axis(0).map((value, i) =>
    i === other ? Math.sqrt(1 - likeness ** 2) : value * likeness,
  );
const voice = (voiceprint, seconds = 10) => ({ voiceprint, seconds });
const HOST = Object.freeze({ id: 'host', ...voice(Object.freeze(axis(0))) });

test('a cosine of 0.75 is the same speaker, and less is a new one', () => {
  assert.deepEqual(matchVoices([HOST], [voice(near(0.7501))]).assignments, [0]);
  const { assignments, speakers } = matchVoices([HOST], [voice(near(0.7499))]);
  assert.deepEqual(assignments, [1]);
  assert.deepEqual(speakers, [HOST, voice(near(0.7499))]);
});

test('a speaker is the average of their speech, weighted by its length', () => {
  const [speaker] = matchVoices([HOST], [voice(near(0.8), 30)]).speakers;
  assert.equal(speaker.id, 'host');
  assert.equal(speaker.seconds, 40);
  assert.ok(Math.abs(speaker.voiceprint[0] - 0.85) < 1e-9);
});

test('a speaker who returns after five minutes keeps their id and name', () => {
  let speakers = [{ ...HOST, name: 'Host' }];
  for (let segment = 0; segment < 10; segment++) {
    ({ speakers } = matchVoices(speakers, [voice(near(0.5), 30)]));
  }
  const returned = matchVoices(speakers, [voice(near(0.9, 2))]);
  assert.equal(returned.speakers.length, 2);
  assert.equal(returned.speakers[returned.assignments[0]].name, 'Host');
});

test('a very short turn founds no speaker and moves no average', () => {
  assert.deepEqual(matchVoices([HOST], [voice(axis(1), 0.3)]), {
    assignments: [0],
    speakers: [HOST],
  });
});

test('a short turn founds a speaker only when it is nothing like the others', () => {
  const assigned = (likeness, seconds) =>
    matchVoices([HOST], [voice(near(likeness), seconds)]).assignments;
  assert.deepEqual(assigned(0.7, 2.5), [0]);
  assert.deepEqual(assigned(0.7, 3.5), [1]);
  assert.deepEqual(assigned(0.3, 0.8), [1]);
});

test('a very short turn may join a speaker founded later in its segment', () => {
  const voices = [voice(near(0.2), 0.2), voice(axis(1))];
  assert.deepEqual(matchVoices([HOST], voices).assignments, [1, 1]);
});

test('the first voice of a job is a speaker however short', () => {
  assert.deepEqual(matchVoices([], [voice(axis(0), 0)]).assignments, [0]);
});

test('an eleventh voice joins the nearest of the ten', () => {
  const ten = Array.from({ length: MAX_SPEAKERS }, (_, i) =>
    voice(axis(9 - i)),
  );
  assert.deepEqual(matchVoices(ten, [voice(near(0.4, 11))]), {
    assignments: [9],
    speakers: ten,
  });
});

test('empty voiceprints and those of different models are unlike', () => {
  assert.equal(cosine([0, 0], [1, 0]), 0);
  assert.equal(cosine([1, 0], [1, 0, 0]), 0);
});
