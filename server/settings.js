import { availableParallelism } from 'node:os';
import path from 'node:path';
import envPaths from 'env-paths';

const FOLDERS = envPaths('cantonese-transcription', { suffix: '' });
const BUILT_APP = path.join(import.meta.dirname, '..', 'web', 'dist');
const MAX_DEFAULT_THREADS = 8;
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];

// docs/server.md describes each setting. An empty value counts as unset.
export function readSettings(env = process.env) {
  const text = name => env[name]?.trim() || undefined;
  const folder = (name, fallback) => path.resolve(text(name) ?? fallback);
  const checked = (name, isValid, expected) => {
    const value = text(name);
    if (value !== undefined && !isValid(value)) {
      throw new Error(`${name} must be ${expected}, not "${value}".`);
    }
    return value;
  };
  const integer = (name, min, max, fallback) =>
    Number(
      checked(
        name,
        value => /^\d+$/.test(value) && value >= min && value <= max,
        `a whole number from ${min} to ${max}`,
      ) ?? fallback,
    );
  const choice = (name, options) =>
    checked(name, value => options.includes(value), options.join(' or '));
  const pin = (name, kinds) =>
    text(name) === 'auto' ? undefined : choice(name, ['auto', ...kinds]);
  const hubUrl = text('HF_ENDPOINT') ?? 'https://huggingface.co';
  // The value is not repeated, since it may hold a password.
  if (!/^https?:$/.test(URL.parse(hubUrl)?.protocol)) {
    throw new Error('HF_ENDPOINT must be an http or https address.');
  }

  return {
    host: text('HOST') ?? '127.0.0.1',
    port: integer('PORT', 0, 65535, 8730),
    trustedProxies: text('TRUSTED_PROXIES'),
    dataDir: folder('DATA_DIR', FOLDERS.data),
    modelsDir: folder('MODELS_DIR', path.join(FOLDERS.cache, 'models')),
    toolsDir: path.join(FOLDERS.cache, 'tools'),
    webDir: folder('WEB_DIR', BUILT_APP),
    databaseUrl: text('DATABASE_URL'),
    operatorToken: text('OPERATOR_TOKEN'),
    paymentNote: text('PAYMENT_NOTE'),
    starterCredits: integer('STARTER_CREDITS', 0, 1_000_000, 0),
    isSignUpOpen: choice('SIGN_UP', ['open', 'closed']) !== 'closed',
    logLevel: choice('LOG_LEVEL', LOG_LEVELS) ?? 'info',
    threads: integer(
      'THREADS',
      1,
      256,
      Math.min(availableParallelism(), MAX_DEFAULT_THREADS),
    ),
    cores: integer('THREADS', 1, 256, availableParallelism()),
    recogniser: pin('RECOGNISER', ['sensevoice', 'whisper']),
    speakerModel: pin('SPEAKER_MODEL', ['camplusplus', 'whisper']),
    languageModel: pin('LANGUAGE_MODEL', ['qwen3.5-4b', 'smollm3-3b', 'none']),
    summariser: pin('SUMMARISER', ['quoted']),
    hubUrl: hubUrl.replace(/\/+$/, ''),
    hubOffline: choice('HF_HUB_OFFLINE', ['0', '1']) === '1',
    ffmpeg: text('FFMPEG') ?? 'ffmpeg',
    ytDlp: text('YT_DLP'),
    ytDlpProxy: text('YT_DLP_PROXY'),
    ytDlpArgs: text('YT_DLP_ARGS'),
  };
}

export const addressOf = ({ host, port }) =>
  `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
