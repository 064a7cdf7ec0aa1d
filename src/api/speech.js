import { endpoints } from './endpoints';
import { http } from './http';

export const clipEndpoint = endpoints.speechClip;
export const previewEndpoint = endpoints.voicePreview;

/** Charges once for `refKey`, however often it is sent. Resolves to `{made, parts}`. */
export const postSpeech = async (request, signal) =>
  (await http.post(endpoints.speeches, request, { signal })).data.speech;

/** A part's WAV file, or null if the server is still making it. */
export async function getPart(refKey, index, signal) {
  const { status, data } = await http.get(endpoints.speechPart(refKey, index), {
    responseType: 'arraybuffer',
    signal,
  });
  return status === 200 ? new Uint8Array(data) : null;
}

/** Also starts the server's speech model, which rests when idle. */
export const getVoices = async () =>
  (await http.get(endpoints.voices)).data.voices;

export const postReading = async (request, signal) =>
  (await http.post(endpoints.reading, request, { signal })).data;
