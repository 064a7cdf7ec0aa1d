/**
 * Runs an engine in a child process, so that a native crash or a long
 * computation never touches the server.
 *
 * The engine module's default export loads the model and returns its methods:
 *
 *   export default async function open(options) {
 *     return { async speak(input, {signal, update}) { …; return result; } };
 *   }
 *
 *   const host = createEngineHost({name, module: new URL('./worker.js', import.meta.url), options, log});
 *   await host.call('speak', input, {signal, priority, onUpdate});
 *   await host.stop();
 *
 * - Options, inputs, results and updates are structured clones, so typed arrays
 *   and Buffers pass as they are. A thrown error keeps its `code` and `status`.
 * - `update(value)` reaches `onUpdate` at once: use it for progress and for
 *   streamed results. It is sent when the method next yields to the event loop.
 * - One call runs at a time. The highest `priority` (default 0) goes first, then
 *   the oldest, but every fourth turn goes to the oldest call of any priority.
 *   Split long work into several calls so that others get their turn.
 * - An abort rejects at once and aborts the method's `signal`, which also needs
 *   the event loop. A method still running `abortGraceMs` later is killed.
 * - The process starts at the first call. If it dies, the running call rejects
 *   with code `engine_crashed` and the next call starts another. With `idleMs`
 *   it ends when unused for that long. It never outlives the server.
 * - `env` adds to its environment, and `background: true` lowers its CPU priority.
 * - `host.pid()` is the process's id while there is one. `stop()` is final.
 */
import { startEngineProcess } from './engineProcess.js';
import { createTurns } from './turns.js';

export function createEngineHost({ idleMs, abortGraceMs = 60_000, ...engine }) {
  const turns = createTurns();
  let child = null;
  let busy = false;
  let idleTimer;
  let stopped = null;

  async function run({ method, input, signal, onUpdate }) {
    if (!child?.isAlive()) {
      child = startEngineProcess(engine);
    }
    const current = child;
    await current.opened;
    signal?.throwIfAborted();
    let graceTimer;
    const onAbort = () => {
      current.abort();
      graceTimer = setTimeout(current.kill, abortGraceMs);
    };
    signal?.addEventListener('abort', onAbort);
    try {
      return await current.call(method, input, onUpdate);
    } finally {
      signal?.removeEventListener('abort', onAbort);
      clearTimeout(graceTimer);
    }
  }

  async function drain() {
    busy = true;
    clearTimeout(idleTimer);
    for (let turn = turns.next(); turn; turn = turns.next()) {
      await run(turn).then(turn.resolve, turn.reject);
    }
    busy = false;
    if (idleMs && !stopped) {
      idleTimer = setTimeout(child.kill, idleMs).unref();
    }
  }

  async function call(method, input, { signal, priority = 0, onUpdate } = {}) {
    signal?.throwIfAborted();
    if (stopped) {
      throw stopped;
    }
    const { promise, resolve, reject } = Promise.withResolvers();
    const turn = { method, input, signal, priority, resolve, reject };
    turn.onUpdate = value => signal?.aborted || onUpdate?.(value);
    const onAbort = () => {
      turns.remove(turn);
      reject(signal.reason);
    };
    signal?.addEventListener('abort', onAbort);
    turns.add(turn);
    if (!busy) {
      drain();
    }
    return promise.finally(() => signal?.removeEventListener('abort', onAbort));
  }

  async function stop() {
    stopped ??= Object.assign(
      new Error(`The ${engine.name} engine was stopped.`),
      { code: 'engine_stopped' },
    );
    clearTimeout(idleTimer);
    for (let turn = turns.next(); turn; turn = turns.next()) {
      turn.reject(stopped);
    }
    await child?.kill(stopped);
  }

  return { call, stop, pid: () => (child?.isAlive() ? child.pid : null) };
}
