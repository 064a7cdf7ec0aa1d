import { execa } from 'execa';
import { installYtDlp } from './install.js';

const RECHECK_MS = 10_000;
// Without it, yt-dlp reports every Instagram post as inaccessible.
const NO_CURL_CFFI =
  'yt-dlp lacks curl_cffi, which Instagram needs. Run: pip install "yt-dlp[default,curl-cffi]"';

/** Whether the programs that links need are there. It installs yt-dlp if it may. */
export function createHealth({ settings, log, ytDlp, signal }) {
  let state = { version: null, problem: 'yt-dlp is being set up' };
  let checking = null;
  let checkedAt = 0;

  async function inspect() {
    const onInstall = () => log.info('Installing yt-dlp');
    const version = await installYtDlp(settings, { signal, onInstall }).catch(
      error => {
        throw new Error(
          `yt-dlp is not usable. ${error.message.trim().split('\n').at(-1)}`,
        );
      },
    );
    await execa(settings.ffmpeg, ['-version']).catch(() => {
      throw new Error('ffmpeg is missing. Install it, or name it in FFMPEG.');
    });
    const libraries = await ytDlp.libraries(signal);
    const canImpersonate =
      libraries?.some(name => /^curl_cffi(?!.*unsupported)/.test(name)) ?? true;
    return {
      version,
      instagramProblem: canImpersonate ? undefined : NO_CURL_CFFI,
    };
  }

  function check() {
    checking ??= inspect()
      .catch(error => ({ version: null, problem: error.message }))
      .then(found => {
        state = found;
        checking = null;
        checkedAt = Date.now();
      });
    return checking;
  }

  const currentProblem = platform =>
    state.problem ??
    (platform === 'instagram' ? state.instagramProblem : undefined);

  /** What stops links of `platform`. A repair is noticed without a restart. */
  async function problemFor(platform) {
    if (currentProblem(platform) && Date.now() - checkedAt > RECHECK_MS) {
      await check();
    }
    return currentProblem(platform);
  }

  const status = () => ({
    ready: !state.problem,
    model: state.version && `yt-dlp ${state.version}`,
    skipped: [],
    problem: state.problem ?? state.instagramProblem,
  });

  function sawVersion(version = state.version) {
    state = { ...state, version };
  }

  return { check, problemFor, status, sawVersion };
}
