import { Worker } from 'node:worker_threads';

let engine;
let running;

const reply = (type, value) => process.send({ type, value });

const handlers = {
  async open({ module, options }) {
    const { default: open } = await import(module);
    engine = await open(options);
  },
  call({ method, input }) {
    running = new AbortController();
    return engine[method](input, {
      signal: running.signal,
      update: value => reply('update', value),
    });
  },
};

process.on('message', async message => {
  if (message.type === 'abort') {
    running.abort();
    return;
  }
  try {
    reply('result', await handlers[message.type](message));
  } catch (error) {
    const { code, status, stack } = error;
    reply('error', {
      message: error.message ?? String(error),
      code,
      status,
      stack,
    });
  }
});

// Ctrl-C reaches the whole process group, but the server decides when engines end.
process.on('SIGINT', () => {});
process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
new Worker(new URL('./watchdog.js', import.meta.url), {
  workerData: Number(process.argv[3]),
}).unref();
