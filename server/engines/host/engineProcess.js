import { fork } from 'node:child_process';
import { constants, setPriority } from 'node:os';

const CHILD = new URL('./child.js', import.meta.url);
const STDERR_KEPT = 2000;

/** One life of an engine's process. It answers one message at a time. */
export function startEngineProcess({
  name,
  module,
  options,
  log,
  env,
  background,
}) {
  const child = fork(CHILD, [name, String(process.pid)], {
    serialization: 'advanced',
    execArgv: [],
    env: { ...process.env, ...env },
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
  });
  // At once, since on Linux only threads that start later inherit it.
  if (background && child.pid) {
    setPriority(child.pid, constants.priority.PRIORITY_LOW);
  }
  const ended = Promise.withResolvers();
  let pending = null;
  let alive = true;
  let killReason = null;
  let stderr = '';

  child.stderr.setEncoding('utf8').on('data', text => {
    stderr = (stderr + text).slice(-STDERR_KEPT);
  });
  child.on('message', ({ type, value }) => {
    if (type === 'update') {
      pending.onUpdate(value);
    } else if (type === 'result') {
      pending.resolve(value);
    } else {
      pending.reject(Object.assign(new Error(value.message), value));
    }
  });
  // A failed start or a broken channel; `close` follows and reports it.
  child.on('error', error => {
    stderr += `\n${error.message}`;
    child.kill('SIGKILL');
  });
  child.on('exit', () => {
    alive = false;
  });
  child.on('close', (exitCode, signal) => {
    alive = false;
    const message = `The ${name} engine ended unexpectedly (${signal ?? `exit code ${exitCode}`}).`;
    if (!killReason) {
      log.error({ stderr }, message);
    }
    pending?.reject(
      killReason ??
        Object.assign(new Error(message), { code: 'engine_crashed' }),
    );
    ended.resolve();
  });

  function ask(message, onUpdate) {
    pending = { ...Promise.withResolvers(), onUpdate };
    child.send(message);
    return pending.promise;
  }

  // Engines hold nothing that needs saving, and may be deep in native code.
  function kill(reason = new Error(`The ${name} engine was ended.`)) {
    alive = false;
    killReason ??= reason;
    child.kill('SIGKILL');
    return ended.promise;
  }

  const opened = ask({
    type: 'open',
    module: String(module),
    options,
  }).catch(async error => {
    await kill();
    throw error;
  });

  return {
    pid: child.pid,
    opened,
    isAlive: () => alive,
    call: (method, input, onUpdate) =>
      ask({ type: 'call', method, input }, onUpdate),
    abort: () => child.send({ type: 'abort' }),
    kill,
  };
}
