import { once } from 'node:events';

export default async function open({ refuse } = {}) {
  if (refuse) {
    throw new Error(refuse);
  }
  return {
    double(samples, { update }) {
      update('half');
      return samples.map(sample => sample * 2);
    },
    echo: value => value,
    fail() {
      throw Object.assign(new Error('No good.'), { code: 'bad', status: 422 });
    },
    crash: () => process.exit(3),
    async waitForAbort(_, { signal, update }) {
      update('started');
      await once(signal, 'abort');
    },
    async block(_, { update }) {
      update('started');
      await new Promise(setImmediate);
      Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
    },
  };
}
