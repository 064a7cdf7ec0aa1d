import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { LINK_PROBLEMS, parseLink, videoKey } from './links.js';

// Model-labelled, with made-up ids.
const cases = readFileSync(
  new URL('fixtures/links.jsonl', import.meta.url),
  'utf8',
)
  .trim()
  .split('\n')
  .map(line => JSON.parse(line));

for (const { input, platform, id, why } of cases) {
  test(`pasted: ${why}`, () => {
    const link = parseLink(input);
    if (platform) {
      assert.deepEqual([link.platform, link.id], [platform, id]);
      assert.deepEqual(parseLink(link.url), link);
    } else {
      assert.ok(LINK_PROBLEMS[link.problem]);
    }
  });
}

const ID = 'k3Vx9LmQw7A';

for (const input of [
  `https://www.youtube.com/live/${ID}?feature=shared`,
  `https://music.youtube.com/watch?v=${ID}&si=x`,
  `https://www.youtube.com/watch?feature=share&amp;v=${ID}`,
  `https://www.youtube.com/watch/${ID}`,
  `https://www.youtube.com:443/watch?v=${ID}?si=abc`,
  `https://youtu.be/${ID}&t=4`,
  `睇下youtu.be/${ID}好正`,
  `wait...youtu.be/${ID}`,
  `Link:youtu.be/${ID}`,
  `ｈｔｔｐｓ：／／ｙｏｕｔｕ．ｂｅ／${ID}`,
  `<iframe width="560" src="//www.youtube.com/embed/${ID}"></iframe>`,
  `{"url":"https:\\/\\/youtu.be\\/${ID}"}`,
  `*https://youtu.be/${ID}*`,
  `https://example.com/menu 同埋 https://youtu.be/${ID}`,
  `https://www.youtube.com/@cook，youtu.be/${ID}`,
  `[youtube.com](https://youtu.be/${ID})`,
  `https://www.google.com.hk/url?q=https://youtu.be/${ID}&sa=D`,
  `https://l.instagram.com/?u=https%3A%2F%2Fyoutu.be%2F${ID}&e=%E4%B`,
  `https://www.youtube.com/attribution_link?a=x&u=%2Fwatch%3Fv%3D${ID}%26feature%3Dshare`,
  `https://www.instagram.com/reels/${ID}/`,
  `https://www.instagram.com/tv/${ID}`,
  `_https://www.instagram.com/reel/${ID}_`,
  `https://www.instagram.com/reel/${ID}/https://www.instagram.com/reel/${ID}/`,
  `https://www.instagram.com/accounts/login/?next=%2Freel%2F${ID}%2F`,
]) {
  test(`finds the video in ${input}`, () =>
    assert.equal(parseLink(input).id, ID));
}

for (const [problem, inputs] of Object.entries({
  empty: ['', '\u200b \n'],
  not_a_link: ['煲湯入門', ID, 'costs 7.43'],
  unsupported_site: [
    `https://youtube.com.example.com/watch?v=${ID}`,
    `https://example.com/youtu.be/${ID}`,
    `https://example.com/?u=https://youtu.be/${ID}`,
    `https://youtu.be:x@example.com/${ID}`,
    `https://my-youtube.com/watch?v=${ID}`,
  ],
  short_link: ['https://bit.ly/3aB5cD7'],
  playlist: [
    'youtube.com/playlist?list=PL1',
    'youtube.com/watch?list=PL1',
    'youtube.com/embed/videoseries?list=PL1',
  ],
  channel: [
    'youtube.com/@a/live',
    'youtube.com/embed/live_stream?channel=U',
    'instagram.com/hk.food/',
    'instagram.com/hk.food/reels/',
  ],
  clip: ['youtube.com/clip/Ugkx'],
  story: ['instagram.com/stories/a/1'],
  incomplete: [
    'youtu.be/k3Vx9…',
    'youtube.com/watch?v=',
    'instagram.com/reel/',
    'instagram.com/reels/videos/',
  ],
  not_a_video: [
    'www.youtube.com',
    'instagram.com',
    'instagram.com/reels/audio/12345678/',
    'youtube.com/results?search_query=a',
  ],
})) {
  test(`says why: ${problem}`, () => {
    for (const input of inputs) {
      assert.deepEqual(parseLink(input), { problem }, input);
    }
  });
}

test('keeps the item of a carousel, and nothing else of the query', () => {
  assert.deepEqual(
    parseLink('instagram.com/p/DdZ7zuEfYFY/?igsh=x&img_index=2'),
    {
      platform: 'instagram',
      id: 'DdZ7zuEfYFY',
      url: 'https://www.instagram.com/p/DdZ7zuEfYFY/?img_index=2',
      item: 2,
    },
  );
});

test('a video has one key, whatever the form of its link', () => {
  const keys = (...urls) => [...new Set(urls.map(url => videoKey({ url })))];
  const post = `instagram.com/p/${ID}`;
  assert.deepEqual(
    keys(
      post,
      `instagram.com/cook/reel/${ID}/`,
      `${post}?img_index=1`,
      post + 'x'.repeat(28),
    ),
    [`instagram:${ID}`],
  );
  assert.deepEqual(
    keys(`${post}?img_index=2`, `youtu.be/${ID}`, `youtube.com/shorts/${ID}`),
    [`instagram:${ID}:2`, `youtube:${ID}`],
  );
  assert.deepEqual(keys('instagram.com/share/BAx7Kq2Vn9', null), [null]);
});

test('any text gives a known problem or a rebuilt address', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 4 }),
    fc.constantFrom(
      'https://',
      'youtu.be/',
      'youtube.com/',
      'instagram.com/',
      'share/',
      'reel/',
      'watch?v=',
      ID,
      '%',
      '@',
    ),
  );
  fc.assert(
    fc.property(fc.array(piece), pieces => {
      const { problem, url } = parseLink(pieces.join(''));
      return problem
        ? problem in LINK_PROBLEMS
        : /^https:\/\/www\.(youtube|instagram)\.com\/[\w/?=-]+$/.test(url);
    }),
    { numRuns: 3000, seed: 1 },
  );
});
