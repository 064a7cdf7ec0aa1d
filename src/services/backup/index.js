import { usePreferences } from '../../stores/preferences';
import { useSession } from '../../stores/session';
import { after, settledWithin } from '../../utils/clock';
import { inBackground, runWork, startWork } from '../runner';
import { workspace } from '../workspace';
import { newsKind, WHOLE_ACCOUNT } from './news';
import { restoreKind } from './restoring';
import { backupKind, hasUnsent } from './sending';

// Typing changes a line many times a second.
const GATHERING_MS = 1500;
const BACKED_UP_TABLES = ['jobs', 'captureGaps', 'vocabulary'];

export const BACKUP_KINDS = [newsKind, restoreKind, backupKind];
export const BACKUP = { kind: backupKind.name, id: WHOLE_ACCOUNT };
export const NEWS = { kind: newsKind.name, id: WHOLE_ACCOUNT };

let isGathering = false;

async function backUp() {
  isGathering = false;
  const { db, signal } = workspace() ?? {};
  if (useSession.getState().user && (await hasUnsent(db)) && !signal.aborted) {
    await startWork(BACKUP.kind, BACKUP.id);
  }
}

function backUpSoon() {
  if (!isGathering && useSession.getState().user) {
    isGathering = true;
    after(GATHERING_MS, () => inBackground(backUp));
  }
}

/** Every change to a line or a speaker also writes its job's row. */
export const noticeWrites = tables =>
  BACKED_UP_TABLES.some(table => tables.has(table)) && backUpSoon();

export const noticePreferences = () => usePreferences.subscribe(backUpSoon);

const canAsk = () => {
  const { token, online } = useSession.getState();
  return token && online;
};

export function askForNews() {
  if (canAsk()) {
    inBackground(() => startWork(NEWS.kind, NEWS.id));
  }
}

/** Resolves once the news is in, or after `ms` without it. */
export const awaitNews = async ms =>
  canAsk() && settledWithin(ms, runWork(NEWS.kind, NEWS.id));

export const restoreJob = id => startWork(restoreKind.name, id);

export const countUnfetched = async () =>
  (
    await workspace().db.get(
      'SELECT count(*) AS count FROM jobs WHERE isListedOnly',
    )
  ).count;
