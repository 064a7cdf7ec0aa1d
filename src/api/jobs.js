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

export const postSegment = async (form, signal) =>
  (
    await http.post(endpoints.segments, form, {
      signal,
      timeout: PATIENT_MS,
      headers: {
        'Content-Type': 'multipart/form-data',
        Prefer: 'respond-async',
      },
    })
  ).data.segment;

export const fetchChanges = async (jobId, after, signal) =>
  (await http.get(endpoints.jobSegments(jobId), { params: { after }, signal }))
    .data;

export const postRetry = (jobId, indexes) =>
  http.post(endpoints.jobRetry(jobId), { indexes });

export const postStop = jobId => http.post(endpoints.jobStop(jobId), {});

export const deleteServerJob = jobId => http.delete(endpoints.job(jobId));
