import { RETRY_DELAYS_SEC } from '../core/statuses.js';

const MINUTE = 60;
const DAY = 24 * 60 * MINUTE;

// docs/server.md states these. Tests shorten the times.
export const LIMITS = {
  jsonBytes: 1024 ** 2,
  audioBytes: 1.25 * 1024 ** 2,
  requestArrivalSec: 2 * MINUTE,

  wrongPasswordsPerMinute: 10,
  passwordChecksPerMinute: 120,
  // One of OWASP's equivalent scrypt settings, at 32 MB a hash.
  passwordCost: { N: 2 ** 15, r: 8, p: 3 },
  sessionSec: 180 * DAY,
  resetCodeSec: DAY,

  refusalsPerMinute: 120,
  linksPerMinute: 30,
  activeLinksPerUser: 10,
  jobsPerVideo: 50,
  turnsPerJob: 32,
  listsPerMinute: 600,
  groupingsPerMinute: 30,
  refundsWithDraftsPerDay: 30,
  downloadsPerWorker: 6,
  downloadsPerUser: 3,
  streamsPerUser: 50,
  streamsPerProcess: 5000,
  runningRequestsPerUser: 8,
  pendingPurchasesPerUser: 10,
  backupBytesPerAccount: 2 * 1024 ** 2,
  backupBytesPerSegment: 128 * 1024,

  heartbeatSec: 10,
  segmentWaitSec: 20,
  groupingWaitSec: 5,
  retryDelaysSec: RETRY_DELAYS_SEC,
  attemptSec: 10 * MINUTE,
  turnDeadlineSec: 30 * MINUTE,
  requestDeadlineSec: 120 * MINUTE,
  requestLeaseSec: 15,
  abandonedRequestSec: 30,
  sweepSec: 5,
};
