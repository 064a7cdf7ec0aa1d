import {
  failureFromAnswer,
  failureFromNoAnswer,
  prepareRequest,
} from '../api/http';
import { fetchToFile, moveFile, readText, removeFile } from './device/files';
import { newId } from './device/ids';

/**
 * Saves an endpoint's answer at `path`, whole or not at all. With `json` it is
 * a POST. Resolves to `{status, getHeader}`; only a 200 leaves a file.
 */
export async function downloadFile(endpoint, path, { json, signal } = {}) {
  const { serverUrl, headers, signal: accountSignal } = prepareRequest();
  const request = { headers, signal: signal ?? accountSignal };
  if (json) {
    request.method = 'POST';
    request.body = JSON.stringify(json);
    headers['Content-Type'] = 'application/json';
  }
  const partial = `${path}.${newId()}.part`;
  try {
    const answer = await fetchToFile(
      serverUrl + endpoint,
      request,
      partial,
    ).catch(error => {
      throw failureFromNoAnswer(error, request.signal);
    });
    if (answer.status >= 400) {
      const body = await readText(partial);
      throw failureFromAnswer(answer.status, body, headers.Authorization);
    }
    if (answer.status === 200) {
      await moveFile(partial, path);
    }
    return answer;
  } finally {
    await removeFile(partial);
  }
}
