import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { test } from 'node:test';
import { execa } from 'execa';
import pino from 'pino';
import { until } from '../../testing/client.js';
import { createEngineHost } from './index.js';

const module = new URL('./testing/engine.js', import.meta.url);

function startHost(t, more) {
  const log = pino({ enabled: false });
  const host = createEngineHost({ name: 'test', module, log, ...more });
  t.after(host.stop);
  return host;
}

function untilGone(pid) {
  const state = () =>
    execa('ps', ['-o', 'stat=', '-p', pid], { reject: false });
  return until(async () => !/^\s*[^Z\s]/.test((await state()).stdout));
}

function abortOnceStarted(host, method) {
  const controller = new AbortController();
  return host.call(method, null, {
    signal: controller.signal,
    onUpdate: () => controller.abort(),
  });
}

test('starts at the first call, and passes typed arrays and updates', async t => {
  const host = startHost(t);
  assert.deepEqual(host.pids(), []);
  const updates = [];
  const result = await host.call('double', Float32Array.of(1, 2.5), {
    onUpdate: value => updates.push(value),
  });
  assert.deepEqual(result, Float32Array.of(2, 5));
  assert.deepEqual(updates, ['half']);
});

test('an error keeps its code and leaves the process running', async t => {
  const host = startHost(t);
  await assert.rejects(host.call('fail'), {
    message: 'No good.',
    code: 'bad',
    status: 422,
  });
  assert.ok(host.pids()[0]);
});

test('an engine that cannot load says why and leaves no process', async t => {
  const host = startHost(t, { options: { refuse: 'Wrong model.' } });
  await assert.rejects(host.call('echo'), /Wrong model/);
  assert.deepEqual(host.pids(), []);
});

test('a crash fails only the running call', async t => {
  const host = startHost(t);
  const crashed = host.call('crash');
  const waiting = host.call('echo', 'after');
  await assert.rejects(crashed, { code: 'engine_crashed' });
  assert.equal(await waiting, 'after');
});

test('urgent calls go first without starving the rest', async t => {
  const host = startHost(t);
  const order = [];
  const names = ['running', 'low', 'A', 'B', 'C', 'D'];
  await Promise.all(
    names.map(async name => {
      const priority = name.length === 1 ? 5 : 0;
      order.push(await host.call('echo', name, { priority }));
    }),
  );
  assert.deepEqual(order, ['running', 'A', 'B', 'C', 'low', 'D']);
});

test('an abort reaches a running call and removes a waiting one', async t => {
  const host = startHost(t);
  await host.call('echo');
  const pid = host.pids()[0];
  const running = abortOnceStarted(host, 'waitForAbort');
  const controller = new AbortController();
  const waiting = host.call('crash', null, { signal: controller.signal });
  controller.abort();
  await assert.rejects(waiting, { name: 'AbortError' });
  await assert.rejects(running, { name: 'AbortError' });
  assert.equal(await host.call('echo', 1), 1);
  assert.equal(host.pids()[0], pid);
});

test('an engine that ignores an abort is replaced', async t => {
  const host = startHost(t, { abortGraceMs: 20 });
  await assert.rejects(abortOnceStarted(host, 'block'), { name: 'AbortError' });
  assert.equal(await host.call('echo', 1), 1);
});

test('an idle engine ends, and returns when called', async t => {
  const host = startHost(t, { idleMs: 20 });
  await host.call('echo');
  await untilGone(host.pids()[0]);
  assert.equal(await host.call('echo', 1), 1);
});

test('stopping fails running, waiting and later calls', async t => {
  const host = startHost(t);
  const calls = [
    host.call('block', null, { onUpdate: host.stop }),
    host.call('echo'),
  ];
  const stopped = { code: 'engine_stopped' };
  await Promise.all(calls.map(call => assert.rejects(call, stopped)));
  await assert.rejects(host.call('echo'), stopped);
});

test('a busy engine ends when the server is killed', async () => {
  const script = `
    import { createEngineHost } from ${JSON.stringify(import.meta.resolve('./index.js'))};
    const host = createEngineHost({ name: 'test', module: ${JSON.stringify(module)} });
    host.call('block', null, { onUpdate: () => process.stdout.write(String(host.pids()[0])) });`;
  const server = spawn(process.execPath, ['--input-type=module', '-e', script]);
  const pid = String(await once(server.stdout, 'data'));
  assert.match(pid, /^\d+$/);
  server.kill('SIGKILL');
  await untilGone(pid);
});

test('a pool starts a second process only when the first is busy', async t => {
  const host = startHost(t, { processes: 2 });
  await host.call('echo');
  await host.call('echo');
  assert.equal(host.pids().length, 1);
  const controller = new AbortController();
  const busy = host.call('waitForAbort', null, { signal: controller.signal });
  assert.equal(await host.call('echo', 'beside'), 'beside');
  assert.equal(host.pids().length, 2);
  controller.abort();
  await assert.rejects(busy, { name: 'AbortError' });
});

test('a rest lets the running call finish, and the next starts afresh', async t => {
  const host = startHost(t);
  await host.load();
  const [pid] = host.pids();
  const running = host.call('echo', 1);
  host.rest();
  assert.deepEqual([await running, await host.call('echo', 2)], [1, 2]);
  assert.notEqual(host.pids()[0], pid);
});
