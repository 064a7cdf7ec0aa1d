import { claimSound } from './sound';

test('a claim stops the player before it, once, and no player that has let go', () => {
  const [speech, video, music] = [jest.fn(), jest.fn(), jest.fn()];
  const releaseSpeech = claimSound(speech);
  claimSound(speech);
  expect(speech).not.toHaveBeenCalled();

  claimSound(video);
  releaseSpeech();
  const releaseMusic = claimSound(music);
  releaseMusic();
  claimSound(speech);
  expect([speech, video, music].map(stop => stop.mock.calls.length)).toEqual([
    1, 1, 0,
  ]);
});
