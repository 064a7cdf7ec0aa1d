// A person's changes as plain records, to keep elsewhere and to take from elsewhere.
// A record is `{kind, id, changedAt, ...}`, and for one id the later `changedAt` wins.
import { splitSentences } from '../../../core/sentences';
import { readSpeakerCount, storeSpeakerCount } from './regroup';
import {
  lineOf,
  linesOfSegments,
  nextSpeakerNumber,
  NO_TEXT,
  putLines,
  putSpeakers,
  speakersOf,
  textColumns,
  wordsOf,
} from './rows';

// A joined line may stand for speech some way from its own segment.
const NEAR_SEGMENTS = 3;

/** `{revision, records}`: what people changed after `sinceRevision`. Pass `revision` next time. */
export const readChanges = (db, jobId, sinceRevision = 0) =>
  db.transaction(async tx => {
    const changed = (table, columns) =>
      tx.all(
        `SELECT ${columns}, changedAt FROM ${table}
         WHERE jobId = ? AND revision > ? AND changedAt IS NOT NULL`,
        [jobId, sinceRevision],
      );
    const lines = await changed(
      'lines',
      `'line' AS kind, id, segmentIndex, start, "end", words, written, speakerId, assigned, covers`,
    );
    const job = await tx.get('SELECT revision FROM jobs WHERE id = ?', [jobId]);
    return {
      revision: job?.revision ?? sinceRevision,
      records: [
        ...(await changed(
          'speakerCounts',
          `'count' AS kind, jobId AS id, count`,
        )),
        ...(await changed(
          'speakers',
          `'speaker' AS kind, id, label, mergedInto`,
        )),
        ...lines.map(line => ({
          ...line,
          words: JSON.parse(line.words),
          covers: JSON.parse(line.covers),
        })),
      ],
    };
  });

const isNewer = (record, stored) => record.changedAt > (stored?.changedAt ?? 0);

async function storeSpeaker(tx, jobId, id, record) {
  const speakers = await speakersOf(tx, jobId);
  const stored = speakers.find(speaker => speaker.id === id);
  if (record ? isNewer(record, stored) : !stored) {
    const { label = null, mergedInto = null, changedAt = null } = record ?? {};
    const row = stored ?? { id, number: nextSpeakerNumber(speakers) };
    await putSpeakers(tx, jobId, [{ ...row, label, mergedInto, changedAt }]);
  }
}

async function storeLine(tx, jobId, record) {
  const { id, segmentIndex, start, end, written, assigned, covers, changedAt } =
    record;
  const near = await linesOfSegments(
    tx,
    jobId,
    segmentIndex - NEAR_SEGMENTS,
    segmentIndex + NEAR_SEGMENTS,
  );
  const stored = near.find(line => line.id === id);
  if (!isNewer(record, stored)) {
    return;
  }
  // This device may have cut the same speech into other lines. They keep only what the record lacks.
  const isCovered = word => {
    const middle = (word.start + word.end) / 2;
    return covers && middle >= covers[0] && middle <= covers[1];
  };
  const displaced = near.filter(
    line =>
      !line.changedAt && (line === stored || wordsOf(line).some(isCovered)),
  );
  const taken = new Set([id, ...near.map(line => line.id)]);
  const remains = displaced.flatMap(line => {
    const left = wordsOf(line).filter(word => !isCovered(word));
    return [
      left.filter(word => word.start < start),
      left.filter(word => word.start >= start),
    ]
      .flatMap(splitSentences)
      .map(words => lineOf(words, line, taken));
  });
  const speakerId = assigned
    ? record.speakerId
    : ((displaced[0] ?? stored)?.speakerId ?? record.speakerId);
  await storeSpeaker(tx, jobId, speakerId);
  await putLines(tx, jobId, [
    ...displaced.map(line => ({ ...line, ...NO_TEXT })),
    ...remains,
    {
      ...{
        id,
        segmentIndex,
        start,
        end,
        written,
        assigned,
        speakerId,
        changedAt,
      },
      ...textColumns(record.words),
      covers: covers && JSON.stringify(covers),
    },
  ]);
}

/**
 * Takes records from `readChanges` on any device, in any order, any number of times. Store the
 * job's segments first. Resolves to whether the count of people changed: if so, regroup the job.
 */
export const applyChanges = (db, jobId, records) =>
  db.transaction(async tx => {
    let isCountNew = false;
    for (const record of records) {
      if (record.kind === 'line') {
        await storeLine(tx, jobId, record);
      } else if (record.kind === 'speaker') {
        await storeSpeaker(tx, jobId, record.id, record);
      } else if (isNewer(record, await readSpeakerCount(tx, jobId))) {
        await storeSpeakerCount(tx, jobId, record);
        isCountNew = true;
      }
    }
    return isCountNew;
  });
