// Wakes listeners in every process when a transaction commits. A signal may be
// lost, so listeners read the tables, and also on a timer.
import { EventEmitter } from 'node:events';
import { sql } from 'kysely';

const CHANNEL = 'cantonese_signals';
const RECHECK_SEC = 15;

export async function openSignals(connection) {
  const topics = new EventEmitter().setMaxListeners(0);
  const subscription = await connection.listen(
    CHANNEL,
    payload => topics.emit(...JSON.parse(payload)),
    () => topics.eventNames().forEach(topic => topics.emit(topic, 0)),
  );

  function on(topic, listener) {
    topics.on(topic, listener);
    return () => topics.off(topic, listener);
  }

  // Yields `read()` at once, then after each signal or `recheckSec`, until aborted.
  // `topic` may be a list. Signals that come while the caller is busy make one more turn.
  async function* watch(topic, read, { signal, recheckSec = RECHECK_SEC }) {
    let due;
    let resume;
    const wake = () => {
      due = true;
      resume?.();
    };
    const offs = [topic].flat().map(name => on(name, wake));
    const timer = setInterval(wake, recheckSec * 1000);
    signal.addEventListener('abort', wake);
    try {
      do {
        due = false;
        yield await read();
        if (!due && !signal.aborted) {
          await new Promise(resolve => (resume = resolve));
        }
      } while (!signal.aborted);
    } finally {
      offs.forEach(off => off());
      clearInterval(timer);
      signal.removeEventListener('abort', wake);
    }
  }

  return {
    on,
    watch,
    send: (trx, topic, data = 0) =>
      sql`select pg_notify(${CHANNEL}, ${JSON.stringify([topic, data])})`.execute(
        trx,
      ),
    close: () => subscription.close(),
  };
}
