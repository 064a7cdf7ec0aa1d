import { createEngineHost } from '../host/index.js';
import { createModelChoice } from './choice.js';
import { createModelStore } from './store.js';
import { cachedTrial } from './trials.js';

function pinned(candidates, pin, name) {
  const chosen = candidates.filter(model => !pin || model.kind === pin);
  if (chosen.length === 0) {
    const kinds = candidates.map(({ kind }) => kind).join(' or ');
    throw new Error(`The ${name} model must be ${kinds}, not "${pin}".`);
  }
  return chosen;
}

export function createHostedModel({
  name,
  settings,
  log,
  candidates,
  pin,
  prepare,
  trial,
  options,
  threads = settings.threads,
  onReplaced,
  ...hosting
}) {
  const hosts = new Set();
  let stopped = false;

  async function open(model, folder, onProgress) {
    await prepare?.(model, onProgress, folder);
    const { module = hosting.module } = model;
    if (!module || stopped) {
      return {};
    }
    const host = createEngineHost({
      ...hosting,
      name,
      log,
      module,
      options: () => ({
        model: { ...model, module: undefined },
        folder,
        threads,
        ...options?.(model),
      }),
    });
    hosts.add(host);
    try {
      await host.load();
      const figures =
        trial && model.files.length > 0
          ? await cachedTrial(trial, host.call, { name, model, folder })
          : undefined;
      return { host, figures };
    } catch (error) {
      await host.stop();
      throw error;
    }
  }

  const choice = createModelChoice({
    store: createModelStore(settings, log),
    log,
    candidates: pinned(candidates, pin, name),
    open,
    onReplaced({ opened }) {
      opened.host?.rest();
      onReplaced?.();
    },
  });

  const handleOf = ({ model, folder, opened }) => ({
    model,
    folder,
    call: opened.host?.call,
    trial: opened.figures,
  });
  const choose = async (onProgress, signal) =>
    handleOf(await choice.choose(onProgress, signal));
  const rest = () => hosts.forEach(host => host.rest());

  return {
    choose,
    chosen: () => choice.running() && handleOf(choice.running()),
    async call(method, input, callOptions) {
      const { call } = await choose(undefined, callOptions?.signal);
      return call(method, input, callOptions);
    },
    async start() {
      await choice.start();
      if (hosting.idleMs) {
        rest();
      }
    },
    preview: choice.preview,
    status: () => ({
      ...choice.status(),
      trial: choice.running()?.opened.figures,
    }),
    rest,
    pids: () => [...hosts].flatMap(host => host.pids()),
    async stop() {
      stopped = true;
      choice.stop();
      await Promise.all([...hosts].map(host => host.stop()));
    },
  };
}
