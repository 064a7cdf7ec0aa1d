import {
  FFmpegKit,
  FFmpegKitConfig,
  FFprobeKit,
  LogRedirectionStrategy,
  ReturnCode,
} from 'ffmpeg-kit-react-native';
import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import { ffmpegCancelled, ffmpegFailed, probeArgs } from '../../../core/ffmpeg';
import { nativePath } from './files';

const PHONE = Platform.select({
  android: {
    encoder: 'h264_mediacodec',
    bundledFonts: 'fonts/',
    systemFonts: '/system/fonts',
  },
  ios: {
    encoder: 'h264_videotoolbox',
    bundledFonts: '',
    systemFonts: '/System/Library/Fonts',
  },
});

/** In the order to try: a phone's own encoder may refuse a size. */
export const VIDEO_ENCODERS = [PHONE.encoder, 'mpeg4'];
export const FONTS_FOLDER = `${Dirs.CacheDir}/caption-fonts`;

/** How a stored file is named in FFmpeg's arguments. */
export const ffmpegPath = nativePath;

FFmpegKitConfig.setLogRedirectionStrategy(
  LogRedirectionStrategy.NEVER_PRINT_LOGS,
);

// Copied afresh each time, since the system may empty the cache.
async function installFonts(names) {
  if (await FileSystem.exists(FONTS_FOLDER)) {
    await FileSystem.unlink(FONTS_FOLDER);
  }
  await FileSystem.mkdir(FONTS_FOLDER);
  for (const name of names) {
    await FileSystem.cpAsset(
      `${PHONE.bundledFonts}${name}.otf`,
      `${FONTS_FOLDER}/${name}.otf`,
    );
  }
  // The system's fonts draw what ours lack.
  await FFmpegKitConfig.setFontDirectoryList([PHONE.systemFonts], {});
}

async function logOf(session) {
  const log = await session.getOutput();
  if (!ReturnCode.isSuccess(await session.getReturnCode())) {
    throw ffmpegFailed(log);
  }
  return log;
}

/**
 * Runs FFmpeg and resolves to its log. `fonts` are put in FONTS_FOLDER, and
 * `onProgress` gets the seconds written. The browser's twin also needs the
 * stored paths that the command `reads` and `writes`.
 */
export async function runFfmpeg(args, { fonts = [], signal, onProgress } = {}) {
  if (fonts.length > 0) {
    await installFonts(fonts);
  }
  let finish;
  const finished = new Promise(resolve => (finish = resolve));
  const session = await FFmpegKit.executeWithArgumentsAsync(
    args,
    finish,
    undefined,
    statistics => {
      onProgress?.(statistics.getTime() / 1000);
      // A cancel is lost if it arrives before the session has begun to run.
      if (signal?.aborted) {
        FFmpegKit.cancel(statistics.getSessionId());
      }
    },
  );
  const cancel = () => FFmpegKit.cancel(session.getSessionId());
  signal?.addEventListener('abort', cancel);
  await finished;
  signal?.removeEventListener('abort', cancel);
  if (signal?.aborted) {
    throw ffmpegCancelled();
  }
  return logOf(session);
}

/** FFprobe's `{format, streams}` of a stored file. */
export async function probeMedia(path) {
  const session = await FFprobeKit.executeWithArguments(
    probeArgs(nativePath(path)),
  );
  return JSON.parse(await logOf(session));
}
