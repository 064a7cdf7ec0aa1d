export {
  addLocalSegment,
  createLinkJob,
  createLocalJob,
  deleteJob,
  endLocalJob,
  eraseJob,
  findLinkJob,
  renameJob,
  retryJob,
  stopJob,
} from './jobActions';
export { jobFolder, readJob, readJobProgress, readSegments } from './jobStore';
export {
  readTranscript,
  speakerName,
  transcriptText,
} from '../transcript/reading';
