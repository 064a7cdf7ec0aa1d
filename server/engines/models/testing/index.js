import { createLog } from '../../../plumbing/log.js';
import { readSettings } from '../../../settings.js';
import { createModelStore } from '../index.js';

/** The folder of a model's files, which are fetched if need be. */
export const folderOf = model =>
  createModelStore(readSettings(), createLog('silent')).ensure(model);
