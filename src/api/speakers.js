import { endpoints } from './endpoints';
import { http } from './http';

/** The job's turns, `[{start, end, speaker}]`, or null while the server is still at work. */
export async function postSpeakers(jobId, count, signal) {
  const { status, data } = await http.post(
    endpoints.jobSpeakers(jobId),
    count ? { count } : {},
    { signal },
  );
  return status === 202 ? null : data.turns;
}
