// An engine's status as /health shows it. The server's terminal and `check` show all of it.

const UNAVAILABLE = 'Not available on this server. Its operator can see why.';
const ADDRESS = /\b[a-z][a-z\d+]*:\/\/\S+/gi;
// From a root to the last separator. A folder's name may hold spaces.
const FOLDERS = /(?<![\w.…])(?:[a-z]:)?[\\/](?:[^\\/:'"\n]*[\\/])+/gi;

function show(status, explain) {
  const { ready, model, speakerModel, onFirstUse, progress, problem } = status;
  return {
    ready,
    model,
    speakerModel,
    onFirstUse,
    progress,
    problem: problem && explain(problem),
    skipped: status.skipped.map(({ id, why }) => ({ id, why: explain(why) })),
  };
}

const withoutSecrets = text =>
  text
    .replace(ADDRESS, address => URL.parse(address)?.host ?? '…')
    .replace(FOLDERS, '…/');

export const forAnyone = status => show(status, () => UNAVAILABLE);

export const forOperator = status => ({
  ...status,
  ...show(status, withoutSecrets),
});
