// The system's FFmpeg behind the library's interface. As in the library, a
// failure is a return code and never a rejection. A phone's own encoders are
// missing here, as they are on a phone that refuses a size.
const { spawn } = require('node:child_process');
const { once } = require('node:events');

const running = new Map();
let lastId = 0;

function start(program, args, onStatistics) {
  if (!args.every(arg => typeof arg === 'string')) {
    throw new TypeError('The native side reads each argument as a string');
  }
  const id = ++lastId;
  const progress = onStatistics ? ['-progress', 'pipe:3'] : [];
  const child = spawn(program, [...progress, ...args], {
    stdio: ['ignore', 'pipe', 'pipe', 'pipe'],
  });
  let output = '';
  child.stdout.on('data', data => (output += data));
  child.stderr.on('data', data => (output += data));
  child.stdio[3].on('data', data =>
    onStatistics({
      getSessionId: () => id,
      getTime: () => Number(/out_time_us=(\d+)/.exec(data)?.[1] ?? 0) / 1000,
    }),
  );
  running.set(id, child);
  const session = {
    getSessionId: () => id,
    getOutput: async () => output,
    getReturnCode: async () => ({ getValue: () => child.exitCode ?? 255 }),
  };
  return { session, ended: once(child, 'close').then(() => session) };
}

module.exports = {
  FFmpegKit: {
    executeWithArgumentsAsync: jest.fn(
      async (args, onComplete, onLog, onStatistics) => {
        const { session, ended } = start('ffmpeg', args, onStatistics);
        ended.then(onComplete);
        return session;
      },
    ),
    async cancel(id) {
      if (id === undefined) {
        throw new Error('Without an id, the library cancels every session');
      }
      running.get(id).kill('SIGINT');
    },
  },
  FFprobeKit: { executeWithArguments: args => start('ffprobe', args).ended },
  FFmpegKitConfig: {
    setLogRedirectionStrategy() {},
    setFontDirectoryList: jest.fn(async () => {}),
  },
  LogRedirectionStrategy: { NEVER_PRINT_LOGS: 4 },
  ReturnCode: { isSuccess: code => code.getValue() === 0 },
};
