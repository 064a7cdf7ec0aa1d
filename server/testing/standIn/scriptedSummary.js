/**
 * The summary engine's twin: the real quoted summary, which needs no model.
 *
 *   faults.failSummary(times = 1)    fails, and is refunded
 *   faults.holdSummaries(on = true)  they wait, half written
 *   summarised                       each `{transcript, format, request}` that it was given
 */
import { EventEmitter, once } from 'node:events';
import { quoteSummary } from '../../engines/summary/quoted/index.js';

export function createScriptedSummary() {
  const changes = new EventEmitter().setMaxListeners(0);
  const summarised = [];
  let failures = 0;
  let held = false;

  async function summarise(input, { signal, onProgress }) {
    summarised.push(input);
    await onProgress({ stage: 'write', share: 0.5 });
    while (held) {
      await once(changes, 'hold', { signal });
    }
    if (failures-- > 0) {
      throw new Error('The summary was scripted to fail');
    }
    return { text: quoteSummary(input), model: 'scripted', quoted: true };
  }

  function holdSummaries(on = true) {
    held = on;
    changes.emit('hold');
  }

  return {
    status: () => ({ ready: true, model: 'scripted', skipped: [] }),
    summarise,
    summarised,
    faults: { failSummary: (times = 1) => (failures = times), holdSummaries },
    reset() {
      summarised.length = 0;
      failures = 0;
      holdSummaries(false);
    },
  };
}
