// Makes and inspects media with the system's FFmpeg.
import { mkdtempSync, rmSync } from 'node:fs';
import { mkdtemp, readFile, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { execa } from 'execa';
import { QUIET, flags, probeArgs } from '../../core/ffmpeg.js';
import { withFullCharacterMap } from '../../core/studio/fontFile.js';
import { describeVideo, newProject } from '../../core/studio/project.js';
import { renderPlan } from '../../core/studio/render.js';

const PACKAGED_FONTS = path.join(
  import.meta.dirname,
  '../../node_modules/@embedpdf',
);
const RATE = 8000;

/** Names files in a temporary folder that goes when the process ends. */
export function scratchFiles(prefix = 'studio-') {
  const folder = mkdtempSync(path.join(tmpdir(), prefix));
  process.on('exit', () => rmSync(folder, { recursive: true }));
  return name => path.join(folder, name);
}

export const ffmpeg = async (...args) =>
  (
    await execa('ffmpeg', [...QUIET, ...args.flat()], {
      encoding: 'buffer',
      stripFinalNewline: false,
    })
  ).stdout;

export const probe = async file =>
  JSON.parse((await execa('ffprobe', probeArgs(file))).stdout);

/** `picture` and `sound` are lavfi sources; `sound: null` makes a silent film. */
export async function makeVideo(
  file,
  { seconds, picture = 'color=0x204080:360x640:15', sound = 'sine=3000' },
) {
  await ffmpeg(
    [picture, sound]
      .filter(Boolean)
      .flatMap(from => ['-f', 'lavfi', '-i', from]),
    flags(`-t ${seconds} -c:v libx264 -preset veryfast -pix_fmt yuv420p`),
    file,
  );
  return file;
}

/** Marks a video as a phone does one shot upright: to be turned clockwise. */
export async function markRotated(file, rotated) {
  const copy = (before, after) =>
    ffmpeg(before, '-i', file, flags('-c copy'), after, rotated);
  // FFmpeg 6 replaced the tag with an option.
  await copy(flags('-display_rotation -90'), []).catch(() =>
    copy([], flags('-metadata:s:v rotate=270')),
  );
  return rotated;
}

let lastId = 0;
export const nextId = () => `id${++lastId}`;

export const projectOf = async videoPath =>
  newProject(
    {
      id: nextId(),
      title: 'Test',
      videoPath,
      video: describeVideo(await probe(videoPath)),
    },
    nextId,
  );

/** Exports to `outputPath`, leaving FFmpeg's log beside it. */
export async function render(project, outputPath, options) {
  const subtitlesPath = `${outputPath}.ass`;
  const fontsFolder = await mkdtemp(`${outputPath}-fonts`);
  const { subtitles, args, fonts } = renderPlan(project, {
    locate: file => file,
    subtitlesPath,
    outputPath,
    fontsFolder,
    encoder: 'libx264',
    ...options,
  });
  await writeFile(subtitlesPath, subtitles);
  for (const name of fonts) {
    const font = await readFile(
      path.join(
        PACKAGED_FONTS,
        name.includes('Hans') ? 'fonts-sc' : 'fonts-tc',
        `fonts/${name}.otf`,
      ),
    );
    await writeFile(path.join(fontsFolder, name), withFullCharacterMap(font));
  }
  await writeFile(
    `${outputPath}.log`,
    (await execa('ffmpeg', [...args, '-v', 'info'])).stderr,
  );
  return outputPath;
}

/**
 * The frame at `time` of a video or a picture, scaled to `size`.
 * `find(test)` gives the count and bounds of the pixels that pass.
 */
export async function frameAt(file, time, { width, height }) {
  const bytes = await ffmpeg(
    flags(`-ss ${time} -i`),
    file,
    flags(`-frames:v 1 -s ${width}x${height} -pix_fmt rgb24 -f rawvideo -`),
  );
  const pixel = (x, y) => bytes.subarray(3 * (y * width + x)).subarray(0, 3);
  function find(test) {
    const found = { count: 0, left: width, right: 0, top: height, bottom: 0 };
    const places = new Set();
    for (let at = 0; at < width * height; at++) {
      if (test(bytes[3 * at], bytes[3 * at + 1], bytes[3 * at + 2])) {
        const [x, y] = [at % width, Math.floor(at / width)];
        places.add(at);
        found.count += 1;
        found.left = Math.min(found.left, x);
        found.right = Math.max(found.right, x);
        found.top = Math.min(found.top, y);
        found.bottom = Math.max(found.bottom, y);
      }
    }
    return { ...found, places };
  }
  return { pixel, find };
}

export const isWhite = (...parts) => parts.every(part => part > 190);
export const isYellow = (red, green, blue) =>
  red > 190 && green > 160 && blue < 140;

/** The share of two sets of found pixels that they have in common. */
export function overlap(a, b) {
  const both = [...a.places].filter(place => b.places.has(place)).length;
  return both / (a.count + b.count - both);
}

/** The left channel. `level` is the RMS of a stretch, and `tone` one pitch's amplitude. */
export async function soundOf(file) {
  const bytes = await ffmpeg(
    ['-i', file],
    flags(`-vn -af pan=mono|c0=c0 -ar ${RATE} -f f32le -`),
  );
  const samples = new Float32Array(Uint8Array.from(bytes).buffer);
  const average = (from, to, weigh) => {
    const part = samples.subarray(from * RATE, to * RATE);
    return part.reduce((sum, x, i) => sum + x * weigh(x, i), 0) / part.length;
  };
  return {
    seconds: samples.length / RATE,
    level: (from, to) => Math.sqrt(average(from, to, x => x)),
    tone: (hertz, from, to) =>
      2 *
      Math.hypot(
        ...[Math.sin, Math.cos].map(wave =>
          average(from, to, (_, i) => wave((2 * Math.PI * hertz * i) / RATE)),
        ),
      ),
  };
}

/** A subtitle file's `{start, end, text}`, as FFmpeg parses and decodes it. */
export async function cuesIn(file) {
  const report = await execa('ffprobe', [...probeArgs(file), '-show_packets']);
  // FFmpeg decodes every subtitle format to ASS.
  const script = new TextDecoder().decode(
    await ffmpeg('-i', file, flags('-f ass -')),
  );
  const texts = [...script.matchAll(/^Dialogue:(?:[^,]*,){9}(.*)/gm)].map(
    ([, text]) => text.replace(/\\N/g, '\n').replace(/\\([{}])/g, '$1'),
  );
  return JSON.parse(report.stdout).packets.map(({ pts, duration }, i) => ({
    start: pts / 1000,
    end: (pts + duration) / 1000,
    text: texts[i],
  }));
}
