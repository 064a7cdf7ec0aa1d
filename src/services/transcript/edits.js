import { timeWords } from '../../../core/captions/words';
import { workspace } from '../workspace';
import {
  insertSpeaker,
  lineColumns,
  nextRevision,
  refreshSearchText,
  wordsOf,
} from './lineStore';

export const NEW_SPEAKER = 'new';

const oneLine = text => text.replace(/\s+/g, ' ').trim();

/** `seen` is the line as it was when the person began to edit it. */
export const editLine = (seen, { text, speakerId }) =>
  workspace().db.transaction(async tx => {
    const line = await tx.get('SELECT * FROM lines WHERE id = ?', [seen.id]);
    // The next segment may have finished this sentence meanwhile.
    const arrived = line.text.slice(seen.text.length);
    const whole = oneLine(text + arrived);
    await tx.update(
      'lines',
      { id: line.id },
      {
        ...lineColumns(timeWords(whole, line, wordsOf(line))),
        speakerId:
          speakerId === NEW_SPEAKER
            ? await insertSpeaker(tx, line.jobId)
            : speakerId,
        edited: true,
        revision: await nextRevision(tx, line.jobId),
      },
    );
    await refreshSearchText(tx, line.jobId, line.segmentIndex);
  });

/** An empty name goes back to "Speaker n". */
export const renameSpeaker = (id, name) =>
  workspace().db.update('speakers', { id }, { label: oneLine(name) || null });
