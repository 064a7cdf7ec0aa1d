import { CASTING } from './casting.js';
import { openKokoro } from './kokoro/index.js';
import { createSpeaker } from './speaker.js';

export default async function open({ folder, threads }) {
  const kokoro = await openKokoro(folder, { threads });
  const speakers = {};
  for (const [voiceId, voice] of Object.entries(CASTING)) {
    speakers[voiceId] = await createSpeaker(kokoro, voice);
  }
  const openedAt = performance.now();
  return {
    wake: () => true,
    speak: async ({ voiceId, part, overhang }) => ({
      ...(await speakers[voiceId](part, overhang)),
      openMs: performance.now() - openedAt,
    }),
  };
}
