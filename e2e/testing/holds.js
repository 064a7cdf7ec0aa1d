// A state that passes by itself may be gone before a slow machine looks at it.
// Each hold keeps one kind in the page, and resolves to the function that ends it.

async function hold(page, install) {
  const release = await page.evaluateHandle(install);
  return () => release.evaluate(end => end());
}

/** Toasts stay, retries wait, and no press becomes a long one. */
export const holdLongTimers = page =>
  hold(page, () => {
    const LONG_MS = 400;
    const { setTimeout, clearTimeout } = window;
    const overdue = new Map();
    let isHeld = true;
    window.setTimeout = (task, ms, ...args) => {
      const run = () => task(...args);
      const id = setTimeout(
        () => (isHeld && ms >= LONG_MS ? overdue.set(id, run) : run()),
        ms,
      );
      return id;
    };
    window.clearTimeout = id => {
      overdue.delete(id);
      clearTimeout(id);
    };
    return () => {
      isHeld = false;
      overdue.forEach(run => run());
    };
  });

/** Audio and video files play at a sixteenth of their speed, which is Chromium's least. */
export const slowPlayers = page =>
  hold(page, () => {
    const { prototype } = HTMLMediaElement;
    const { play } = prototype;
    prototype.play = function () {
      this.playbackRate = 1 / 16;
      return play.call(this);
    };
    return () => {
      prototype.play = play;
      for (const player of document.querySelectorAll('video')) {
        player.playbackRate = player.defaultPlaybackRate;
      }
    };
  });

/** Workers that start from now on, such as FFmpeg's, never answer. */
export const stallNewWorkers = page =>
  hold(page, () => {
    const { Worker } = window;
    window.Worker = class extends Worker {
      postMessage() {}
    };
    return () => {
      window.Worker = Worker;
    };
  });
