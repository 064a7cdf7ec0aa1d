// The real command line, run as a child process.
import path from 'node:path';
import { execa } from 'execa';
import { readOperatorToken } from '../features/operator/token.js';
import { until } from './client.js';

const CLI = path.join(import.meta.dirname, '..', 'cli.js');
// Whatever the caller's own shell has set, this never touches their server.
const ISOLATED = {
  HOST: '127.0.0.1',
  PORT: '0',
  DATABASE_URL: '',
  OPERATOR_TOKEN: '',
};

export const runCommand = (args, env) =>
  execa(process.execPath, [CLI, ...args], {
    env: { ...ISOLATED, ...env },
    reject: false,
  });

/**
 * Runs `serve` with these settings, which must include DATA_DIR. Resolves once
 * it listens, to `{url, operatorToken, pid, printed, stop()}`. `stop()` presses
 * Ctrl-C and resolves to the exit code.
 */
export async function startRealServer(env, ...flags) {
  const child = runCommand(['serve', ...flags], env);
  const server = { pid: child.pid, printed: '' };
  let ended;
  child.then(result => (ended = result));
  child.stdout.on('data', text => (server.printed += text));
  [, server.url] = await until(() => {
    if (ended) {
      throw new Error(`The server did not start: ${ended.stderr}`);
    }
    return /Listening on (\S+)/.exec(server.printed);
  }).catch(error => {
    // Left running, it would keep the caller's process from ending.
    child.kill('SIGKILL');
    throw error;
  });
  server.operatorToken = await readOperatorToken({ dataDir: env.DATA_DIR });
  server.stop = async () => {
    child.kill('SIGINT');
    return (await child).exitCode;
  };
  return server;
}
