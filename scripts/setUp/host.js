import { giveUp } from './shell.js';

// What onnxruntime-node, which runs the models, has binaries for.
const SUPPORTED = ['linux x64', 'linux arm64', 'darwin arm64'];
const INSTEAD = {
  win32: 'Run it inside WSL 2 (wsl --install). `npm run android` works here.',
  darwin: 'Run it in a Linux virtual machine or container.',
};

/** Why such a host cannot run the server, with what to use instead; or null. */
export function hostProblem({ platform, arch, hasGlibc }) {
  if (!SUPPORTED.includes(`${platform} ${arch}`)) {
    return `The server needs 64-bit Linux or a Mac with Apple silicon, and this is ${platform} on ${arch}. ${INSTEAD[platform] ?? 'Use such a machine.'}`;
  }
  return platform === 'linux' && !hasGlibc
    ? 'The server needs glibc, which this Linux lacks. Use Debian or Ubuntu, as in the node:24 image.'
    : null;
}

export function ensureHost() {
  const problem = hostProblem({
    platform: process.platform,
    arch: process.arch,
    hasGlibc: Boolean(process.report.getReport().header.glibcVersionRuntime),
  });
  if (problem) {
    giveUp(problem);
  }
}
