import { execa } from 'execa';
import { split } from 'shlex';
import { faultFromYtDlp, linkFault } from './faults.js';
import { ytDlpCommand } from './install.js';

const EXTRACT_TIMEOUT_MS = 90_000;

export function createYtDlp(settings) {
  const [program, ...programArgs] = ytDlpCommand(settings);
  const baseArgs = [
    ...programArgs,
    '--ignore-config',
    '--no-playlist',
    ...['--use-extractors', 'youtube,instagram'],
    ...['--js-runtimes', `node:${process.execPath}`],
    ...['--socket-timeout', '20'],
    ...(settings.ytDlpProxy ? ['--proxy', settings.ytDlpProxy] : []),
    ...split(settings.ytDlpArgs ?? ''),
  ];
  const run = (args, options) =>
    execa(program, [...baseArgs, ...args], {
      stdin: 'ignore',
      reject: false,
      killDescendants: true,
      ...options,
    });

  /** What the platform says of a video or post, as yt-dlp's info object. */
  async function extract({ platform, url }, signal) {
    // A photo in a carousel would otherwise fail the whole post.
    const lenient =
      platform === 'instagram' ? ['--ignore-no-formats-error'] : [];
    const result = await run(['-J', ...lenient, '--', url], {
      cancelSignal: signal,
      timeout: EXTRACT_TIMEOUT_MS,
    });
    signal.throwIfAborted();
    if (result.failed) {
      throw faultFromYtDlp(
        result.stderr || (result.code ?? 'yt-dlp was ended'),
      );
    }
    try {
      return JSON.parse(result.stdout);
    } catch (error) {
      throw linkFault('passing', error);
    }
  }

  /**
   * Starts writing the audio of an extracted video to standard output. Reusing
   * the extraction saves seconds, and half of the requests that a platform counts.
   */
  const download = ({ infoPath, url, folder, signal }) =>
    run(
      [
        ...['--load-info-json', infoPath],
        ...['-f', 'ba/b', '-S', 'lang,res:360', '-o', '-'],
        ...['--retries', '3', '--fragment-retries', '3'],
        // A skipped fragment would shift every later word.
        '--abort-on-unavailable-fragments',
        '--no-progress',
        ...['--', url],
      ],
      { cwd: folder, cancelSignal: signal, buffer: { stdout: false } },
    );

  /** Its optional Python libraries, or null when it does not list them. */
  async function libraries(signal) {
    const { stderr } = await run(['--verbose'], { cancelSignal: signal });
    return /Optional libraries: (.*)/.exec(stderr)?.[1].split(', ') ?? null;
  }

  return { extract, download, libraries };
}
