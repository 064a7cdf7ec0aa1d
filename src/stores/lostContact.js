import { create } from 'zustand';

/** `{[jobId]: true}` while a running job's server does not answer. */
export const useLostContact = create(() => ({}));
