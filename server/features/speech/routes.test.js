import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { VOICES } from '../../../core/voices.js';
import { parseWav } from '../../../core/wav.js';
import {
  decodeAudio,
  medianPitch,
} from '../../engines/speech/testing/listening.js';
import { SAMPLE_RATE } from '../../engines/speech/kokoro/timing.js';
import {
  createClient,
  newAccount,
  until,
  untilFinal,
} from '../../testing/client.js';
import { useStandIn } from '../../testing/standInSuite.js';

const TEXT = '今日天氣好好，不如去行山。你去唔去？';
const BODY = { refKey: 'key', text: TEXT, voiceId: 'yue-female' };
const SPEECH = '/tts/speeches/key';

const standIn = useStandIn({ limits: { sweepSec: 0.2 } });

async function bytesOf(client, ...request) {
  const response = await untilFinal(() => client.request(...request));
  assert.equal(response.status, 200);
  return Buffer.from(await response.arrayBuffer());
}
const soundOf = async (...request) => decodeAudio(await bytesOf(...request));
const secondsOf = samples => samples.length / SAMPLE_RATE;
const spending = async user =>
  (await user.entries()).slice(1).map(({ reason, delta }) => [reason, delta]);
const assertNear = (actual, expected, share) =>
  assert.ok(
    Math.abs(actual / expected - 1) < share,
    `${actual} is not near ${expected}`,
  );

test('there are two voices of each language, each with a free preview made once', async () => {
  const user = await newAccount(standIn);
  const { voices } = await user.get('/voices');
  assert.deepEqual(
    voices.map(({ language }) => language),
    ['yue', 'yue', 'cmn', 'cmn', 'cmn-TW', 'cmn-TW', 'en', 'en'],
  );
  const guest = createClient(standIn.url);
  for (const { id } of [...voices, voices[0]]) {
    assert.ok(
      secondsOf(await soundOf(guest, 'GET', `/voices/${id}/preview`)) > 2,
    );
  }
  assert.equal(standIn.context.engines.speech.spoken.length, VOICES.length);
  assert.equal((await guest.get('/voices/nobody/preview')).status, 404);
});

test('POST /tts answers the audio, and charges a key once', async () => {
  const user = await newAccount(standIn, 1);
  const send = () => bytesOf(user, 'POST', '/tts', { ...BODY, speed: 1.5 });
  const [first, ...others] = [
    ...(await Promise.all([send(), send()])),
    await send(),
  ];
  others.forEach(other => assert.ok(other.equals(first)));
  assert.deepEqual(await spending(user), [['tts', -1]]);

  for (const change of [
    { text: '第二句' },
    { voiceId: 'yue-male' },
    { speed: 1 },
  ]) {
    assert.equal(
      (await user.post('/tts', { ...BODY, speed: 1.5, ...change })).status,
      422,
    );
  }
  assert.equal(
    (await user.post('/tts', { ...BODY, refKey: 'other' })).status,
    402,
  );
});

test('a lost reply is answered again with no second charge', async () => {
  const user = await newAccount(standIn, 5);
  standIn.faults.dropResponse('POST /tts');
  await assert.rejects(user.post('/tts', BODY));
  assert.ok(secondsOf(await soundOf(user, 'POST', '/tts', BODY)) > 3);
  assert.deepEqual(await spending(user), [['tts', -1]]);
});

test('the first part can be had while the rest waits', async () => {
  const user = await newAccount(standIn, 5);
  standIn.faults.holdSpeech(1);
  const { status, speech } = await user.post('/tts/speeches', BODY);
  assert.deepEqual([status, speech.made, speech.credits], [202, false, 1]);
  assert.deepEqual(
    [...new Set(speech.parts.map(({ start, end }) => TEXT.slice(start, end)))],
    ['今日天氣好好，不如去行山。', '你去唔去？'],
  );
  const partAt = index => bytesOf(user, 'GET', `${SPEECH}/parts/${index}`);
  assert.equal(parseWav(await partAt(0)).sampleRate, SAMPLE_RATE);

  const waiting = Promise.all(speech.parts.map((_, index) => partAt(index)));
  standIn.faults.releaseSpeech();
  const lengths = (await waiting).map(wav => parseWav(wav).durationSec);
  assert.equal(
    (await user.get(`${SPEECH}/parts/${lengths.length}`)).code,
    'no_such_part',
  );
  const again = await user.post('/tts/speeches', BODY);
  assert.equal(again.status, 200);
  assert.deepEqual(
    again.speech.parts.map(({ seconds }) => seconds),
    lengths,
  );
  assert.deepEqual(await spending(user), [['tts', -1]]);
});

test('a clip at any speed is free, as long as the speed implies, and at one pitch', async () => {
  const user = await newAccount(standIn, 5);
  await user.post('/tts/speeches', { ...BODY, text: '好' });
  const clipAt = speed => soundOf(user, 'GET', `${SPEECH}/clip?speed=${speed}`);
  const normal = await clipAt(1);
  for (const speed of [0.5, 1.25, 2]) {
    const clip = await clipAt(speed);
    assertNear(secondsOf(clip), secondsOf(normal) / speed, 0.05);
    assertNear(medianPitch(clip), medianPitch(normal), 0.01);
  }
  for (const speed of ['3', 'fast', '', '1,volume=9']) {
    assert.equal(
      (await user.get(`${SPEECH}/clip?speed=${speed}`)).code,
      'speed_out_of_range',
    );
  }
  assert.deepEqual(await spending(user), [['tts', -1]]);
});

test('600 characters with only commas cost 2 and are said to the end', async () => {
  const user = await newAccount(standIn, 5);
  const text = `${'今日天氣好，'.repeat(99)}最後多謝收聽`;
  assert.equal(
    (await user.post('/tts/speeches', { ...BODY, text })).speech.credits,
    2,
  );
  await bytesOf(user, 'GET', `${SPEECH}/clip`);
  const said = standIn.context.engines.speech.spoken[0].parts
    .flatMap(({ utterance, first, last }) =>
      utterance.tokens.slice(first, last),
    )
    .filter(({ kind }) => kind === 'syllable');
  assert.equal(
    said.map(token => token.text).join(''),
    text.replaceAll('，', ''),
  );
  assert.deepEqual(await spending(user), [['tts', -2]]);
});

test('a failure is refunded, and the same key then runs free', async () => {
  const user = await newAccount(standIn, 5);
  standIn.faults.failSpeech(1);
  const failed = await user.post('/tts', { ...BODY, refKey: 'whole' });
  assert.deepEqual([failed.status, failed.refunded], [500, true]);
  await bytesOf(user, 'POST', '/tts', { ...BODY, refKey: 'whole' });

  standIn.faults.failSpeech(1);
  standIn.faults.holdSpeech(1);
  await user.post('/tts/speeches', BODY);
  standIn.faults.releaseSpeech();
  assert.equal((await user.get(`${SPEECH}/parts/1`)).refunded, true);
  await user.post('/tts/speeches', BODY);
  await bytesOf(user, 'GET', `${SPEECH}/clip`);
  assert.deepEqual(await spending(user), [
    ['tts', -1],
    ['refund', 1],
    ['tts', -1],
    ['refund', 1],
  ]);
});

test('an expired speech is made again free', async () => {
  const user = await newAccount(standIn, 1);
  await user.post('/tts/speeches', BODY);
  const clip = await bytesOf(user, 'GET', `${SPEECH}/clip`);
  await standIn.context.db
    .updateTable('paidRequests')
    .set({ expiresAt: sql`now()` })
    .where('userId', '=', user.userId)
    .execute();
  await until(
    async () => (await user.request('GET', `${SPEECH}/parts/0`)).status === 404,
  );
  await user.post('/tts/speeches', BODY);
  assert.ok(clip.equals(await bytesOf(user, 'GET', `${SPEECH}/clip`)));
  assert.deepEqual(await spending(user), [['tts', -1]]);
});

test("a key opens only its own user's speech in parts", async () => {
  const [user, other] = [
    await newAccount(standIn, 5),
    await newAccount(standIn, 5),
  ];
  await user.post('/tts/speeches', BODY);
  assert.equal((await other.get(`${SPEECH}/parts/0`)).status, 404);
  await bytesOf(other, 'POST', '/tts', BODY);
  assert.equal((await other.get(`${SPEECH}/clip`)).status, 404);
  assert.equal(
    (await createClient(standIn.url).get(`${SPEECH}/clip`)).status,
    401,
  );
});

test('bad requests are refused with their cause, free', async () => {
  const user = await newAccount(standIn, 20);
  const refusals = [
    [{ text: '' }, 'nothing_to_say'],
    [{ text: ' **🎉** ，。' }, 'nothing_to_say'],
    [{ text: '好'.repeat(5001) }, 'text_too_long'],
    [{ voiceId: 'constructor' }, 'unknown_voice'],
    [{ text: 'Hello 世界', voiceId: 'en-male' }, 'unsayable_text'],
    [{ text: '（停頓三秒）' }, 'nothing_to_say'],
    [{ text: '好[pause 9 min]好[pause 61s]' }, 'pauses_too_long'],
    [{ roles: [{ name: '甲', voiceId: 'nobody' }] }, 'unknown_voice'],
  ];
  for (const route of ['/tts', '/tts/speeches']) {
    for (const [change, code] of refusals) {
      const reply = await user.post(route, { ...BODY, ...change });
      assert.deepEqual([reply.status, reply.code], [422, code]);
    }
  }
  for (const speed of [0.49, 2.01, -1]) {
    assert.equal(
      (await user.post('/tts', { ...BODY, speed })).code,
      'speed_out_of_range',
    );
  }
  standIn.faults.speechDown();
  assert.equal((await user.post('/tts', BODY)).status, 503);
  assert.deepEqual(await spending(user), []);
});

test('a reading is free and has the price, with 𨋢 as one character', async () => {
  const user = await newAccount(standIn);
  const read = text => user.post('/tts/reading', { text, voiceId: 'yue-male' });
  const { spoken, tokens } = await read('2樓有2間房');
  assert.match(spoken, /^二樓有兩間房/);
  assert.deepEqual([tokens[0].text, tokens[0].reading], ['二', 'ji6']);
  assert.equal((await read('𨋢'.repeat(500))).credits, 1);
  assert.equal((await read('𨋢'.repeat(501))).credits, 2);
  assert.equal((await read('🎉')).status, 422);
});

test('a dialogue is one clip at the usual price, in its voices and with its silence', async () => {
  const user = await newAccount(standIn, 5);
  const request = {
    ...BODY,
    text: '阿明：早晨。（停頓三秒）\nAnn: Hello.',
    roles: [
      { name: '阿明', voiceId: 'yue-male' },
      { name: 'Ann', voiceId: 'en-female' },
    ],
  };
  const { spoken, names } = await user.post('/tts/reading', request);
  assert.deepEqual([spoken, names], ['早晨。\nHello.', ['阿明', 'Ann']]);
  const sound = await soundOf(user, 'POST', '/tts', request);
  const at = (from, to) => sound.subarray(from * SAMPLE_RATE, to * SAMPLE_RATE);
  assert.ok(at(0.85, 3.65).every(sample => Math.abs(sample) < 0.001));
  assert.ok(medianPitch(at(3.8, 5)) > 1.2 * medianPitch(at(0, 0.7)));
  assert.deepEqual(await spending(user), [['tts', -1]]);
  const recast = await user.post('/tts', { ...request, roles: [] });
  assert.equal(recast.status, 422);
});

test('only what is said is paid for, and a voice that can say the rest is named', async () => {
  const user = await newAccount(standIn, 5);
  const text = `${'好，'.repeat(600)}OK`;
  const request = { ...BODY, text, voiceId: 'en-male' };
  const refusal = await user.post('/tts/speeches', request);
  assert.deepEqual([refusal.betterVoiceId, refusal.credits], ['yue-male', 1]);
  await user.post('/tts/speeches', { ...request, skipUnsayable: true });
  assert.deepEqual(await spending(user), [['tts', -1]]);
});

test('a speech tells how many parts are made, and at what pace', async () => {
  const user = await newAccount(standIn, 5);
  standIn.faults.paceSpeech(0.8);
  standIn.faults.holdSpeech(2);
  await user.post('/tts/speeches', BODY);
  const { partsMade, pace } = await user.get(`${SPEECH}?parts=2`);
  assert.equal(partsMade, 2);
  assertNear(pace, 0.8, 0.01);
  standIn.faults.releaseSpeech();
  assert.equal((await user.get(`${SPEECH}?parts=99`)).pace, 0);
});

test('a sample says an example or a figure, free, and never a text', async () => {
  const user = await newAccount(standIn);
  const { spoken } = standIn.context.engines.speech;
  async function tokensOf(sample) {
    await bytesOf(user, 'POST', '/tts/sample', { ...BODY, ...sample });
    return spoken.at(-1).parts[0].utterance.tokens;
  }
  const example = await tokensOf({ character: '行', reading: 'hong4' });
  assert.ok(example.length > 1);
  assert.equal(example.find(({ text }) => text === '行').reading, 'hong4');
  const date = await tokensOf({ figure: '8/10', as: 'date' });
  assert.match(date.map(({ text }) => text).join(''), /^十月八/);

  for (const sample of [
    { character: '你好', reading: 'nei5' },
    { figure: '1 free text', as: 'digits' },
    {},
  ]) {
    const reply = await user.post('/tts/sample', { ...BODY, ...sample });
    assert.equal(reply.status, 400);
  }
});

test('reading is rationed by its length, for each account', async () => {
  const [user, other] = [await newAccount(standIn), await newAccount(standIn)];
  const read = (client, text) =>
    client.post('/tts/reading', { ...BODY, text, brief: true });
  for (let count = 0; count < 60; count++) {
    assert.equal((await read(user, `好${' '.repeat(4999)}`)).status, 200);
  }
  assert.equal((await read(user, '好')).code, 'rate_limited');
  assert.equal((await read(other, '好')).status, 200);
});
