import { open, rm } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { urlToHttpOptions } from 'node:url';
import { EnvHttpProxyAgent, fetch } from 'undici';
import { sha256Of, sizeOf } from './disk.js';
import { HubUnreachable, ModelUnavailable } from './errors.js';

// The hub answers 401 for a repository that is gated or gone.
const REFUSALS = [401, 403, 404, 410, 451];

// Node's own fetch ignores HTTPS_PROXY. A plain-HTTP hub is a local one.
const dispatcher = new EnvHttpProxyAgent({ httpProxy: '' });

function asUnreachable(error, url, signal) {
  signal?.throwIfAborted();
  const why = error.cause?.code ?? error.cause?.message ?? error.message;
  return new HubUnreachable(`${new URL(url).host} cannot be reached (${why})`);
}

/** Yields the body, telling a broken connection from a failure of the reader. */
async function* bodyOf(response, url, signal) {
  try {
    yield* response.body;
  } catch (error) {
    throw asUnreachable(error, url, signal);
  }
}

async function request(url, offset, signal) {
  const { origin, pathname } = new URL(url);
  const { auth } = urlToHttpOptions(new URL(url));
  const response = await fetch(origin + pathname, {
    headers: {
      'accept-encoding': 'identity',
      range: `bytes=${offset}-`,
      ...(auth && {
        authorization: `Basic ${Buffer.from(auth).toString('base64')}`,
      }),
    },
    dispatcher,
    signal,
  }).catch(error => {
    throw asUnreachable(error, url, signal);
  });
  if (response.ok) {
    return response;
  }
  await response.body?.cancel();
  const answer = `${new URL(url).host} answered ${response.status}`;
  throw REFUSALS.includes(response.status)
    ? new ModelUnavailable(`download refused: ${answer}`)
    : new HubUnreachable(answer);
}

/** Adds what one connection brings to the file at `partPath`. */
async function continueDownload({ url, file, partPath, onBytes, signal }) {
  const offset = await sizeOf(partPath);
  const response = await request(url, offset, signal);
  const resumed = response.status === 206;
  const part = await open(partPath, resumed ? 'a' : 'w');
  let size = resumed ? offset : 0;
  try {
    for await (const chunk of bodyOf(response, url, signal)) {
      await part.appendFile(chunk);
      size += chunk.length;
      onBytes(size);
      if (size > file.bytes) {
        break;
      }
    }
    await part.sync();
  } finally {
    await part.close();
  }
  const offered = resumed
    ? response.headers.get('content-range')?.split('/')[1]
    : response.headers.get('content-length');
  if (size < file.bytes && size === Number(offered)) {
    await rm(partPath);
    throw new ModelUnavailable(
      `the hub's ${file.path} has ${size} bytes, not ${file.bytes}`,
    );
  }
  if (size < file.bytes) {
    throw new HubUnreachable(`the download of ${file.path} ended early`);
  }
}

async function completeDownload(job) {
  const { file, partPath, retryDelaysMs, signal } = job;
  let failures = 0;
  let furthest = await sizeOf(partPath);
  while ((await sizeOf(partPath)) < file.bytes) {
    try {
      await continueDownload(job);
    } catch (error) {
      const size = await sizeOf(partPath);
      // Only attempts that bring nothing new count against the limit.
      failures = size > furthest ? 0 : failures;
      furthest = Math.max(furthest, size);
      if (
        !(error instanceof HubUnreachable) ||
        failures >= retryDelaysMs.length
      ) {
        throw error;
      }
      await sleep(retryDelaysMs[failures++], undefined, { signal });
    }
  }
}

/** Leaves the whole of `file`, with the right checksum, at `partPath`. */
export async function downloadChecked(job) {
  // The first try may have continued a part that was already damaged.
  for (let tries = 0; tries < 2; tries++) {
    await completeDownload(job);
    if ((await sha256Of(job.partPath, job.signal)) === job.file.sha256) {
      return;
    }
    await rm(job.partPath);
  }
  throw new ModelUnavailable(`the hub's ${job.file.path} fails its checksum`);
}
