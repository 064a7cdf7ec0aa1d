import { endpoints } from './endpoints';
import { http } from './http';

// The server asks the platform before it answers, and an upload may be slow.
const PATIENT_MS = 120000;

export const postLinkJob = async (request, signal) =>
  (
    await http.post(endpoints.linkJobs, request, {
      signal,
      timeout: PATIENT_MS,
    })
  ).data.job;

export const postSegment = (form, signal) =>
  http.post(endpoints.segments, form, {
    signal,
    timeout: PATIENT_MS,
    headers: { 'Content-Type': 'multipart/form-data', Prefer: 'respond-async' },
  });

export const fetchChanges = async (jobId, after, signal) =>
  (await http.get(endpoints.jobSegments(jobId), { params: { after }, signal }))
    .data;

export const postRetry = (jobId, indexes, signal) =>
  http.post(endpoints.jobRetry(jobId), { indexes }, { signal });

export const postStop = (jobId, signal) =>
  http.post(endpoints.jobStop(jobId), {}, { signal });

export const deleteServerJob = (jobId, signal) =>
  http.delete(endpoints.job(jobId), { signal });
