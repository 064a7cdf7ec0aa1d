import { addAbortListener } from 'node:events';
import { HubUnreachable, ModelUnavailable } from './errors.js';

const CHOOSE_AGAIN_MS = 30_000;

function unlessAborted(promise, signal) {
  return new Promise((resolve, reject) => {
    const listening = addAbortListener(signal, () => reject(signal.reason));
    promise.then(resolve, reject).finally(() => listening[Symbol.dispose]());
  });
}

export function createModelChoice({
  store,
  log,
  candidates,
  open,
  chooseAgainMs = CHOOSE_AGAIN_MS,
}) {
  const stopping = new AbortController();
  const listeners = new Set();
  let state = { ready: false, model: null, skipped: [] };
  let choosing = null;
  let timer;

  function report(progress) {
    state = { ...state, progress };
    listeners.forEach(listener => listener(progress));
  }

  async function tryCandidate(model) {
    const { signal } = stopping;
    const folder = await store.ensure(model, { onProgress: report, signal });
    state = { ...state, progress: undefined };
    try {
      return { model, folder, opened: await open(model, folder, report) };
    } catch (error) {
      signal.throwIfAborted();
      throw error instanceof HubUnreachable
        ? error
        : new ModelUnavailable(`failed its self-check: ${error.message}`);
    }
  }

  async function firstUsable() {
    const skipped = [];
    for (const model of candidates) {
      state = { ready: false, model: null, skipped: [...skipped] };
      try {
        const chosen = await tryCandidate(model);
        state = { ready: true, model: model.id, skipped };
        return chosen;
      } catch (error) {
        if (!(error instanceof ModelUnavailable)) {
          throw error;
        }
        log.info(`Not using ${model.id}: ${error.message}`);
        skipped.push({ id: model.id, why: error.message });
      }
    }
    state = { ready: false, model: null, skipped };
    throw new ModelUnavailable(
      skipped.map(({ id, why }) => `${id}: ${why}`).join('; '),
    );
  }

  function onFailure(error) {
    state = { ...state, progress: undefined, problem: error.message };
    // A verdict on every candidate is final. A lost connection or a full disk is not.
    if (!(error instanceof ModelUnavailable)) {
      choosing = null;
    }
    if (error instanceof HubUnreachable) {
      timer = setTimeout(start, chooseAgainMs).unref();
    }
    throw error;
  }

  async function choose(onProgress, signal) {
    stopping.signal.throwIfAborted();
    clearTimeout(timer);
    choosing ??= firstUsable().catch(onFailure);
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
          : {
              ready: false,
              model: model.id,
              skipped,
              onFirstUse: true,
            };
        return;
      }
      skipped.push({ id: model.id, why });
    }
  }

  function stop() {
    clearTimeout(timer);
    stopping.abort();
  }

  return { choose, start, preview, stop, status: () => state };
}
