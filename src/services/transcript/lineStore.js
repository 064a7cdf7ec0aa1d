import { continuesSentence, splitSentences } from '../../../core/sentences';
import { matchVoices } from '../../../core/speakers';
import {
  lineOf,
  linesOfSegments,
  nextSpeakerNumber,
  putLines,
  putSpeakers,
  speakersOf,
  textColumns,
  wordsOf,
} from './rows';

/** The speaker's id for each of the segment's voices. Names and merges are never touched. */
async function assignSpeakers(tx, jobId, { words, voiceprints }) {
  const stored = await speakersOf(tx, jobId);
  const { assignments, speakers } = matchVoices(
    stored
      .filter(row => row.voiceprint)
      .map(row => ({ ...row, voiceprint: JSON.parse(row.voiceprint) })),
    voiceprints.map((voiceprint, voice) => ({
      voiceprint,
      seconds: words
        .filter(word => word.voice === voice)
        .reduce((sum, word) => sum + word.end - word.start, 0),
    })),
  );
  let number = nextSpeakerNumber(stored);
  const rows = speakers.map(({ id, voiceprint, seconds }, index) => {
    const ownId = id ?? `${jobId}:s${index + 1}`;
    // A name from another device may be here before its voice.
    const row = stored.find(other => other.id === ownId);
    return {
      ...(row ?? { id: ownId, number: number++ }),
      voiceprint: JSON.stringify(voiceprint),
      seconds,
    };
  });
  await putSpeakers(tx, jobId, rows);
  return assignments.map(index => rows[index].id);
}

/** `line` with as many of `words` as finish the sentence that the join cut; those leave `words`. */
function finishLine(line, words) {
  const joined = wordsOf(line);
  while (words.length > 0 && continuesSentence(joined, words[0])) {
    joined.push(words.shift());
  }
  return { ...line, ...textColumns(joined), end: joined.at(-1).end };
}

/** Stores a finished segment as lines. Call once a segment, inside a transaction. */
export async function storeLines(tx, jobId, segment) {
  if (segment.words.length === 0) {
    return;
  }
  const { index: segmentIndex } = segment;
  const speakerIds = await assignSpeakers(tx, jobId, segment);
  const near = await linesOfSegments(
    tx,
    jobId,
    segmentIndex - 1,
    segmentIndex + 1,
  );
  const words = segment.words.map(({ voice, ...word }) => ({
    ...word,
    speakerId: speakerIds[voice],
  }));
  const open = near.findLast(line => line.segmentIndex < segmentIndex);
  const finished =
    open?.text && !open.changedAt ? [finishLine(open, words)] : [];
  const taken = new Set(near.map(line => line.id));
  await putLines(tx, jobId, [
    ...finished.filter(line => line.text !== open.text),
    ...splitSentences(words).map(sentence =>
      lineOf(sentence, { jobId, segmentIndex }, taken),
    ),
  ]);
}
