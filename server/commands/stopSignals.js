const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const SHUTDOWN_LIMIT_MS = 15_000;

// Runs `close` once, however many signals come: npm passes on a Ctrl-C that the
// terminal has already delivered.
export function closeOnSignal(log, close) {
  let closing;
  async function shutDown() {
    setTimeout(() => {
      log.error('Shutdown took too long');
      process.exit(1);
    }, SHUTDOWN_LIMIT_MS);
    try {
      await close();
      process.exit(0);
    } catch (err) {
      log.error({ err }, 'Shutdown failed');
      process.exit(1);
    }
  }
  for (const signal of SIGNALS) {
    process.on(signal, () => (closing ??= shutDown()));
  }
}
