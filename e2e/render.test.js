// The studio's FFmpeg commands, run by the system's FFmpeg as a phone would.
import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';
import { test } from 'node:test';
import { timeWords } from '../core/captions/words.js';
import { captionLayer, changeLayer } from '../core/studio/captionEdits.js';
import { addClip, changeClip, keepPassages } from '../core/studio/clipEdits.js';
import { sampleArgs, splitFrames } from '../core/studio/frames.js';
import { powerArgs, proposeHighlights } from '../core/studio/highlights.js';
import { musicLevelAt, speechSpans } from '../core/studio/levels.js';
import { BEDS, bedArgs, bedFor } from '../core/studio/music.js';
import { isHdr, newClip } from '../core/studio/project.js';
import { TONE_MAP_TRIAL, spaceNeeded } from '../core/studio/render.js';
import { designStyle } from '../core/studio/styleDesign.js';
import { FONTS, templateStyle } from '../core/studio/templates.js';
import {
  ffmpeg,
  frameAt,
  isWhite,
  isYellow,
  makeVideo,
  markRotated,
  nextId,
  probe,
  projectOf,
  render,
  scratchFiles,
  soundOf,
} from './testing/video.js';

// Each of these characters means something in a filter graph.
const file = scratchFiles("it's [a], b;c:d=");
const mp4 = () => file(`${nextId()}.mp4`);
const SINE = 1 / 8;

const filmed = async options => projectOf(await makeVideo(mp4(), options));

function captioned(project, text, span, style = {}) {
  const { id } = project.layers[0];
  const lined = captionLayer(project, id, timeWords(text, span), nextId);
  return changeLayer(lined, id, style);
}

async function toneClip(hertz, length, placement) {
  const src = file(`${hertz}.wav`);
  await ffmpeg('-f', 'lavfi', '-i', `sine=${hertz}:d=${length}`, src);
  return newClip({ id: nextId(), src, length, ...placement });
}

const near = (actual, expected, margin) =>
  assert.ok(Math.abs(actual - expected) <= margin, `${actual} ≉ ${expected}`);

async function framesOf(picture) {
  const project = await filmed({ seconds: 4, picture, sound: null });
  const raw = file(`${nextId()}.raw`);
  await ffmpeg(sampleArgs(project, project.videoPath, raw));
  return splitFrames(await readFile(raw));
}

test('a rotated phone video comes out upright, with level captions at its foot', async () => {
  const picture = 'color=0x204080:640x360:15,drawbox=w=100:h=360:c=red:t=fill';
  const sideways = await makeVideo(mp4(), { seconds: 1, picture });
  const project = await projectOf(await markRotated(sideways, mp4()));
  assert.deepEqual([project.video.width, project.video.height], [360, 640]);
  const output = await render(
    captioned(project, '今日天氣好好', { start: 0, end: 1 }),
    mp4(),
  );
  const [stream] = (await probe(output)).streams;
  assert.deepEqual(
    [stream.width, stream.height, stream.side_data_list],
    [360, 640, undefined],
  );
  const frame = await frameAt(output, 0.5, project.video);
  assert.ok(frame.pixel(180, 20)[0] > 200);
  const { left, right, top, bottom } = frame.find(isWhite);
  near((left + right) / 2, 180, 5);
  near((top + bottom) / 2, 0.8 * 640, 4);
  near(right - left, 6 * 0.072 * 360, 10);
});

test('each of our fonts draws Hong Kong and Simplified characters', async () => {
  const project = await filmed({ seconds: 0.4 });
  for (const [font, { name }] of Object.entries(FONTS)) {
    const span = { start: 0, end: 1 };
    const output = await render(
      captioned(project, '搭𨋢去攞𠝹刀啩这们', span, { font }),
      mp4(),
    );
    const log = await readFile(`${output}.log`, 'utf8');
    assert.match(log, new RegExp(`fontselect: .* -> ${name},`));
    assert.doesNotMatch(log, /Glyph 0x\w+ not found/);
  }
});

test('an HDR video keeps its colours', async () => {
  const [source, size] = [mp4(), { width: 16, height: 16 }];
  const toHlg =
    'setparams=range=tv:color_primaries=bt709:color_trc=bt709:colorspace=smpte170m,zscale=t=linear:npl=203,format=gbrpf32le,zscale=p=bt2020:t=arib-std-b67:m=2020_ncl:r=tv:npl=203,format=yuv420p10le';
  await ffmpeg(
    '-f',
    'lavfi',
    '-i',
    'color=0xB04030:64x64:10:d=0.5',
    '-vf',
    toHlg,
    source,
  );
  assert.ok(isHdr(await probe(source)));
  await ffmpeg(TONE_MAP_TRIAL);
  const isBrickRed = (red, green, blue) =>
    Math.hypot(red - 0xb0, green - 0x40, blue - 0x30) < 16;
  const brickRed = async toneMaps => {
    const output = await render(await projectOf(source), mp4(), { toneMaps });
    return (await frameAt(output, 0.1, size)).find(isBrickRed).count;
  };
  assert.deepEqual([await brickRed(true), await brickRed(false)], [256, 0]);
});

test('fade, pop and word-by-word highlight change the picture over time', async () => {
  const project = await filmed({ seconds: 3 });
  const ink = async (animation, colour, ...times) => {
    const span = { start: 1, end: 3 };
    const style = { ...templateStyle('classic'), animation };
    const output = await render(
      captioned(project, '國國國國', span, style),
      mp4(),
    );
    const frames = times.map(time => frameAt(output, time, project.video));
    return (await Promise.all(frames)).map(frame => frame.find(colour));
  };
  const [faint, solid] = await ink('fade', isWhite, 1.05, 2);
  assert.ok(faint.count === 0 && solid.count > 500);
  const [small, full] = await ink('pop', isWhite, 1, 2);
  near((small.right - small.left) / (full.right - full.left), 0.6, 0.06);
  const [one, three] = await ink('highlight', isYellow, 1.2, 2.2);
  near(three.count / one.count, 3, 0.5);
});

test('cuts keep picture, sound and captions together, in a new order', async () => {
  const source = await filmed({
    seconds: 12,
    picture: "color=black:160x160:15,geq=lum='16+15*floor(T)':cb=128:cr=128",
    sound: "aevalsrc='sin(2*PI*(200+100*floor(t))*t)/8'",
  });
  const seconds = [9, 2, 7, 0, 5, 11, 3, 8];
  const passages = seconds.map(at => ({ start: at + 0.13, end: at + 0.84 }));
  const project = keepPassages(
    captioned(source, '國', { start: 3, end: 4 }),
    passages,
    nextId,
  );
  const output = await render(project, mp4());
  const sound = await soundOf(output);
  near(Number((await probe(output)).streams[0].duration), 8 * 0.71, 1 / 15);
  for (const [i, second] of seconds.entries()) {
    const at = 0.71 * i;
    near(sound.tone(200 + 100 * second, at + 0.05, at + 0.66), SINE, 0.02);
    const frame = await frameAt(output, at + 0.05, project.video);
    near(frame.pixel(5, 5)[0], (15 * second * 255) / 219, 5);
    assert.equal(frame.find(red => red > 210).count > 0, second === 3);
  }
});

test('clips sound where and as loud as the preview has them, music under speech', async () => {
  let project = captioned(await filmed({ seconds: 10 }), '你好', {
    start: 1,
    end: 2,
  });
  const { id } = project.tracks.video[0];
  project = changeClip(project, 'video', id, { gainDb: -6 });
  project = addClip(
    project,
    'voice',
    await toneClip(1000, 3, { at: 5, out: 1 }),
  );
  project = addClip(project, 'music', await toneClip(500, 30));
  const output = await render(project, mp4());
  const sound = await soundOf(output);
  near(sound.seconds, 10, 0.05);
  near(sound.tone(3000, 3, 4), SINE / 2, 0.01);
  const voice = [4, 5, 6].map(at => sound.tone(1000, at + 0.05, at + 0.95));
  voice.forEach((level, i) => near(level, [0, SINE, 0][i], 0.01));
  const [music] = project.tracks.music;
  const levelAt = time =>
    musicLevelAt(project, speechSpans(project), music, time);
  assert.deepEqual([1.5, 3.5, 5.5].map(levelAt), [0.25, 1, 0.25]);
  for (const time of [0.3, 0.8, 1.5, 2.2, 3.5, 4.8, 5.5, 8, 9.5]) {
    near(sound.tone(500, time - 0.05, time + 0.05), SINE * levelAt(time), 0.01);
  }
  assert.ok((await stat(output)).size < spaceNeeded(project));
});

test('a silent, odd-sized video at 29.97 frames exports with the fallback encoder', async () => {
  const source = file('odd.mov');
  await ffmpeg(
    '-f',
    'lavfi',
    '-i',
    'testsrc=321x241:30000/1001:d=2',
    '-c:v',
    'png',
    source,
  );
  const project = await projectOf(source);
  const { streams } = await probe(
    await render(project, mp4(), { encoder: 'mpeg4' }),
  );
  assert.deepEqual(
    streams.map(stream => stream.codec_name),
    ['mpeg4', 'aac'],
  );
  assert.deepEqual([streams[0].width, streams[0].nb_frames], [322, '60']);
});

test('style design answers to the frames', async () => {
  const noise = "geq=lum='255*mod(floor(X/13)+floor(Y/13),2)':cb=128:cr=128";
  const cases = [
    ['color=white:160x160:8', 'ink', 'bottom'],
    ['color=0x201810:160x160:8', 'classic', 'bottom'],
    [`color=black:160x160:8,${noise}`, 'boxed', 'bottom'],
    [
      `color=black:160x160:8,${noise},drawbox=h=80:c=black:t=fill`,
      'classic',
      'top',
    ],
  ];
  for (const [picture, ...expected] of cases) {
    const { style, place } = designStyle(await framesOf(picture), {
      layers: [],
    });
    assert.deepEqual([style.templateId, place], expected, picture);
  }
});

test('the bed follows the pace of the scenes', async () => {
  const cutEvery = seconds =>
    `color=black:160x160:8,geq=lum='90+45*mod(floor(T/${seconds}),2)':cb=128:cr=128`;
  assert.equal(bedFor(await framesOf(cutEvery(60))), 'calm');
  assert.equal(bedFor(await framesOf(cutEvery(1))), 'steady');
  assert.equal(bedFor(await framesOf(cutEvery(0.5))), 'lively');
});

test('each bed plays for as long as asked, at a level that suits a background', async () => {
  for (const name of Object.keys(BEDS)) {
    await ffmpeg(bedArgs(name, 30, file(`${name}.m4a`)));
    const sound = await soundOf(file(`${name}.m4a`));
    near(sound.seconds, 30, 0.1);
    near(sound.level(0, 5), 0.13, 0.05);
    near(sound.level(25, 30), 0.13, 0.05);
  }
});

test('without captions, the highlight is the loudest passage', async () => {
  const project = await filmed({
    seconds: 16,
    picture: 'color=black:64x64:5',
    sound: "aevalsrc='sin(2000*t)*if(between(t,8,12),0.5,0.05)'",
  });
  await ffmpeg(powerArgs(project.videoPath, file('power.raw')));
  const bytes = Uint8Array.from(await readFile(file('power.raw')));
  const [passage, ...others] = proposeHighlights(
    project,
    new Float32Array(bytes.buffer),
    5,
  );
  assert.deepEqual(others, []);
  assert.ok(passage.start < 10 && passage.end > 10 && passage.end <= 13);
});
