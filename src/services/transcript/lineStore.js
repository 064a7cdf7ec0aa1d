import { textOf } from '../../../core/captions/words';
import { continuesSentence, splitSentences } from '../../../core/sentences';
import { matchVoices } from '../../../core/speakers';
import { newId } from '../device/ids';

/** Each write to a line takes the job's next revision, so readers fetch only what changed. */
export async function nextRevision(tx, jobId) {
  const { revision } = await tx.get(
    'UPDATE jobs SET revision = revision + 1 WHERE id = ? RETURNING revision',
    [jobId],
  );
  return revision;
}

export const lineColumns = words => ({
  text: textOf(words).trim(),
  words: JSON.stringify(words.map(({ speakerId, ...word }) => word)),
});

export const wordsOf = line =>
  JSON.parse(line.words).map(word => ({ ...word, speakerId: line.speakerId }));

/** Library scans these rows, which are far fewer and smaller than the lines. */
export const refreshSearchText = (tx, jobId, segmentIndex) =>
  tx.run(
    `INSERT OR REPLACE INTO searchTexts
     SELECT ?1, ?2, coalesce(group_concat(text, ' ' ORDER BY start), '')
     FROM lines WHERE jobId = ?1 AND segmentIndex = ?2`,
    [jobId, segmentIndex],
  );

export async function insertSpeaker(tx, jobId, columns = {}) {
  const id = newId();
  const { count } = await tx.get(
    'SELECT count(*) AS count FROM speakers WHERE jobId = ?',
    [jobId],
  );
  await tx.insert('speakers', { id, jobId, number: count + 1, ...columns });
  return id;
}

/** The speaker's id for each of the segment's voices. Names are never touched. */
async function assignSpeakers(tx, jobId, { words, voiceprints }) {
  const known = await tx.all(
    `SELECT id, voiceprint, seconds FROM speakers
     WHERE jobId = ? AND voiceprint IS NOT NULL ORDER BY number`,
    [jobId],
  );
  const { assignments, speakers } = matchVoices(
    known.map(row => ({ ...row, voiceprint: JSON.parse(row.voiceprint) })),
    voiceprints.map((voiceprint, voice) => ({
      voiceprint,
      seconds: words
        .filter(word => word.voice === voice)
        .reduce((sum, word) => sum + word.end - word.start, 0),
    })),
  );
  const ids = new Map();
  for (const index of [...new Set(assignments)].sort((a, b) => a - b)) {
    const { id, voiceprint, seconds } = speakers[index];
    const columns = { voiceprint: JSON.stringify(voiceprint), seconds };
    if (id) {
      await tx.update('speakers', { id }, columns);
    }
    ids.set(index, id ?? (await insertSpeaker(tx, jobId, columns)));
  }
  return assignments.map(index => ids.get(index));
}

/** Finishes the sentence that the join cut, and returns the words left over. */
async function finishOpenLine(tx, jobId, index, words, revision) {
  const line = await tx.get(
    `SELECT * FROM lines WHERE jobId = ? AND segmentIndex = ?
     ORDER BY start DESC LIMIT 1`,
    [jobId, index - 1],
  );
  if (!line || line.edited) {
    return words;
  }
  const joined = wordsOf(line);
  let taken = 0;
  while (taken < words.length && continuesSentence(joined, words[taken])) {
    joined.push(words[taken]);
    taken += 1;
  }
  if (taken > 0) {
    const { end } = words[taken - 1];
    await tx.update(
      'lines',
      { id: line.id },
      { ...lineColumns(joined), end, revision },
    );
    await refreshSearchText(tx, jobId, index - 1);
  }
  return words.slice(taken);
}

/** Stores a finished segment as lines. Call once a segment, inside a transaction. */
export async function storeLines(tx, jobId, segment) {
  if (segment.words.length === 0) {
    return;
  }
  const speakerIds = await assignSpeakers(tx, jobId, segment);
  const revision = await nextRevision(tx, jobId);
  const words = await finishOpenLine(
    tx,
    jobId,
    segment.index,
    segment.words.map(({ voice, ...word }) => ({
      ...word,
      speakerId: speakerIds[voice],
    })),
    revision,
  );
  for (const [position, sentence] of splitSentences(words).entries()) {
    await tx.insert('lines', {
      id: `${jobId}:${segment.index}:${position}`,
      jobId,
      segmentIndex: segment.index,
      start: sentence[0].start,
      end: sentence[sentence.length - 1].end,
      speakerId: sentence[0].speakerId,
      revision,
      ...lineColumns(sentence),
    });
  }
  await refreshSearchText(tx, jobId, segment.index);
}
