// Deleting is stored work in two steps: erasing from the device, which can be
// put off for an Undo, and telling the server, which waits for a connection.
import { cancelWork, runWork, startWork } from './runs';

// An item's own work is cancelled by its id, so its deletion goes under another.
const keyOf = (sort, id) => `${sort}:${id}`;
const itemOf = key => key.split(/:(.*)/);

/** SQL: whether the item whose id is in `column` is about to be erased. */
export const isLeaving = column =>
  `${column} IN (SELECT substr(id, instr(id, ':') + 1) FROM work WHERE kind = 'erasure')`;

/**
 * The two kinds, from `{[sort]: {end?(id), erase(id, space), eraseAtServer?(id, signal)}}`.
 * `end` stops what could still give the item work. All must be safe to repeat.
 */
export const deletionKinds = (erasers, afterAny) => [
  {
    name: 'erasure',
    async run(task) {
      const [sort, id] = itemOf(task.id);
      await erasers[sort].end?.(id);
      await cancelWork(id);
      await erasers[sort].erase(id, task);
      await afterAny(task);
      if (erasers[sort].eraseAtServer) {
        await startWork('deletion', task.id);
      }
    },
  },
  {
    name: 'deletion',
    neverGivesUp: true,
    async run(task) {
      const [sort, id] = itemOf(task.id);
      await erasers[sort].eraseAtServer(id, task.signal);
    },
  },
];

/** Resolves once it is gone from the device. */
export const deleteNow = (sort, id) => runWork('erasure', keyOf(sort, id));

/** It stays deleted across a relaunch, unless `keepAfterAll` comes within `delayMs`. */
export const deleteLater = (sort, id, delayMs) =>
  startWork('erasure', keyOf(sort, id), { delayMs });

export const keepAfterAll = (sort, id) => cancelWork(keyOf(sort, id));
