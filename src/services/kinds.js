// Every kind of work that the runner carries out, and every sort of item that can be deleted.
import { deleteServerJob } from '../api/jobs';
import { orderKind, paymentKind } from './account/PurchaseService';
import { BACKUP_KINDS } from './backup';
import { forgetSharedFile } from './device/share';
import { removeFile } from './device/files';
import { eraseJob } from './jobs';
import { jobKind } from './jobs/kind';
import { linkCommandKind } from './jobs/links';
import { stopRecordingOf } from './record';
import { deletionKinds } from './runner';
import { captionsKind } from './studio/autoCaptions';
import { deleteProject } from './studio/projectStore';
import { summaryEraser, summaryKind } from './summaries';
import { regroupKind } from './transcript/regroup';
import { extractionKind } from './upload/extraction';
import { clipEraser } from './voice/clipStore';
import { speechKind } from './voice/making';

const ERASERS = {
  job: {
    end: stopRecordingOf,
    erase: eraseJob,
    eraseAtServer: deleteServerJob,
  },
  summary: summaryEraser,
  clip: clipEraser,
  project: { erase: deleteProject },
};

// The last export may hold the text of anything that is deleted.
const eraseExports = ({ path }) =>
  Promise.all([removeFile(path('exports')), forgetSharedFile()]);

export const KINDS = [
  ...deletionKinds(ERASERS, eraseExports),
  jobKind,
  linkCommandKind,
  extractionKind,
  captionsKind,
  regroupKind,
  summaryKind,
  speechKind,
  orderKind,
  paymentKind,
  ...BACKUP_KINDS,
];
