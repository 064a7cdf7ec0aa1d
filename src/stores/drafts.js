import { create } from 'zustand';

/** `{[jobId]: {[index]: text}}`: the words so far of segments that are being heard. */
export const useDrafts = create(() => ({}));

export const showDraft = (jobId, { index, text }) =>
  useDrafts.setState(jobs => ({ [jobId]: { ...jobs[jobId], [index]: text } }));

/** Drops those of `indexes`, or all of the job's. */
export function dropDrafts(jobId, indexes) {
  const { [jobId]: drafts, ...others } = useDrafts.getState();
  if (drafts) {
    const kept = Object.entries(drafts).filter(
      ([index]) => indexes && !indexes.includes(Number(index)),
    );
    const own = kept.length > 0 && { [jobId]: Object.fromEntries(kept) };
    useDrafts.setState({ ...others, ...own }, true);
  }
}
