import { endpoints } from './endpoints';
import { http, prepareRequest } from './http';

// The server may have to ask the platform, or finish a job's segment, first.
const PATIENT_MS = 120000;

/** `{spoken, targets, missingModel}`, or `{progress}` while the server fetches its models. */
export const fetchLanguages = async () =>
  (await http.get(endpoints.languages)).data;

/** `{url, title, durationSec, ticket, mediaPath}` */
export const postWatch = async url =>
  (await http.post(endpoints.watch, { url }, { timeout: PATIENT_MS })).data;

export const mediaAddress = mediaPath => prepareRequest().serverUrl + mediaPath;

export const postLinkWindow = async (request, signal) =>
  (
    await http.post(endpoints.watchTranslate, request, {
      signal,
      timeout: PATIENT_MS,
    })
  ).data;

export const postAudioWindow = async (form, signal) =>
  (
    await http.post(endpoints.translate, form, {
      signal,
      timeout: PATIENT_MS,
      headers: { 'Content-Type': 'multipart/form-data' },
    })
  ).data;
