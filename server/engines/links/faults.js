import { ApiError } from '../../plumbing/errors.js';

const INACCESSIBLE = "This video can't be accessed.";

const FAULTS = {
  busy: [
    503,
    'platform_busy',
    'The platform is limiting requests for now. Try again later, or upload the file.',
    900,
  ],
  blocked: [
    503,
    'platform_blocked',
    'The platform is asking this server for a bot check. This is temporary: try again later, or upload the file.',
    300,
  ],
  passing: [
    503,
    'platform_fault',
    'The platform did not deliver the video. Try again, or upload the file.',
  ],
  cut: [
    503,
    'download_cut',
    'The download stopped before the end of the video. Try again, or upload the file.',
  ],
  live: [
    422,
    'video_live',
    'This stream or premiere has not finished. Try again once it has ended.',
  ],
  tooLong: [422, 'video_too_long', 'This video is longer than 3 hours.'],
  silent: [422, 'no_audio', 'This video has no sound.'],
  noVideo: [422, 'no_video_in_post', 'There is no video in this post.'],
  unplayable: [
    422,
    'video_not_playable',
    'The platform offers this video in no form that can be played here.',
  ],
  forbidden: [403, 'video_inaccessible', INACCESSIBLE],
  gone: [404, 'video_inaccessible', INACCESSIBLE],
};

/** `cause` is for the operator's log, and never reaches the person. */
export function linkFault(kind, cause) {
  const [status, code, message, retryAfterSec] = FAULTS[kind];
  return new ApiError(status, code, message, { retryAfterSec, cause });
}

// The problem may name paths, so only the operator's log has it.
export const setupFault = problem =>
  new ApiError(
    503,
    'platform_fault',
    'Links are not working on this server for now. Upload the file, or tell its operator.',
    { retryAfterSec: 60, cause: problem },
  );

// The order matters: YouTube's rate-limit text also starts "Video unavailable".
const TEXTS = [
  ['busy', /try again later|rate-limit|HTTP Error 429/i],
  ['blocked', /not a bot|captcha|IP is likely being blocked/i],
  [
    'passing',
    /unable to download|file is empty|format is not available|failed to extract|HTTP Error 5\d\d|timed out/i,
  ],
  [
    'live',
    /live event (will begin|has ended)|premieres in|premiere will begin|processing this video|still being processed|stream is offline/i,
  ],
  [
    'forbidden',
    /private video|video is private|registered users who follow|(confirm|verify) your age|restricted video|members-only|channel's members|requires payment|premium members|\bDRM\b|in your country|from your location|copyright|available to (this )?channel|inappropriate|certain audiences|age-restricted|YouTube Premium|(log|sign) in to (access|view|watch)|playback on other websites/i,
  ],
  ['gone', /removed|terminated|deleted|closed their|does not exist/i],
  ['noVideo', /there is no video in this post/i],
  [
    'gone',
    /empty media response|this content isn't available|video (is )?unavailable|(video|recording) is (not|no longer) available/i,
  ],
  [
    'cut',
    /bytes read|more expected|content too short|did not get any data|fragment \d+ not found/i,
  ],
];

/** The fault that yt-dlp's standard error describes. Unknown text is temporary. */
export function faultFromYtDlp(stderr) {
  // Warnings come first, and tell of troubles that yt-dlp got past.
  const errors = stderr.slice(Math.max(0, stderr.indexOf('ERROR:')));
  const text = errors
    .replace(/ERROR: \[\w+\] [\w-]+: /g, '')
    .replaceAll('’', "'");
  const [kind = 'passing'] =
    TEXTS.find(([, pattern]) => pattern.test(text)) ?? [];
  // Media addresses are signed and hold the server's own address.
  return linkFault(
    kind,
    errors
      .replace(/(https?:\/\/[^\s?]+)\?\S+/g, '$1')
      .trim()
      .slice(-1000),
  );
}
