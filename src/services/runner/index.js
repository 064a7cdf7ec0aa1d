export {
  deleteLater,
  deleteNow,
  deletionKinds,
  isLeaving,
  keepAfterAll,
} from './deleting';
export { withRetries } from './retrying';
export {
  cancelWork,
  continueWork,
  haltAllWork,
  inBackground,
  runWork,
  setKinds,
  startWork,
  wakeWork,
} from './runs';
export { readWaitingWork, resumeWork, setAside } from './waiting';
export { readWork, storedError, waitsForPerson } from './workStore';
