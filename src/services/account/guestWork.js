import { translate } from '../../i18n';
import { confirm } from '../../stores/dialogs';
import { getPreference } from '../../stores/preferences';
import { useRecorder } from '../../stores/recorder';
import { emptyTables, listTables } from '../database/tables';
import { listFolder, moveFile } from '../device/files';
import { readSetting, writeSetting } from '../device/settings';
import { GUEST, openWorkspace, workspace } from '../workspace';

const MADE = `SELECT title FROM jobs WHERE source != 'sample'
  UNION ALL SELECT title FROM projects UNION ALL SELECT text FROM clips
  UNION ALL SELECT term FROM vocabulary`;
const NAMED_ITEMS = 3;
const NAMED_CHARACTERS = 40;

/** Asks whether what was made while signed out is theirs. The answer outlasts a kill. */
export async function offerGuestWork(user) {
  if (workspace().id !== GUEST) {
    return false;
  }
  const made = (await workspace().db.all(MADE)).map(({ title }) => title);
  const names = [getPreference('voiceDraft').trim(), ...made].filter(Boolean);
  if (names.length === 0) {
    return false;
  }
  const listed = names
    .slice(0, NAMED_ITEMS)
    .map(name => [...name.replace(/\s+/g, ' ')].slice(0, NAMED_CHARACTERS))
    .map(characters => `• ${characters.join('')}`);
  const others = names.length - NAMED_ITEMS;
  const isRecording = useRecorder.getState().phase === 'recording';
  const isWanted = await confirm({
    title: translate('account:guestWork.title', { email: user.email }),
    message: [
      translate('account:guestWork.message'),
      ...listed,
      others > 0 && translate('account:guestWork.others', { count: others }),
      isRecording && translate('account:guestWork.recording'),
    ]
      .filter(Boolean)
      .join('\n'),
    confirmLabel: translate('account:guestWork.add'),
    cancelLabel: translate('account:guestWork.leave'),
  });
  await writeSetting('adopter', isWanted ? user.id : null);
  return isWanted;
}

// Stored files have an extension, and folders have none.
async function moveFiles(from, to) {
  for (const name of await listFolder(from)) {
    const isFile = name.includes('.');
    await (isFile ? moveFile : moveFiles)(`${from}/${name}`, `${to}/${name}`);
  }
}

/** Moves it to the account that accepted it. Every step can be repeated, so a launch finishes it. */
export async function adoptGuestWork(account) {
  if ((await readSetting('adopter')) !== account.id) {
    return;
  }
  const guest = await openWorkspace(GUEST);
  try {
    const tables = [];
    for (const name of await listTables(guest.db)) {
      tables.push({ name, rows: await guest.db.all(`SELECT * FROM ${name}`) });
    }
    await moveFiles(guest.folder, account.folder);
    await account.db.transaction(async tx => {
      await tx.run('PRAGMA defer_foreign_keys = ON');
      for (const { name, rows } of tables) {
        for (const row of rows) {
          await tx.insert(name, row, { unlessPresent: true });
        }
      }
    });
    await emptyTables(guest.db);
    await writeSetting('adopter', null);
  } finally {
    await guest.close();
  }
}
