import assert from 'node:assert/strict';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { parseLink, videoKey } from '../../../core/links.js';
import { startLinkHarness } from './testing/harness.js';

const { folder, platform, makeMedia, newSource } = await startLinkHarness();
const source = newSource();
const file = await makeMedia('tone.webm', ['sine=d=3']);
const mute = await makeMedia('mute.mp4', ['color=s=32x32:d=1']);

const ID = 'k3Vx9LmQw7A';
const SHARE = 'https://www.instagram.com/share/reel/BAx7Kq2Vn9';

async function probe(video, text = `youtu.be/${ID}`, from = source) {
  await platform.add(ID, video);
  return from.probe(parseLink(text));
}

test('a video inside a playlist gives that video, its title and its length', async () => {
  const text = `https://www.youtube.com/watch?v=${ID}&list=PLx7Kq2Vn9Rt4&index=3`;
  assert.deepEqual(
    await probe(
      { file, title: '煲湯入門 EP2 🍲', channel: '阿明廚房', tags: ['粟米'] },
      text,
    ),
    {
      platform: 'youtube',
      id: ID,
      url: `https://www.youtube.com/watch?v=${ID}`,
      title: '煲湯入門 EP2 🍲',
      channel: '阿明廚房',
      terms: ['煲湯入門', '阿明廚房', '粟米'],
      durationSec: 3,
    },
  );
  assert.deepEqual(platform.extractions, [ID]);
  assert.match(source.status().model, /^yt-dlp \d{4}\./);
  assert.equal(source.status().problem, undefined);
});

for (const [name, video, expected] of [
  [
    'a private video',
    { error: 'Private video' },
    { status: 403, message: "This video can't be accessed." },
  ],
  [
    'a bot check',
    { error: 'Sign in to confirm you’re not a bot' },
    { status: 503, code: 'platform_blocked', message: /temporary.*upload/ },
  ],
  [
    'a rate limit that starts "Video unavailable"',
    { error: 'Video unavailable. Please try again later' },
    { code: 'platform_busy', retryAfterSec: 900 },
  ],
  [
    'a running stream',
    { file, live_status: 'is_live' },
    { code: 'video_live' },
  ],
  [
    'a video over 3 hours',
    { file, duration: 10_801 },
    { code: 'video_too_long' },
  ],
  ['a video without sound', { file: mute }, { code: 'no_audio' }],
  [
    'a video offered only dubbed',
    { formats: [{ file, format_note: 'English dubbed-auto' }] },
    { code: 'platform_fault' },
  ],
]) {
  test(`refuses ${name}`, () => assert.rejects(probe(video), expected));
}

test('a carousel gives the item named, or else its first video', async () => {
  const post = {
    entries: [{}, { file, title: 'Second' }, { file, title: 'Third' }],
  };
  const text = `instagram.com/p/${ID}/`;
  assert.equal((await probe(post, `${text}?img_index=3`)).title, 'Third');
  const first = await probe(post, `${text}?img_index=2`);
  assert.deepEqual(
    [first.title, videoKey(first)],
    ['Second', `instagram:${ID}`],
  );
  await assert.rejects(probe({ entries: [{}, {}] }, text), {
    code: 'no_video_in_post',
  });
});

test('a reel is titled by its caption, and may have no length', async () => {
  const reel = {
    file,
    title: 'Video by cook',
    description: '今日煲湯\n#soup',
    duration: null,
  };
  const { title, durationSec } = await probe(reel, `instagram.com/reel/${ID}`);
  assert.deepEqual([title, durationSec], ['今日煲湯', null]);
});

function sharingSource(...answers) {
  const asked = [];
  const fetchPlatform = async url => {
    const answer = answers[asked.push(url) - 1];
    return typeof answer === 'number'
      ? new Response(null, { status: answer })
      : new Response(null, { status: 302, headers: { location: answer } });
  };
  return { asked, sharing: newSource({ fetchPlatform }) };
}

test('a share link takes the shortcode from its redirect', async () => {
  const { asked, sharing } = sharingSource(
    '/share/BAx7Kq2Vn9/',
    `/reel/${ID}/?igsh=x`,
  );
  const probed = await probe({ file }, SHARE, sharing);
  assert.equal(probed.url, `https://www.instagram.com/reel/${ID}/`);
  assert.equal(probed.id, ID);
  assert.equal(asked.length, 2);
});

test('a share link is followed nowhere else', async () => {
  const answers = new Map([
    ['https://elsewhere.test/reel/abcdefgh', 'no_video_in_post'],
    ['/accounts/login/?next=/share/reel/BAx7Kq2Vn9', 'platform_blocked'],
    [404, 'video_inaccessible'],
    [429, 'platform_busy'],
  ]);
  const { asked, sharing } = sharingSource(...answers.keys());
  for (const code of answers.values()) {
    await assert.rejects(sharing.probe(parseLink(SHARE)), { code });
  }
  assert.deepEqual(asked, Array(answers.size).fill(`${SHARE}/`));
});

test('without curl_cffi the status names it, and only Instagram fails, as temporary', async () => {
  const shadow = join(folder, 'python');
  await mkdir(shadow);
  await writeFile(join(shadow, 'curl_cffi.py'), 'raise ImportError');
  const ytDlp = join(shadow, 'yt-dlp');
  const script = `#!/bin/sh\nPYTHONPATH='${shadow}' exec '${platform.ytDlp}' "$@"`;
  await writeFile(ytDlp, script, { mode: 0o755 });
  const lacking = newSource({ ytDlp });
  await lacking.start();
  assert.match(lacking.status().problem, /curl_cffi/);
  await assert.rejects(probe({ file }, `instagram.com/reel/${ID}`, lacking), {
    status: 503,
    code: 'platform_fault',
  });
  assert.equal((await probe({ file }, undefined, lacking)).id, ID);
});

test('a missing program is named', async () => {
  for (const [setting, name] of [
    ['ytDlp', /yt-dlp/],
    ['ffmpeg', /ffmpeg/],
  ]) {
    const broken = newSource({ [setting]: join(folder, 'absent') });
    await assert.rejects(probe({ file }, undefined, broken), {
      status: 503,
      cause: name,
    });
    assert.equal(broken.status().ready, false);
  }
});
