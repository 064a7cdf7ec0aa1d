import { roundMs } from '../captions/lines.js';
import { QUIET, flags } from '../ffmpeg.js';
import { toAss } from './ass.js';
import { facesNeeded } from './glyphs.js';
import { gainOf, musicLevelExpression, speechSpans } from './levels.js';
import { clipEnd, durationOf } from './timeline.js';

const SAMPLE_RATE = 48000;
const AUDIO_BITS_PER_SEC = 160000;
const BITS_PER_PIXEL = 0.12;
const LOWEST_BITS_PER_SEC = 600000;

const ENCODERS = {
  libx264: { options: flags('-preset superfast'), bits: 1 },
  h264_videotoolbox: { options: flags('-allow_sw 1'), bits: 1 },
  h264_mediacodec: { options: [], bits: 1 },
  mpeg4: { options: [], bits: 1.5 },
};

const videoBits = ({ width, height, fps }) =>
  Math.max(LOWEST_BITS_PER_SEC, width * height * fps * BITS_PER_PIXEL);

export const estimatedBytes = project =>
  Math.ceil(
    ((videoBits(project.video) + AUDIO_BITS_PER_SEC) * durationOf(project)) / 8,
  );

export const spaceNeeded = project => 2 * estimatedBytes(project);

export function encoderArgs(video, encoder) {
  const { options, bits } = ENCODERS[encoder];
  return [
    ...flags(`-c:v ${encoder} -b:v ${Math.round(videoBits(video) * bits)}`),
    ...options,
    ...flags(`-g ${Math.ceil(2 * video.fps)} -pix_fmt yuv420p`),
    ...flags(`-c:a aac -b:a ${AUDIO_BITS_PER_SEC} -movflags +faststart`),
  ];
}

// Once for the filter's options and once for the graph around it.
const filterValue = text =>
  text.replace(/[\\':]/g, '\\$&').replace(/[\\'[\],;]/g, '\\$&');

const lengthOf = clip => roundMs(clip.out - clip.in);
const samples = seconds => Math.round(seconds * SAMPLE_RATE);

// HDR puts paper white at 203 nits. Mobius keeps what is below it, and rolls off the rest.
const TONE_MAP =
  'zscale=t=linear:npl=203,format=gbrpf32le,zscale=p=bt709,tonemap=mobius:param=0.7:desat=0,' +
  'zscale=t=bt709:m=bt709:r=tv,format=yuv420p';

/** Succeeds where FFmpeg has the filters that turn HDR into ordinary colours. */
export const TONE_MAP_TRIAL = [
  ...QUIET,
  ...flags('-f lavfi -i color=s=16x16:d=0.1 -vf'),
  `setparams=color_primaries=bt2020:color_trc=arib-std-b67:colorspace=bt2020nc,${TONE_MAP}`,
  ...flags('-f null -'),
];

// Frames are counted from the start of the whole, so cuts add up to no drift.
function pictureChain({ width, height, fps }, clip, toneMaps) {
  const frames = Math.round(clipEnd(clip) * fps) - Math.round(clip.at * fps);
  return [
    `fps=${fps}:start_time=0`,
    `tpad=stop_mode=clone:stop_duration=${lengthOf(clip)}`,
    `trim=end_frame=${Math.max(1, frames)}`,
    `scale=${width}:${height}`,
    ...(toneMaps ? [TONE_MAP] : []),
    'setsar=1',
  ].join(',');
}

const soundChain = clip =>
  [
    `aresample=${SAMPLE_RATE}:async=1:first_pts=0`,
    'aformat=sample_fmts=fltp:channel_layouts=mono|stereo',
    // FFmpeg's own upmix would make mono 3 dB quieter than the preview.
    'pan=stereo|FL=FL+FC|FR=FR+FC',
    `volume=${gainOf(clip)}`,
    `apad=whole_len=${samples(lengthOf(clip))}`,
    `atrim=end_sample=${samples(lengthOf(clip))}`,
  ].join(',');

function soundGraph(project, overlays, track) {
  const { video, tracks } = project;
  const spans = speechSpans(project);
  const own = video.hasSound
    ? [
        ...tracks.video.map(
          (clip, i) => `[${i}:${track}]${soundChain(clip)}[a${i}]`,
        ),
        `${tracks.video.map((_, i) => `[a${i}]`).join('')}concat=n=${tracks.video.length}:v=0:a=1[own]`,
      ]
    : [`anullsrc=r=${SAMPLE_RATE},atrim=end=${durationOf(project)}[own]`];
  const added = overlays.map((clip, i) => {
    const lowered = tracks.music.includes(clip)
      ? `,asetnsamples=1024:p=0,volume=eval=frame:volume='${musicLevelExpression(project, spans, clip)}'`
      : '';
    return `[${tracks.video.length + i}:a:0]${soundChain(clip)},adelay=${samples(clip.at)}S:all=1,asetpts=N/SR/TB${lowered}[o${i}]`;
  });
  const labels = overlays.map((_, i) => `[o${i}]`).join('');
  return [
    ...own,
    ...added,
    `[own]${labels}amix=inputs=${overlays.length + 1}:duration=first:normalize=0,alimiter=limit=0.97:level=0[sound]`,
  ];
}

/**
 * All that an export needs, for any FFmpeg: write `subtitles` to
 * `subtitlesPath`, put `fonts` in `fontsFolder`, and run `args`. `locate` turns
 * a project's path into FFmpeg's, and `reads` lists the paths that it opens.
 * `track` is the video's stream of sound, and `toneMaps` is for an HDR video.
 */
export function renderPlan(
  project,
  {
    locate,
    subtitlesPath,
    outputPath,
    fontsFolder,
    encoder,
    track = 'a:0',
    toneMaps,
  },
) {
  const { video, tracks } = project;
  const overlays = [...tracks.voice, ...tracks.music].filter(
    clip => clip.at < durationOf(project),
  );
  const clips = [...tracks.video, ...overlays];
  const graph = [
    ...tracks.video.map(
      (clip, i) => `[${i}:V:0]${pictureChain(video, clip, toneMaps)}[v${i}]`,
    ),
    `${tracks.video.map((_, i) => `[v${i}]`).join('')}concat=n=${tracks.video.length},` +
      `settb=1/${video.fps},setpts=N,format=yuv420p,` +
      `ass=filename=${filterValue(locate(subtitlesPath))}:fontsdir=${filterValue(fontsFolder)}[picture]`,
    ...soundGraph(project, overlays, track),
  ];
  return {
    subtitles: toAss(project),
    fonts: facesNeeded(project),
    reads: [subtitlesPath, ...clips.map(clip => clip.src)],
    args: [
      ...QUIET,
      ...clips.flatMap(clip => [
        ...flags(`-ss ${clip.in} -t ${lengthOf(clip)} -i`),
        locate(clip.src),
      ]),
      ...['-filter_complex', graph.join(';')],
      // A phone's video says where it was shot; the export should not.
      ...flags('-map [picture] -map [sound] -map_metadata -1 -map_chapters -1'),
      ...flags(`-r ${video.fps}`),
      ...encoderArgs(video, encoder),
      locate(outputPath),
    ],
  };
}
