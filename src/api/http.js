import axios from 'axios';
import { Failure } from '../../core/failures';
import { useSession } from '../stores/session';

const TIMEOUT_MS = 60000;

let accountScope = new AbortController();
let onErased = () => {};

export function whenAccountIsErased(listener) {
  onErased = listener;
}

/** Ends every request made so far, so that none outlives its account. */
export function cancelRequests() {
  accountScope.abort();
  accountScope = new AbortController();
}

/** The address, headers and signal for a call; throws if it cannot be made now. */
export function prepareRequest({
  anonymous = false,
  serverUrl = useSession.getState().serverUrl,
} = {}) {
  const { token, online } = useSession.getState();
  if (!anonymous && !token) {
    throw new Failure('sign_in_needed');
  }
  if (!online) {
    throw new Failure('offline');
  }
  if (!serverUrl) {
    throw new Failure('no_server');
  }
  return {
    serverUrl,
    headers: anonymous ? {} : { Authorization: `Bearer ${token}` },
    signal: accountScope.signal,
  };
}

/** The one place where an answer of 400 or above becomes a `Failure`. */
export function failureFromAnswer(status, body, authorization) {
  const details = parseErrorBody(body);
  if (status === 401 && authorization) {
    // A late answer to an old token must not end a newer sign-in.
    if (authorization === `Bearer ${useSession.getState().token}`) {
      useSession.setState({ token: null });
      if (details.erased) {
        onErased();
      }
    }
    return new Failure('sign_in_needed', undefined, { status });
  }
  return new Failure(details.code ?? 'server_fault', details.message, {
    status,
    details,
  });
}

export function failureFromNoAnswer(cause, signal) {
  if (signal?.aborted) {
    return new Failure('cancelled');
  }
  const code = useSession.getState().online ? 'unreachable' : 'offline';
  return new Failure(code, undefined, { cause });
}

function parseErrorBody(body) {
  try {
    return (typeof body === 'string' ? JSON.parse(body) : body) ?? {};
  } catch {
    // A proxy's error page is not ours to read.
    return {};
  }
}

/** Every call rejects with a `Failure`. Pass `anonymous: true` to send no token. */
export const http = axios.create({ timeout: TIMEOUT_MS });

http.interceptors.request.use(config => {
  const { serverUrl, headers, signal } = prepareRequest(config);
  config.headers.set(headers);
  return { ...config, baseURL: serverUrl, signal: config.signal ?? signal };
});

http.interceptors.response.use(undefined, error => {
  if (!axios.isAxiosError(error) && !axios.isCancel(error)) {
    throw error;
  }
  const { response, config } = error;
  throw response?.status >= 400
    ? failureFromAnswer(
        response.status,
        response.data,
        config.headers.get('Authorization'),
      )
    : failureFromNoAnswer(error, config?.signal);
});
