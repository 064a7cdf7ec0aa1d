// The faults of a fault run. They touch only the cluster and its own children.
import { setTimeout as sleep } from 'node:timers/promises';
import { execa } from 'execa';
import { descendantsOf, signalProcess } from '../processes.js';

const DISK_FULL_MS = 1500;
const FREEZE_MS = 3000;

export function createSabotage({ cluster: { members }, dice, patiently }) {
  const killMember = role => async () => {
    const member = dice.pick(members.filter(candidate => candidate[role]));
    await member.stop('SIGKILL');
    await member.start();
  };

  const killChild = pattern => () =>
    patiently(async () => {
      await sleep(dice.below(600));
      const children = await descendantsOf(
        members.map(({ child }) => child.pid),
      );
      const victims = children.filter(({ command }) => pattern.test(command));
      return (
        victims.length > 0 && signalProcess(dice.pick(victims).pid, 'SIGKILL')
      );
    }, `a process like ${pattern}`);

  // The kernel fails every write to a file, the embedded database's included.
  async function fillDisk() {
    const limit = bytes =>
      Promise.all(
        members.map(({ child }) =>
          execa('prlimit', ['--pid', String(child.pid), `--fsize=${bytes}:`], {
            reject: bytes === 0,
          }),
        ),
      );
    await limit(0);
    await sleep(DISK_FULL_MS);
    await limit('unlimited');
    for (const member of members) {
      if (await member.answers()) {
        continue;
      }
      if (!/Is the disk full/.test(member.log)) {
        throw new Error(`A full disk crashed a server:\n${member.log}`);
      }
      await member.start();
    }
  }

  async function freeze() {
    const { child } = dice.pick(members);
    child.kill('SIGSTOP');
    await sleep(FREEZE_MS);
    child.kill('SIGCONT');
  }

  return {
    kills: {
      server: killMember('api'),
      worker: killMember('worker'),
      engine: killChild(/engines\/host\/child\.js/),
      'yt-dlp': killChild(/yt_dlp/),
    },
    others: { freeze, ...(process.platform === 'linux' && { fillDisk }) },
  };
}
