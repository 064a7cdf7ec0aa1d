import { endpoints } from './endpoints';
import { http } from './http';

/** `{summary}`, or `{progress}` while it is being written. */
export const postSummary = async (request, signal) =>
  (await http.post(endpoints.summaries, request, { signal })).data;
