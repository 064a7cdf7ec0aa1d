import { http } from './http';

const speechPath = refKey => `/tts/speeches/${refKey}`;

export const clipEndpoint = (refKey, speed) =>
  `${speechPath(refKey)}/clip?speed=${speed}`;

export const previewEndpoint = voiceId => `/voices/${voiceId}/preview`;

/** Charges once for `refKey`, however often it is sent. Resolves to `{made, parts}`. */
export const postSpeech = async (request, signal) =>
  (await http.post('/tts/speeches', request, { signal })).data.speech;

/** A part's WAV file, or null if the server is still making it. */
export async function getPart(refKey, index, signal) {
  const { status, data } = await http.get(
    `${speechPath(refKey)}/parts/${index}`,
    { responseType: 'arraybuffer', signal },
  );
  return status === 200 ? new Uint8Array(data) : null;
}

/** Also starts the server's speech model, which rests when idle. */
export const getVoices = async () => (await http.get('/voices')).data.voices;

export const postReading = async (request, signal) =>
  (await http.post('/tts/reading', request, { signal })).data;
