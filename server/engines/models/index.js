/**
 * Downloads models and chooses among them. Each engine keeps its own catalogue:
 *
 *   {id: 'owner/repo', revision, licence, files: [{path, bytes, sha256}]}
 *
 * An entry may carry fields of the engine's own. One with `files: []` needs no
 * download, and its `id` is any name. Files live at MODELS_DIR/<id>/<path>.
 *
 * `createModelStore(settings, log)`
 *   ensure(model, {onProgress, signal}) → the model's folder, every file checked.
 *     Progress is `{model, doneBytes, totalBytes}`. A download resumes where it
 *     stopped, processes may share the folder, and a file is hashed only once.
 *     Throws ModelUnavailable for a refusal (remembered for a day) and
 *     HubUnreachable when retries bring nothing.
 *   knownRefusal(model) → why it cannot be had, if that is known without asking.
 *
 * `createModelChoice({store, log, candidates, open})` takes the first candidate,
 * best first, that is present or downloads and for which `open(model, folder)`
 * resolves. `open` loads the model and runs its self-check; it throws to reject
 * it. If it fetches more, its third argument takes the progress. To pin a model,
 * pass only that one.
 *   choose(onProgress?, signal?) → {model, folder, opened}, where `opened` is the result
 *     of `open`. The work is done once, however many ask. An unreachable hub
 *     rejects, skips nothing, and is tried again every 30 s. `signal` ends only
 *     the caller's wait.
 *   start() → choose() for the background: it logs a failure and never rejects.
 *   preview() lets status() name the model that first use will try, with
 *     `onFirstUse: true`, and fetches nothing.
 *   status() → {ready, model, skipped: [{id, why}], problem?, progress?}
 *   stop() ends a download and the retries, for good.
 *
 * `withFileLock(path, work)` guards anything else that is built once in a shared
 * folder.
 */
export { createModelChoice } from './choice.js';
export { withFileLock } from './disk.js';
export { HubUnreachable, ModelUnavailable } from './errors.js';
export { createModelStore } from './store.js';
