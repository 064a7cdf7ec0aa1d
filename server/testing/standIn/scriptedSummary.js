/**
 * The summary engine's twin. It lays out the real quoted summary as a model's, and numbers
 * each, so that no two are the same.
 *
 *   faults.quoteSummaries({unforeseen})  as a server with no language model
 *   faults.failSummary(times = 1)    fails, and is refunded
 *   faults.holdSummaries(on = true)  they wait, half written
 *   summarised                       each `{transcript, format, request}` that it was given
 */
import { EventEmitter, once } from 'node:events';
import { QUOTED } from '../../engines/summary/index.js';
import { quoteSummary } from '../../engines/summary/quoted/index.js';

export function createScriptedSummary() {
  const changes = new EventEmitter().setMaxListeners(0);
  const summarised = [];
  let written = 0;
  let failures = 0;
  let held = false;
  let quoting = null;

  async function summarise(input, { signal, onProgress }) {
    summarised.push(input);
    await onProgress({ stage: 'write', share: 0.5, text: '• 寫到一半' });
    while (held) {
      await once(changes, 'hold', { signal });
    }
    if (failures-- > 0) {
      throw new Error('The summary was scripted to fail');
    }
    const summary = quoteSummary(input);
    if (quoting) {
      return { ...summary, model: QUOTED, quoted: true };
    }
    const text = summary.text.replace(/.*$/, `No. ${++written}`);
    return {
      ...summary,
      text,
      model: 'scripted',
      quoted: false,
      isAsAsked: true,
    };
  }

  function holdSummaries(on = true) {
    held = on;
    changes.emit('hold');
  }

  return {
    status: () => ({
      ready: true,
      model: quoting && !quoting.unforeseen ? QUOTED : 'scripted',
      skipped: [],
    }),
    summarise,
    summarised,
    faults: {
      failSummary: (times = 1) => (failures = times),
      holdSummaries,
      quoteSummaries: (how = {}) => (quoting = how),
    },
    reset() {
      summarised.length = 0;
      failures = 0;
      quoting = null;
      holdSummaries(false);
    },
  };
}
