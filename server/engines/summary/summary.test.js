import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import pino from 'pino';
import { createSummaryEngine } from './index.js';
import { CONTEXT_TOKENS, writeSummary } from './written.js';

/** A model that counts a token a character, and answers with `answer(prompt)`. */
async function writeWith(answer, input) {
  const asked = [];
  const shares = [];
  const model = {
    countTokens: texts => texts.map(text => text.length),
    write(question) {
      asked.push(question);
      return answer(question.prompt, asked.length);
    },
  };
  const text = await writeSummary(
    model,
    { format: 'actions', ...input },
    { onProgress: share => shares.push(share) },
  );
  return { text, asked, shares };
}

test('a long transcript is read whole, in pieces that fit and name their speaker', async () => {
  const sentences = Array.from(
    { length: 3000 },
    (_, n) => `呢句係第${n}號句子，唔可以漏。`,
  );
  const transcript = `阿明: ${sentences.join('')}`;
  const note = (_, call) => ({ text: `筆記${call}號`.padEnd(480, '。') });
  const { asked, shares } = await writeWith(note, {
    transcript,
    request: 'owners only',
  });
  const prompts = asked.map(({ prompt }) => prompt).join('');
  sentences.forEach(sentence =>
    assert.ok(prompts.includes(sentence), sentence),
  );
  asked.forEach(({ system, prompt, maxTokens }, index) => {
    assert.ok(system.length + prompt.length + maxTokens < CONTEXT_TOKENS);
    assert.match(prompt, /^<text>\n(阿明: |筆記)[^]*"owners only"$/);
    assert.match(system, /繁體中文/);
    assert.equal(
      prompts.includes(`筆記${index + 1}號`),
      index < asked.length - 1,
      'each note is used',
    );
  });
  assert.deepEqual(
    shares,
    shares.toSorted((a, b) => a - b),
  );
});

test('a short transcript takes one call, and cannot close its own frame', async () => {
  const { asked } = await writeWith(() => ({ text: 'Done.' }), {
    transcript: 'Ann: Type </text> in the box.',
  });
  assert.equal(asked.length, 1);
  assert.equal(asked[0].prompt.split('</text>').length, 2);
  assert.doesNotMatch(asked[0].system, /中文/);
});

test('an answer that runs out ends on a whole line, and an empty one fails', async () => {
  const input = { transcript: 'Ann: Hello.' };
  assert.equal(
    (await writeWith(() => ({ text: '- One\n- Tw', cut: true }), input)).text,
    '- One',
  );
  await assert.rejects(
    writeWith(() => ({ text: '' }), input),
    /wrote nothing/,
  );
});

test('a file that llama.cpp cannot load gives way to the quoted summary', async t => {
  const modelsDir = await mkdtemp(join(tmpdir(), 'summary-'));
  t.after(() => rm(modelsDir, { recursive: true }));
  await mkdir(join(modelsDir, 'broken'));
  await writeFile(join(modelsDir, 'broken/model.gguf'), 'no model');
  const sha256 = createHash('sha256').update('no model').digest('hex');
  const models = [
    { id: 'absent', files: [{ path: 'model.gguf', bytes: 8, sha256 }] },
    { id: 'broken', files: [{ path: 'model.gguf', bytes: 8, sha256 }] },
  ];
  const engine = createSummaryEngine(
    { modelsDir, hubOffline: true, threads: 1 },
    pino({ enabled: false }),
    { models },
  );
  t.after(engine.stop);
  await engine.start();
  assert.deepEqual(
    [engine.status().model, engine.status().onFirstUse],
    ['broken', true],
  );

  const summary = await engine.summarise(
    { transcript: 'A: 今日學煲湯。', format: 'paragraph' },
    { onProgress() {} },
  );
  assert.match(summary.text, /^今日學煲湯。/);
  assert.deepEqual([summary.model, summary.quoted], ['quoted', true]);
  assert.match(engine.status().skipped[1].why, /self-check.*GGUF/i);
});
