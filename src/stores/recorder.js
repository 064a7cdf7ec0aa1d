import { create } from 'zustand';

export const METER_BARS = 36;

/**
 * `phase`: idle, starting, recording or saving. `trouble` is why no sound is
 * coming in: paused, interrupted, lost or silent. After a recording that had
 * to end by itself, `error` says why and `jobId` stays.
 */
export const IDLE_RECORDER = {
  phase: 'idle',
  jobId: null,
  seconds: 0,
  levels: Array(METER_BARS).fill(0),
  trouble: null,
  error: null,
};

export const useRecorder = create(() => IDLE_RECORDER);

/** A selector: whether the microphone is feeding this job. */
export const isRecording =
  id =>
  ({ jobId, phase }) =>
    jobId === id && phase === 'recording';
