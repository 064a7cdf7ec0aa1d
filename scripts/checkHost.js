// Runs before `npm start`, whose `exec` passes npm's signals on but is unknown to Windows.
import { ensureHost } from './setUp/host.js';

if (process.platform === 'win32') {
  ensureHost();
}
