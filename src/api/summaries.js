import { fetchHealth } from './account';
import { endpoints } from './endpoints';
import { http } from './http';

// Short, so that the text shows as it is written.
const WAIT_MS = 1500;

/** `{summary}`, or `{progress}` while it is being written. */
export const postSummary = async (request, signal) =>
  (
    await http.post(
      endpoints.summaries,
      { ...request, waitMs: WAIT_MS },
      { signal },
    )
  ).data;

/** The name of what writes summaries: `quoted` where there is no language model. */
export const fetchSummariser = async () =>
  (await fetchHealth()).engines.summary.model;
