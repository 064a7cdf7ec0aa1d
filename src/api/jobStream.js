import { createParser } from 'eventsource-parser';
import { Failure } from '../../core/failures';
import { after } from '../utils/clock';
import { endpoints } from './endpoints';
import { http } from './http';

// The server sends a heartbeat every 10 seconds.
const SILENCE_MS = 25000;
// The request keeps all the text it has read, so a long stream is opened afresh.
const MOST_CHARACTERS = 1e6;

/**
 * Yields `{job, segments, cursor}` for each whole batch after `cursor`, and
 * `{draft}` between them. Ends when the stream does, and throws when it breaks
 * or goes silent.
 */
export async function* streamChanges(jobId, cursor, signal) {
  const request = new AbortController();
  const close = () => request.abort();
  const batches = [];
  let segments = [];
  let read = 0;
  let ending = null;
  let endWatch = () => {};
  let wake = () => {};
  const end = error => {
    ending ??= { error };
    wake();
  };

  const parser = createParser({
    onEvent({ event, id, data }) {
      if (event === 'segment') {
        segments.push(JSON.parse(data));
      } else if (event === 'draft') {
        batches.push({ draft: JSON.parse(data) });
      } else if (event === 'job') {
        batches.push({ job: JSON.parse(data), segments, cursor: Number(id) });
        segments = [];
      }
    },
  });
  const take = text => {
    endWatch();
    if (ending) {
      return;
    }
    endWatch = after(SILENCE_MS, () => end(new Failure('unreachable')));
    parser.feed(text.slice(read));
    read = Math.max(read, text.length);
    if (read > MOST_CHARACTERS && batches.length > 0) {
      end();
    }
    wake();
  };

  take('');
  signal.addEventListener('abort', close);
  http
    .get(endpoints.jobStream(jobId), {
      signal: request.signal,
      timeout: 0,
      responseType: 'text',
      headers: { Accept: 'text/event-stream', 'Last-Event-ID': String(cursor) },
      onDownloadProgress: ({ event }) => take(event.target.responseText),
    })
    .then(({ data }) => take(data))
    .then(() => end(), end);

  try {
    while (batches.length > 0 || !ending) {
      if (batches.length > 0) {
        yield batches.shift();
      } else {
        await new Promise(resolve => (wake = resolve));
      }
    }
    if (ending.error) {
      throw ending.error;
    }
  } finally {
    end();
    endWatch();
    signal.removeEventListener('abort', close);
    close();
  }
}
