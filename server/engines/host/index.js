/**
 * Runs an engine in a child process, so that a native crash or a long
 * computation never touches the server. An engine that has a model gets its
 * host from models/index.js.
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
 * - A process runs one call at a time, and up to `processes` (default 1) start as
 *   calls need them. The highest `priority` (default 0) goes first, then the
 *   oldest, but every fourth turn goes to the oldest call of any priority.
 *   Split long work into several calls so that others get their turn.
 * - An abort rejects at once and aborts the method's `signal`, which also needs
 *   the event loop. A method still running `abortGraceMs` later is killed.
 * - The process starts at the first call. If it dies, the running call rejects
 *   with code `engine_crashed` and the next call starts another. With `idleMs`
 *   it ends when unused for that long. It never outlives the server.
 * - `env` adds to its environment, and `background: true` lowers its CPU priority.
 * - `options` and `background` may be functions, asked whenever a process starts.
 * - `load()` starts a process ahead of the first call. `rest()` ends each one
 *   once its call is done, and `stop()` is final. `pids()` lists them.
 */
import { startEngineProcess } from './engineProcess.js';
import { createTurns } from './turns.js';

// A pool's further processes give their memory back.
const SPARE_IDLE_MS = 5 * 60_000;

const valueOf = given => (typeof given === 'function' ? given() : given);

export function createEngineHost({
  processes = 1,
  idleMs,
  abortGraceMs = 60_000,
  options,
  background,
  ...engine
}) {
  const turns = createTurns();
  const lanes = Array.from({ length: processes }, () => ({ busy: false }));
  let stopped = null;

  async function run(lane, { method, input, signal, onUpdate }) {
    if (!lane.child?.isAlive()) {
      lane.child = startEngineProcess({
        ...engine,
        options: valueOf(options),
        background: valueOf(background),
      });
    }
    const { child } = lane;
    await child.opened;
    signal?.throwIfAborted();
    let graceTimer;
    const onAbort = () => {
      child.abort();
      graceTimer = setTimeout(child.kill, abortGraceMs);
    };
    signal?.addEventListener('abort', onAbort);
    try {
      return method && (await child.call(method, input, onUpdate));
    } finally {
      signal?.removeEventListener('abort', onAbort);
      clearTimeout(graceTimer);
    }
  }

  async function drain(lane) {
    lane.busy = true;
    clearTimeout(lane.idleTimer);
    for (let turn = turns.next(); turn; turn = turns.next()) {
      await run(lane, turn).then(turn.resolve, turn.reject);
      if (lane.child === lane.resting) {
        await lane.child.kill();
      }
    }
    lane.busy = false;
    const keptMs = idleMs ?? (lane !== lanes[0] && SPARE_IDLE_MS);
    if (keptMs && !stopped) {
      lane.idleTimer = setTimeout(lane.child.kill, keptMs).unref();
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
    const free = lanes.find(lane => !lane.busy);
    if (free) {
      drain(free);
    }
    return promise.finally(() => signal?.removeEventListener('abort', onAbort));
  }

  function rest() {
    for (const lane of lanes) {
      lane.resting = lane.child;
      if (!lane.busy) {
        lane.child?.kill();
      }
    }
  }

  async function stop() {
    stopped ??= Object.assign(
      new Error(`The ${engine.name} engine was stopped.`),
      { code: 'engine_stopped' },
    );
    for (let turn = turns.next(); turn; turn = turns.next()) {
      turn.reject(stopped);
    }
    lanes.forEach(lane => clearTimeout(lane.idleTimer));
    await Promise.all(lanes.map(lane => lane.child?.kill(stopped)));
  }

  const pids = () =>
    lanes.filter(({ child }) => child?.isAlive()).map(({ child }) => child.pid);

  return {
    call,
    load: () => call(),
    rest,
    stop,
    pids,
  };
}
