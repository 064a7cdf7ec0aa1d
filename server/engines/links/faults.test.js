import assert from 'node:assert/strict';
import { test } from 'node:test';
import { faultFromYtDlp } from './faults.js';

const TEXTS = {
  '503 platform_busy': [
    "Video unavailable. This content isn't available, try again later. The current session has been rate-limited by YouTube for up to an hour.",
    'Unable to download webpage: HTTP Error 429: Too Many Requests',
    'The webpage request was redirected to the login page. You have exceeded the rate-limit for accessing posts anonymously',
  ],
  '503 platform_blocked': [
    'Sign in to confirm you’re not a bot. Use --cookies-from-browser or --cookies for the authentication.',
    'Video unavailable. YouTube is requiring a captcha challenge before playback',
    'All player responses are invalid. Your IP is likely being blocked by Youtube',
  ],
  '503 platform_fault': [
    'unable to download video data: HTTP Error 403: Forbidden',
    'The downloaded file is empty',
    'Requested format is not available. Use --list-formats for a list of available formats',
    'Failed to extract any player response',
    'Unable to download API page: HTTP Error 503: Service Unavailable',
    'Unable to download webpage: The read operation timed out',
    'Something that nobody has seen before',
  ],
  '422 video_live': [
    'This live event will begin in 3 hours.',
    'Premieres in 20 minutes',
    'This live event has ended.',
    "We're processing this video. Check back later.",
  ],
  '422 no_video_in_post': ['There is no video in this post'],
  '403 video_inaccessible': [
    "Private video. Sign in if you've been granted access to this video.",
    'Video unavailable. This video is private',
    'This content is only available for registered users who follow this account',
    'Sign in to confirm your age. This video may be inappropriate for some users.',
    'Restricted Video: You must be 18 years old or over to see this video',
    'Join this channel to get access to members-only content like this video',
    'This video requires payment to watch',
    'This video is DRM protected',
    'This video contains content from Label, who has blocked it on copyright grounds',
    "This content may be inappropriate: It's unavailable for certain audiences.",
    'You need to log in to access this content',
    'The uploader has not made this video available in your country',
  ],
  '404 video_inaccessible': [
    'Video unavailable. This video has been removed by the uploader',
    'This video is no longer available because the YouTube account associated with this video has been terminated.',
    'Instagram sent an empty media response. Check if this post is accessible in your browser',
    'This content isn’t available to everyone',
    'Video unavailable',
    'This live stream recording is not available.',
  ],
};

for (const [expected, texts] of Object.entries(TEXTS)) {
  test(`yt-dlp's words for ${expected}`, () => {
    for (const text of texts) {
      const fault = faultFromYtDlp(`ERROR: [youtube] k3Vx9LmQw7A: ${text}\n`);
      assert.equal(`${fault.status} ${fault.code}`, expected, text);
      assert.equal(
        fault.retryAfterSec > 30,
        /busy|blocked/.test(expected),
        text,
      );
    }
  });
}

test('warnings and the letters of an id decide nothing', () => {
  const warned =
    'WARNING: HTTP Error 429\nERROR: [youtube] k3Vx9LmQw7A: Private video';
  assert.equal(faultFromYtDlp(warned).message, "This video can't be accessed.");
  assert.equal(
    faultFromYtDlp('ERROR: [youtube] a-DRM-bcdef: Odd').code,
    'platform_fault',
  );
});

test('a signed address stays out of the log and the answer', () => {
  const fault = faultFromYtDlp(
    'ERROR: no answer from https://media.test/a?sig=SECRET',
  );
  assert.doesNotMatch(fault.cause + JSON.stringify(fault), /SECRET/);
});
