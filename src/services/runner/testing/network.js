// The phone's side of the wire: real requests to the stand-in, which can lose any of them.
import { AxiosError, CanceledError } from 'axios';
import { FileSystem } from 'react-native-file-access';
import { http } from '../../../api/http';

const fs = process.getBuiltinModule('node:fs');
const nodeHttp = process.getBuiltinModule('node:http');

const BOUNDARY = 'part';
const agent = new nodeHttp.Agent({ keepAlive: true });
const isStream = url => url.endsWith('/stream');

// As React Native's, which sends a file by its address.
global.FormData = class extends FormData {
  parts = [];
  append(name, value) {
    this.parts.push([name, value]);
  }
};

const multipart = ({ parts }) =>
  Buffer.concat(
    [
      ...parts.flatMap(([name, value]) => [
        `--${BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"`,
        value.uri ? `; filename="${value.name}"\r\n\r\n` : '\r\n\r\n',
        value.uri ? fs.readFileSync(value.uri.replace('file://', '')) : value,
        '\r\n',
      ]),
      `--${BOUNDARY}--\r\n`,
    ].map(piece => Buffer.from(piece)),
  );

const openStreams = new Set();
const underWay = new Set();
let fault = null;

export const network = {
  /** `how`: loseRequest, loseReply or serverFault. `which`: writes, or all. */
  spoil(how, which, times) {
    fault = { how, which, times };
    if (which === 'all') {
      network.cutStreams();
    }
  },
  mend: () => (fault = null),
  cutStreams: () => openStreams.forEach(request => request.destroy()),
  /** What has left the phone is dealt with, even if nobody waits for it any more. */
  drained: () => Promise.allSettled([...underWay]),
  isBusy: () => underWay.size > 0,
  close: () => agent.destroy(),
};

function deliver({ url, method, headers, body, signal, onText }) {
  return new Promise((resolve, reject) => {
    const request = nodeHttp.request(url, { method, headers, agent }, reply => {
      const chunks = [];
      reply.on('data', chunk => {
        chunks.push(chunk);
        onText?.(Buffer.concat(chunks).toString());
      });
      reply.on('error', reject).on('end', () =>
        resolve({
          status: reply.statusCode,
          headers: reply.headers,
          bytes: Buffer.concat(chunks),
        }),
      );
    });
    request.on('error', reject).end(body);
    if (isStream(url)) {
      openStreams.add(request);
      request.on('close', () => openStreams.delete(request));
      signal.addEventListener('abort', () => request.destroy());
    }
  });
}

async function exchange(request) {
  const { url, method, signal } = request;
  const isSpoilt =
    fault?.times > 0 &&
    !url.includes('/auth/') &&
    (fault.which === 'all' || method !== 'GET');
  const how = isSpoilt && fault.times-- && fault.how;
  if (how === 'serverFault') {
    return { status: 500, bytes: Buffer.from('{"code":"internal_error"}') };
  }
  if (how === 'loseRequest' || (how && isStream(url))) {
    throw new Error('The request was lost');
  }
  const delivery = deliver(request);
  if (!isStream(url)) {
    underWay.add(delivery);
    Promise.allSettled([delivery]).then(() => underWay.delete(delivery));
  }
  const reply = await new Promise((resolve, reject) => {
    const abandon = () => reject(new CanceledError());
    signal.addEventListener('abort', abandon);
    delivery
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', abandon));
  });
  if (how === 'loseReply') {
    throw new Error('The reply was lost');
  }
  return reply;
}

http.defaults.adapter = async config => {
  const { data, signal, onDownloadProgress } = config;
  const isForm = Boolean(data?.parts);
  const { status, bytes } = await exchange({
    url: http.getUri(config),
    method: config.method.toUpperCase(),
    headers: {
      ...config.headers.toJSON(),
      ...(isForm && {
        'Content-Type': `multipart/form-data; boundary=${BOUNDARY}`,
      }),
    },
    body: isForm ? multipart(data) : data,
    signal,
    onText:
      onDownloadProgress &&
      (responseText =>
        onDownloadProgress({ event: { target: { responseText } } })),
  }).catch(error => {
    throw new AxiosError(error.message, AxiosError.ERR_NETWORK, config);
  });
  const response = { status, data: bytes.toString(), headers: {}, config };
  if (status >= 400) {
    throw new AxiosError('Refused', undefined, config, undefined, response);
  }
  return response;
};

// Not a jest.fn, which would keep every call.
FileSystem.fetchManaged = (url, { path, method = 'GET', ...request }) => {
  const control = new AbortController();
  const { signal } = control;
  const result = exchange({ url, method, signal, ...request }).then(reply => {
    fs.writeFileSync(path, reply.bytes);
    const getHeader = name => reply.headers[name.toLowerCase()];
    return { status: reply.status, getHeader };
  });
  return { result, cancel: () => control.abort() };
};
