// Every kind of work that the runner carries out, and every sort of item that can be deleted.
import { deleteServerJob } from '../api/jobs';
import { orderKind, paymentKind } from './account/PurchaseService';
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
import { extractionKind } from './upload/extraction';
import { deleteClip } from './voice/clipStore';

const ERASERS = {
  job: {
    end: stopRecordingOf,
    erase: eraseJob,
    eraseAtServer: deleteServerJob,
  },
  summary: summaryEraser,
  clip: { erase: deleteClip },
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
  summaryKind,
  orderKind,
  paymentKind,
];
