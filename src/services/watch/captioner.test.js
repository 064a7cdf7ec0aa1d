import { Failure } from '../../../core/failures';
import { minuteOfWindow } from '../../../core/prices';
import { createCaptioner } from './captioner';
import { pagesOf, sentenceAt } from './showing';

jest.mock('../queryClient');
jest.mock('./videos', () => ({ idFromName: name => name }));

/** A captioner before a server that charges as the real one does. */
function watching({ credits = 9, durationSec = 200 } = {}) {
  const paid = new Set();
  const requests = [];
  async function translate(window, request) {
    const minute = minuteOfWindow(window - request.ahead);
    if (!paid.has(minute) && paid.size === credits) {
      throw new Failure('insufficient_credit', '', { status: 402 });
    }
    paid.add(minute);
    requests.push({ window, ...request });
    return { sentences: [], nextSkipSec: 2 };
  }
  const captioner = createCaptioner({ key: 'film', translate }, 'en');
  async function reach(seconds, isPlaying = true) {
    captioner.follow({ seconds, durationSec, isPlaying });
    await new Promise(resolve => setTimeout(resolve));
    return captioner.store.getState();
  }
  return { reach, paid, requests };
}

test('a minute is bought when it plays, though its first captions are ready before', async () => {
  const { reach, paid, requests } = watching();
  await reach(41, false);
  expect(requests).toEqual([]);
  await reach(41);
  await reach(59);
  expect(requests.map(({ window, skipSec }) => [window, skipSec])).toEqual([
    [4, 0],
    [5, 2],
    [6, 2],
    [7, 2],
  ]);
  await reach(130, false);
  expect([...paid]).toEqual([0]);
  await reach(60);
  expect([...paid]).toEqual([0, 1]);
});

test('a short last minute is paid for', async () => {
  const { reach, paid } = watching({ durationSec: 65 });
  await reach(50);
  expect(paid.size).toBe(1);
  await reach(56);
  expect(paid.size).toBe(2);
});

test('after a refusal, a paid minute still has its captions', async () => {
  const { reach } = watching({ credits: 1 });
  await reach(0);
  expect((await reach(90)).error.status).toBe(402);
  const { captions, error } = await reach(35);
  expect([Boolean(captions[3]), error]).toEqual([true, null]);
});

test('a sentence shows only while it is said, across a window’s edge too, two rows at a time', () => {
  const captions = {
    0: {
      sentences: [
        { start: 1, end: 3, original: 'a' },
        { start: 8, end: 12, original: 'b' },
      ],
    },
    1: { sentences: [{ start: 3, end: 5, original: 'c' }] },
  };
  const shown = seconds =>
    sentenceAt(captions, Math.floor(seconds / 10), seconds)?.original;
  expect([0, 2, 7, 11, 13].map(shown)).toEqual([
    undefined,
    'a',
    undefined,
    'b',
    'c',
  ]);

  const text =
    '今天我們會先談泳池的維修，然後再談會費，最後才談中秋晚會的安排。';
  const pages = pagesOf(text, { start: 0, end: 9 }, 10).map(page =>
    page.text.split('\n'),
  );
  expect(pages.flat().join('')).toBe(text);
  expect(
    pages.every(
      rows => rows.length <= 2 && rows.every(row => row.length <= 10),
    ),
  ).toBe(true);
});
