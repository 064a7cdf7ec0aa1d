import { SPEECH_RATE } from './wav.js';

// Segment i covers [30i − 0.5, 30i + 30) seconds of its job; indexes start at 0.

export const SEGMENT_SEC = 30;
export const OVERLAP_SEC = 0.5;

// Audio that runs less than this past a boundary is never charged for.
export const FREE_TAIL_SEC = 0.5;

export const segmentStartSec = index =>
  Math.max(0, index * SEGMENT_SEC - OVERLAP_SEC);

export const segmentEndSec = index => (index + 1) * SEGMENT_SEC;

// The same span in samples, `end` excluded.
export const segmentSamples = index => ({
  start: segmentStartSec(index) * SPEECH_RATE,
  end: segmentEndSec(index) * SPEECH_RATE,
});

// A free tail rides on the final segment, which may thus hold up to 31 s.
export const segmentCountOf = durationSec =>
  Math.max(1, Math.floor((durationSec - FREE_TAIL_SEC) / SEGMENT_SEC) + 1);

export const segmentIndexAt = seconds => Math.floor(seconds / SEGMENT_SEC);

export const segmentKey = (jobId, index) => `${jobId}:${index}`;
