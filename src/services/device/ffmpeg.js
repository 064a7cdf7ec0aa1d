import { fromByteArray, toByteArray } from 'base64-js';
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
import {
  FONT_HEAD_BYTES,
  withFullCharacterMap,
} from '../../../core/studio/fontFile';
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
/** One run decodes a whole file, since its output can be read meanwhile. */
export const DECODED_AT_ONCE_SEC = [Infinity];
export const FONTS_FOLDER = `${Dirs.CacheDir}/caption-fonts`;

/** How a stored file is named in FFmpeg's arguments. */
export const ffmpegPath = nativePath;

FFmpegKitConfig.setLogRedirectionStrategy(
  LogRedirectionStrategy.NEVER_PRINT_LOGS,
);

// Only the head is decoded, since a whole font would take Hermes seconds.
async function installFont(name) {
  const original = `${FONTS_FOLDER}/original`;
  const target = `${FONTS_FOLDER}/${name}.otf`;
  await FileSystem.cpAsset(`${PHONE.bundledFonts}${name}.otf`, original);
  const { size } = await FileSystem.stat(original);
  const read = (from, to) =>
    FileSystem.readFileChunk(original, from, to - from, 'base64');
  const head = withFullCharacterMap(
    toByteArray(await read(0, FONT_HEAD_BYTES)),
  );
  await FileSystem.writeFile(target, fromByteArray(head), 'base64');
  await FileSystem.appendFile(
    target,
    await read(FONT_HEAD_BYTES, size),
    'base64',
  );
  await FileSystem.unlink(original);
}

// Copied afresh each time, since the system may empty the cache.
async function installFonts(names) {
  if (await FileSystem.exists(FONTS_FOLDER)) {
    await FileSystem.unlink(FONTS_FOLDER);
  }
  await FileSystem.mkdir(FONTS_FOLDER);
  for (const name of names) {
    await installFont(name);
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
