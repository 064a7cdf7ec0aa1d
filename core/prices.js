import { FREE_TAIL_SEC, SEGMENT_SEC, segmentCountOf } from './segmentGrid.js';
import { countCharacters } from './speechText.js';

export const SUMMARY_PRICE = 1;
const SPEECH_CHARACTERS_PER_CREDIT = 500;
export const TRANSLATION_WINDOW_SEC = 10;

export const minuteOfSegment = index => Math.floor((index * SEGMENT_SEC) / 60);

export const minuteOfWindow = window =>
  Math.floor((window * TRANSLATION_WINDOW_SEC) / 60);

// One credit for each started minute.
export const jobPrice = durationSec =>
  minuteOfSegment(segmentCountOf(durationSec) - 1) + 1;

// A final segment that holds only the overlap and a moment more.
export const isFreeTail = ({ index, endSec, last }) =>
  last && index > 0 && endSec - index * SEGMENT_SEC < FREE_TAIL_SEC;

export const speechPrice = text =>
  Math.ceil(countCharacters(text) / SPEECH_CHARACTERS_PER_CREDIT);

export const refundKey = refKey => `${refKey}:refund`;
