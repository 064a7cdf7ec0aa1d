// The runner as launch sets it up, except that jobs are never sent.
import { KINDS } from '../services/kinds';
import { leaveRecorder } from '../services/record';
import { haltAllWork, setKinds } from '../services/runner';
import { setWorkspaceTasks } from '../services/workspace';

jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-image-picker', () => ({}));

export const runJob = jest.fn();

setKinds([...KINDS, { name: 'job', run: runJob }]);
setWorkspaceTasks({ entering: [], leaving: [leaveRecorder, haltAllWork] });
