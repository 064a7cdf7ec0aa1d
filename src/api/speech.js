import { endpoints } from './endpoints';
import { http } from './http';

export const clipEndpoint = endpoints.speechClip;
export const previewEndpoint = endpoints.voicePreview;

const BYTES = { responseType: 'arraybuffer' };

/** Charges once for `refKey`, however often it is sent. Resolves to `{made, parts}`. */
export const postSpeech = async (request, signal) =>
  (await http.post(endpoints.speeches, request, { signal })).data.speech;

/** The server holds a request while it works, and after a while says to ask again. */
async function getHeld(endpoint, options) {
  for (;;) {
    const { status, data } = await http.get(endpoint, options);
    if (status === 200) {
      return data;
    }
  }
}

/** A part's WAV file, once it is made. */
export const getPart = async (refKey, index, signal) =>
  new Uint8Array(
    await getHeld(endpoints.speechPart(refKey, index), { ...BYTES, signal }),
  );

/** `{partsMade, pace}`, once that many `parts` are made. */
export const getProgress = (refKey, parts, signal) =>
  getHeld(endpoints.speech(refKey), { params: { parts }, signal });

/** Also starts the server's speech model, which rests when idle. */
export const getVoices = async () =>
  (await http.get(endpoints.voices)).data.voices;

export const postReading = async (request, options) =>
  (await http.post(endpoints.reading, request, options)).data;

/** A WAV file. */
export const postSample = async (request, signal) =>
  new Uint8Array(
    (await http.post(endpoints.readingSample, request, { ...BYTES, signal }))
      .data,
  );
