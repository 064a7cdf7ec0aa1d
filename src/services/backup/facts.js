// Small things that follow a person: titles, a recording's gaps, terms and reading choices.
// A change is found by comparing with the `facts` table, so their own code knows nothing of backup.
import { LISTED_PREFIX } from '../../../core/backup';
import { MAX_READING_CHOICES } from '../../../core/speechText';
import { VOICE_LANGUAGES } from '../../../core/voices';
import {
  choicesName,
  getPreference,
  setPreference,
} from '../../stores/preferences';
import { addGap } from '../capture/gaps';
import { putRows } from '../transcript/rows';

const choiceId = (language, { word, at, figure, here }) =>
  JSON.stringify([language, word, at, figure, here]);

// A key is a sort's prefix and an id. `read` gives `[{id, value, jobId?, since?}]`, where `since`
// dates a value that was never noted before. `write` takes another device's `[{id, value}]`.
const SORTS = {
  [`${LISTED_PREFIX}title:`]: {
    read: tx =>
      tx.all(
        `SELECT id, jobId, title AS value, createdAt AS since FROM jobs JOIN jobBackups ON jobId = id`,
      ),
    async write(tx, facts) {
      for (const { id, value: title } of facts) {
        await tx.update('jobs', { id }, { title });
      }
    },
  },

  [`${LISTED_PREFIX}capture:`]: {
    async read(tx) {
      const jobs = await tx.all(
        `SELECT id, jobId, source, (
           SELECT json_group_array(json_object('atSec', atSec, 'durationSec', durationSec, 'reason', reason))
           FROM captureGaps WHERE captureGaps.jobId = id) AS gaps
         FROM jobs JOIN jobBackups ON jobId = id WHERE NOT accepted`,
      );
      return jobs.map(({ id, jobId, source, gaps }) => ({
        id,
        jobId,
        value: { source, gaps: JSON.parse(gaps) },
      }));
    },
    async write(tx, facts) {
      for (const { id, value } of facts) {
        await tx.update('jobs', { id }, { source: value.source });
        for (const { atSec, durationSec, reason } of value.gaps) {
          await addGap(tx, id, { atSec, durationSec, reason });
        }
      }
    },
  },

  'term:': {
    read: tx =>
      tx.all('SELECT term AS id, term AS value FROM vocabulary ORDER BY rowid'),
    async write(tx, facts) {
      for (const { id: term, value } of facts) {
        await (value
          ? tx.insert('vocabulary', { term }, { unlessPresent: true })
          : tx.run('DELETE FROM vocabulary WHERE term = ?', [term]));
      }
    },
  },

  'reading:': {
    read: () =>
      VOICE_LANGUAGES.flatMap(language =>
        getPreference(choicesName(language)).map(value => ({
          id: choiceId(language, value),
          value,
        })),
      ),
    async write(_tx, facts) {
      for (const language of VOICE_LANGUAGES) {
        const name = choicesName(language);
        const own = facts.filter(({ id }) => JSON.parse(id)[0] === language);
        const replaced = new Set(own.map(({ id }) => id));
        const choices = [
          ...getPreference(name).filter(
            choice => !replaced.has(choiceId(language, choice)),
          ),
          ...own.flatMap(({ value }) => value ?? []),
        ];
        if (own.length > 0) {
          await setPreference(name, choices.slice(-MAX_READING_CHOICES));
        }
      }
    },
  },
};

const readNoted = async tx =>
  new Map((await tx.all('SELECT * FROM facts')).map(row => [row.key, row]));

const putFacts = (tx, facts, isSent) =>
  putRows(
    tx,
    'facts',
    facts.map(({ key, jobId, value, changedAt }) => ({
      key,
      jobId,
      value: JSON.stringify(value),
      changedAt,
      isSent,
    })),
  );

/** Dates whatever has changed since the last call, and marks it to be sent. */
export async function noteFacts(tx) {
  const noted = await readNoted(tx);
  const current = new Map();
  for (const { key, jobId } of noted.values()) {
    // A job's facts go with the job.
    if (!jobId) {
      current.set(key, { value: null });
    }
  }
  for (const [prefix, { read }] of Object.entries(SORTS)) {
    (await read(tx)).forEach(fact => current.set(prefix + fact.id, fact));
  }
  const changed = [...current].flatMap(([key, { since, ...fact }]) => {
    const last = noted.get(key);
    const changedAt = last
      ? Math.max(Date.now(), last.changedAt + 1)
      : (since ?? Date.now());
    return last?.value === JSON.stringify(fact.value)
      ? []
      : { ...fact, key, changedAt };
  });
  await putFacts(tx, changed, false);
}

/** Takes the server's records where they are later than ours. Note our own changes first. */
export async function applyFacts(tx, records) {
  const noted = await readNoted(tx);
  const later = records.filter(
    ({ key, changedAt }) => changedAt > (noted.get(key)?.changedAt ?? -1),
  );
  for (const [prefix, { write }] of Object.entries(SORTS)) {
    const own = later.filter(({ key }) => key.startsWith(prefix));
    await write(
      tx,
      own.map(({ key, value }) => ({ id: key.slice(prefix.length), value })),
    );
    await putFacts(tx, own, true);
  }
}

/** A title that stands in until the real one arrives. It is never sent. */
export const noteStandInTitles = (tx, jobs) =>
  putFacts(
    tx,
    jobs.map(({ id, title }) => ({
      key: `${LISTED_PREFIX}title:${id}`,
      jobId: id,
      value: title,
      changedAt: 0,
    })),
    true,
  );

export const readUnsentFacts = async db =>
  (await db.all('SELECT * FROM facts WHERE NOT isSent ORDER BY rowid')).map(
    ({ key, jobId, changedAt, value }) => ({
      key,
      jobId: jobId ?? undefined,
      changedAt,
      value: JSON.parse(value),
    }),
  );

/** One that has changed again meanwhile stays unsent. */
export const markFactsSent = (db, records) =>
  db.run(
    `UPDATE facts SET isSent = 1
     WHERE (key, changedAt) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
    [JSON.stringify(records.map(({ key, changedAt }) => [key, changedAt]))],
  );
