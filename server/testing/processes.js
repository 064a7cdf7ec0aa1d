import { execa } from 'execa';

async function listProcesses() {
  const { stdout } = await execa('ps', [
    '-A',
    '-ww',
    '-o',
    'pid=,ppid=,rss=,args=',
  ]);
  return stdout.split('\n').map(line => {
    const [, pid, parent, kilobytes, command] = /(\d+) +(\d+) +(\d+) (.*)/.exec(
      line,
    );
    return {
      pid: Number(pid),
      parent: Number(parent),
      bytes: kilobytes * 1024,
      command,
    };
  });
}

function descendantsIn(processes, pids) {
  const children = processes.filter(({ parent }) => pids.includes(parent));
  const deeper = children.flatMap(({ pid }) => descendantsIn(processes, [pid]));
  return [...children, ...deeper];
}

export const descendantsOf = async pids =>
  descendantsIn(await listProcesses(), pids);

// Whether the process existed. Signal 0 only asks.
export function signalProcess(pid, signal) {
  try {
    return process.kill(pid, signal);
  } catch (error) {
    if (error.code !== 'ESRCH') {
      throw error;
    }
    return false;
  }
}
