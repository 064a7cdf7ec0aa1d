import { cosine } from '../../../core/speakers.js';
import { secondsOf } from '../audio/samples.js';
import { decodeClip, readClips } from '../trialClips/clips.js';
import { openCampPlus } from './campPlus.js';

const LEAST_RIGHT = 0.85;

/** Tries CAM++ on the shipped Cantonese clips: each should sound most like another by the same person. */
export default async function open({ folder, threads, ffmpeg }) {
  const { pointOf } = await openCampPlus(folder, threads);

  async function trial() {
    const heard = [];
    for (const { path, speaker, language } of await readClips()) {
      if (language === 'yue') {
        const samples = await decodeClip(path, ffmpeg);
        const whole = { start: 0, end: secondsOf(samples) };
        heard.push({ speaker, point: pointOf({ samples }, whole) });
      }
    }
    const right = heard.filter(clip => {
      const likeness = other => cosine(clip.point, other.point);
      const [nearest] = heard
        .filter(other => other !== clip)
        .sort((a, b) => likeness(b) - likeness(a));
      return nearest.speaker === clip.speaker;
    });
    const score = `${right.length} of ${heard.length}`;
    if (right.length < LEAST_RIGHT * heard.length) {
      throw new Error(`it matched ${score} clips to their speaker`);
    }
    return { 'clips matched to their speaker': score };
  }

  return { trial };
}
