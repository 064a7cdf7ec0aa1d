import { addAbortListener } from 'node:events';
import { HubUnreachable, ModelUnavailable } from './errors.js';

const CHOOSE_AGAIN_MS = 30_000;

function unlessAborted(promise, signal) {
  return new Promise((resolve, reject) => {
    const listening = addAbortListener(signal, () => reject(signal.reason));
    promise.then(resolve, reject).finally(() => listening[Symbol.dispose]());
  });
}

/**
 * Takes the first candidate that is present or downloads, and that `open` accepts. While the hub
 * is unreachable it makes do with a later one that is already here, and keeps asking for the better.
 */
export function createModelChoice({
  store,
  log,
  candidates,
  open,
  onReplaced,
  chooseAgainMs = CHOOSE_AGAIN_MS,
}) {
  const stopping = new AbortController();
  const listeners = new Set();
  const verdicts = new Map();
  let state = { ready: false, model: null, skipped: [] };
  let running = null;
  let choosing = null;
  let timer;

  function report(progress) {
    state = { ...state, progress };
    listeners.forEach(listener => listener(progress));
  }

  // A way of working that has no files is never settled for: it would win every outage.
  async function onHandAfter(model) {
    const lesser = candidates.slice(candidates.indexOf(model) + 1);
    const present = await Promise.all(lesser.map(store.has));
    return lesser.filter(
      (other, i) => present[i] && other.files.length && !verdicts.has(other),
    );
  }

  async function tryCandidate(model, once) {
    const { signal } = stopping;
    const options = { onProgress: report, signal, once };
    const folder = await store.ensure(model, options);
    state = { ...state, progress: undefined };
    try {
      return { model, folder, opened: await open(model, folder, report) };
    } catch (error) {
      signal.throwIfAborted();
      throw error instanceof HubUnreachable || error instanceof ModelUnavailable
        ? error
        : new ModelUnavailable(`failed its trial: ${error.message}`);
    }
  }

  async function firstUsable() {
    const skipped = [];
    let outage = null;
    for (const model of candidates) {
      if (verdicts.has(model)) {
        skipped.push({ id: model.id, why: verdicts.get(model) });
      } else if (!outage || outage.onHand.includes(model)) {
        state = running ? state : { ...state, skipped: [...skipped] };
        const onHand = await onHandAfter(model);
        try {
          const chosen =
            model === running?.model
              ? running
              : await tryCandidate(model, onHand.length > 0);
          return { chosen, skipped, outage };
        } catch (error) {
          if (error instanceof HubUnreachable) {
            outage ??= { error, onHand };
          } else if (error instanceof ModelUnavailable) {
            log.info(`Not using ${model.id}: ${error.message}`);
            verdicts.set(model, error.message);
          } else {
            throw error;
          }
          skipped.push({ id: model.id, why: error.message });
        }
      }
    }
    if (outage) {
      throw outage.error;
    }
    state = { ...state, skipped };
    throw new ModelUnavailable(
      skipped.map(({ id, why }) => `${id}: ${why}`).join('; '),
    );
  }

  function later(work) {
    if (!stopping.signal.aborted) {
      timer = setTimeout(work, chooseAgainMs).unref();
    }
  }

  function take({ chosen, skipped, outage }) {
    const replaced = running;
    running = chosen;
    state = { ready: true, model: chosen.model.id, skipped };
    if (replaced && replaced !== chosen) {
      onReplaced?.(replaced);
    }
    if (outage) {
      later(moveUp);
    }
    return chosen;
  }

  function moveUp() {
    firstUsable().then(take, error => {
      state = { ...state, progress: undefined };
      log.debug(`No better model yet: ${error.message}`);
      later(moveUp);
    });
  }

  function onFailure(error) {
    state = { ...state, progress: undefined, problem: error.message };
    // A verdict on every candidate is final. A lost connection or a full disk is not.
    if (!(error instanceof ModelUnavailable)) {
      choosing = null;
    }
    if (error instanceof HubUnreachable) {
      later(start);
    }
    throw error;
  }

  async function choose(onProgress, signal) {
    stopping.signal.throwIfAborted();
    if (running) {
      return running;
    }
    if (!choosing) {
      clearTimeout(timer);
      state = { ready: false, model: null, skipped: [] };
      choosing = firstUsable().then(take, onFailure);
    }
    if (onProgress) {
      listeners.add(onProgress);
    }
    try {
      return await (signal ? unlessAborted(choosing, signal) : choosing);
    } finally {
      listeners.delete(onProgress);
    }
  }

  function start() {
    return choose().catch(error => {
      if (!stopping.signal.aborted) {
        log.warn(`No model yet: ${error.message}`);
      }
    });
  }

  async function preview() {
    const skipped = [];
    for (const model of candidates) {
      const why = await store.knownRefusal(model);
      if (!why) {
        state = choosing
          ? state
          : { ready: false, model: model.id, skipped, onFirstUse: true };
        return;
      }
      skipped.push({ id: model.id, why });
    }
  }

  function stop() {
    clearTimeout(timer);
    stopping.abort();
  }

  return {
    choose,
    start,
    preview,
    stop,
    running: () => running,
    status: () => state,
  };
}
