// What a person can do to speakers.
import { resolveMerges } from '../../../core/speakers';
import { newId } from '../device/ids';
import { workspace } from '../workspace';
import { changeTranscript } from './changes';
import { oneLine } from './edits';
import { nextSpeakerNumber, speakersOf } from './rows';

export const NEW_SPEAKER = 'new';

/** An empty name goes back to "Speaker n". */
export async function renameSpeaker(id, name) {
  const { jobId } = await workspace().db.get(
    'SELECT jobId FROM speakers WHERE id = ?',
    [id],
  );
  await changeTranscript(jobId, () => ({
    speakers: [{ id, label: oneLine(name) || null }],
  }));
}

/** The voice stays known, so its lines still to come go to `intoId` too. A lone name is kept. */
export const mergeSpeakers = (jobId, id, intoId) =>
  changeTranscript(jobId, async tx => {
    const roots = resolveMerges(await speakersOf(tx, jobId));
    const [from, into] = [roots.get(id), roots.get(intoId)];
    return from === into
      ? {}
      : {
          speakers: [
            { id: from.id, mergedInto: into.id, label: null },
            { id: into.id, label: into.label ?? from.label },
          ],
        };
  });

/** Numbered after those who have lines, or may yet have. */
async function newSpeaker(tx, jobId) {
  const speakers = await speakersOf(tx, jobId);
  const roots = resolveMerges(speakers);
  const heard = await tx.all(
    "SELECT DISTINCT speakerId FROM lines WHERE jobId = ? AND text != ''",
    [jobId],
  );
  const { status } = await tx.get('SELECT status FROM jobs WHERE id = ?', [
    jobId,
  ]);
  const present = [
    ...heard.map(({ speakerId }) => roots.get(speakerId)),
    ...speakers.filter(speaker => speaker.voiceprint && status !== 'done'),
  ];
  return { id: newId(), number: nextSpeakerNumber(present) };
}

/** `speakerId` may be NEW_SPEAKER. No regrouping takes these lines away again. */
export const giveLines = (jobId, ids, speakerId) =>
  changeTranscript(jobId, async tx => {
    const speakers =
      speakerId === NEW_SPEAKER ? [await newSpeaker(tx, jobId)] : [];
    const owner = speakers[0]?.id ?? speakerId;
    return {
      speakers,
      lines: ids.map(id => ({ id, speakerId: owner, assigned: 1 })),
    };
  });
