import { create } from 'zustand';

/** `{jobId, url, error}` of a link that the server would not take, until Home has shown it. */
export const useRefusedLink = create(() => ({ refusal: null }));
