// Runs on a thread of its own, because an engine that is busy in native code
// cannot notice that the server has gone.
import { workerData as serverPid } from 'node:worker_threads';

setInterval(() => {
  if (process.ppid !== serverPid) {
    process.kill(process.pid, 'SIGKILL');
  }
}, 500);
