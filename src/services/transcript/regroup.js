// Takes the server's grouping of a whole job's voices.
import { groupFinder, matchGroups } from '../../../core/regrouping';
import { splitSentences } from '../../../core/sentences';
import { resolveMerges } from '../../../core/speakers';
import { postSpeakers } from '../../api/speakers';
import { pause } from '../../utils/clock';
import { startWork } from '../runner';
import { workspace } from '../workspace';
import { changeTranscript, writeChange } from './changes';
import {
  forEachPage,
  lineOf,
  nextRevision,
  NO_TEXT,
  speakersOf,
  wordsOf,
} from './rows';

const ASK_AGAIN_MS = { first: 1000, longest: 8000 };

/** The ids of lines that are open in an editor. Their text must not move. */
export const linesBeingEdited = new Set();

const total = (sums, key, seconds) =>
  sums.set(key, (sums.get(key) ?? 0) + seconds);
const lengthOf = word => Math.max(word.end - word.start, 0.01);

/** Who each group is, and whose lines stay theirs. */
async function readOwners(tx, jobId, groupOf, count) {
  const speakers = await speakersOf(tx, jobId);
  const roots = resolveMerges(speakers);
  // A stated count outranks earlier merges.
  const personOf = id => (count ? roots.get(id).id : id);
  const sums = new Map(speakers.map(({ id }) => [id, new Map()]));
  await forEachPage(tx, jobId, lines =>
    lines
      .flatMap(wordsOf)
      .forEach(word =>
        total(
          sums.get(personOf(word.speakerId)),
          groupOf(word),
          lengthOf(word),
        ),
      ),
  );
  const shares = [...sums].flatMap(([speakerId, groups]) =>
    [...groups].map(([group, seconds]) => ({ speakerId, group, seconds })),
  );
  const { owners, kept } = matchGroups(shares, speakers, count);
  const isSpokenFor = id =>
    [...owners.values()].includes(id) ||
    speakers.some(
      other => other.id === id && (other.label || other.mergedInto),
    );
  const ownerOf = group => {
    if (!owners.has(group)) {
      let id = `${jobId}:g${count ?? ''}.${group}`;
      while (isSpokenFor(id)) {
        id += '+';
      }
      owners.set(group, id);
    }
    return owners.get(group);
  };
  const speakerOf = word =>
    kept.has(roots.get(word.speakerId).id)
      ? word.speakerId
      : ownerOf(groupOf(word));
  return { roots, speakerOf };
}

function mainSpeaker(words) {
  const sums = new Map();
  words.forEach(word => total(sums, word.speakerId, lengthOf(word)));
  return [...sums].sort((a, b) => b[1] - a[1])[0][0];
}

/** Lines that nobody has changed are cut anew at the turns; the others go whole to one speaker. */
function regroupLines(lines, speakerOf) {
  const isFixed = line => line.changedAt || linesBeingEdited.has(line.id);
  const relabelled = line =>
    wordsOf(line).map(word => ({ ...word, speakerId: speakerOf(word) }));
  const taken = new Set(lines.filter(isFixed).map(line => line.id));
  const result = [];
  let run = [];
  const closeRun = () => {
    for (const words of splitSentences(run)) {
      result.push(
        lineOf(
          words.map(({ line, ...word }) => word),
          words[0].line,
          taken,
        ),
      );
    }
    run = [];
  };
  for (const line of lines) {
    if (!isFixed(line)) {
      run.push(...relabelled(line).map(word => ({ ...word, line })));
    } else {
      closeRun();
      if (line.text) {
        const speakerId = line.assigned
          ? line.speakerId
          : mainSpeaker(relabelled(line));
        result.push({ id: line.id, speakerId });
      }
    }
  }
  closeRun();
  const gone = lines.filter(line => line.text && !taken.has(line.id));
  return [...result, ...gone.map(({ id }) => ({ id, ...NO_TEXT }))];
}

async function planRegrouping(tx, jobId, turns, count) {
  const { roots, speakerOf } = await readOwners(
    tx,
    jobId,
    groupFinder(turns),
    count,
  );
  const lines = [];
  await forEachPage(tx, jobId, page =>
    lines.push(...regroupLines(page, speakerOf)),
  );
  // Numbered afresh, in the order in which they first speak.
  const present = lines.flatMap(({ speakerId }) =>
    speakerId ? (roots.get(speakerId)?.id ?? speakerId) : [],
  );
  const speakers = [...new Set([...present, ...roots.keys()])].map(
    (id, at) => ({ id, number: at + 1 }),
  );
  return { lines, speakers, isAutomatic: true };
}

/** `turns` are `[{start, end, speaker}]`. With the person's `count`, it can be undone. */
export async function storeRegrouping(db, jobId, turns, count = null) {
  const plan = tx => planRegrouping(tx, jobId, turns, count);
  if (turns.length > 0) {
    await (count
      ? changeTranscript(jobId, plan, { db })
      : db.transaction(async tx => writeChange(tx, jobId, await plan(tx))));
  }
}

export const readSpeakerCount = (db, jobId) =>
  db.get('SELECT * FROM speakerCounts WHERE jobId = ?', [jobId]);

export const storeSpeakerCount = async (tx, jobId, { count, changedAt }) =>
  tx.run('INSERT OR REPLACE INTO speakerCounts VALUES (?, ?, ?, ?)', [
    jobId,
    count,
    changedAt,
    await nextRevision(tx, jobId),
  ]);

/** The answer to "How many people?". It is free, and waits for the job to end. */
export async function regroupAs(jobId, count) {
  await workspace().db.transaction(tx =>
    storeSpeakerCount(tx, jobId, { count, changedAt: Date.now() }),
  );
  await startWork('regroup', jobId);
}

async function fetchTurns(jobId, count, signal) {
  for (let wait = ASK_AGAIN_MS.first; ; wait *= 2) {
    const turns = await postSpeakers(jobId, count, signal);
    if (turns) {
      return turns;
    }
    await pause(Math.min(wait, ASK_AGAIN_MS.longest), signal);
  }
}

export const regroupKind = {
  name: 'regroup',
  follows: 'job',
  unfinished: db =>
    db.all("SELECT id FROM jobs WHERE status = 'done' AND NOT regrouped"),
  async run({ id, db, signal }) {
    const job = await db.get('SELECT status FROM jobs WHERE id = ?', [id]);
    if (await db.get('SELECT 1 FROM lines WHERE jobId = ? LIMIT 1', [id])) {
      const count = (await readSpeakerCount(db, id))?.count ?? null;
      await storeRegrouping(db, id, await fetchTurns(id, count, signal), count);
    }
    await db.update('jobs', { id }, { regrouped: job?.status === 'done' });
  },
};
