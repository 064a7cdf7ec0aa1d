// Captions as an Advanced SubStation script, which libass burns in.
import { WORD_JOINER, timestamp } from '../captions/subtitles.js';
import { textOf } from '../captions/words.js';
import { faceFor } from './glyphs.js';
import { ANIMATION_SEC, BOX_OPACITY, POP_FROM, layOutLine } from './layout.js';
import { placeLines } from './timeline.js';

const header = ({ width, height }) => `[Script Info]
ScriptType: v4.00+
PlayResX: ${width}
PlayResY: ${height}
WrapStyle: 2
ScaledBorderAndShadow: yes
Kerning: yes
YCbCr Matrix: None

[V4+ Styles]
Format: Name, Fontname, Fontsize, PrimaryColour, SecondaryColour, OutlineColour, Bold, ScaleX, ScaleY, BorderStyle, Outline, Shadow, Alignment, Encoding
Style: Default,sans-serif,20,&H00FFFFFF,&H00FFFFFF,&H00000000,0,100,100,1,0,0,5,1

[Events]
Format: Layer, Start, End, Style, Text
`;

const number = value => Number(value.toFixed(2));
const centiseconds = seconds => Math.round(seconds * 100);
const clock = seconds =>
  timestamp(centiseconds(seconds) / 100, '.').slice(0, -1);
const colour = hex => `&H${hex.slice(5)}${hex.slice(3, 5)}${hex.slice(1, 3)}&`;
const BOX_ALPHA = Math.round((1 - BOX_OPACITY) * 255).toString(16);

// A backslash has no escape, but a joiner after it stops it starting a code.
const plain = text =>
  text.replace(/\\/g, `\\${WORD_JOINER}`).replace(/[{}]/g, '\\$&');

const MS = ANIMATION_SEC * 1000;
const ENTRANCES = {
  fade: `\\fad(${MS},${MS})`,
  pop: `\\fscx${POP_FROM * 100}\\fscy${POP_FROM * 100}\\t(0,${MS},\\fscx100\\fscy100)`,
};

/** With \k, a word takes the first colour once the lengths before it are past. */
function spokenText(line, words, written) {
  const starts = [line.start, ...words.map(word => word.start), line.end].map(
    time => centiseconds(Math.max(time, line.start)),
  );
  return ['', ...words.map(word => written(word.w))]
    .map((text, i) => `{\\k${Math.max(0, starts[i + 1] - starts[i])}}${text}`)
    .join('');
}

function eventsOf(frame, layer, depth, line) {
  const { em, font, color, backing, spoken, outline, rows } = layOutLine(
    frame,
    layer,
    line,
  );
  const sized = length => number(length * layer.scale);
  const [x, y] = [layer.x * frame.width, layer.y * frame.height].map(number);

  const faceTags = ({ name, ascent, descent }) =>
    `\\fn${name}\\fs${sized(em * (ascent + descent))}`;
  // libass would take a missing character from the system's fonts, and the browser has none.
  const written = text =>
    plain(text).replace(/[^\0-~]/gu, character => {
      const face = faceFor(font, character);
      return face === font
        ? character
        : `{${faceTags(face)}}${character}{${faceTags(font)}}`;
    });

  // Even a box names a font: the browser's libass draws nothing without one.
  const event = (level, row, tags, body) =>
    `Dialogue: ${2 * depth + level},${clock(line.start)},${clock(line.end)},Default,` +
    `{${faceTags(font)}\\org(${x},${y})\\pos(${x},${number(y + sized(row.y))})\\frz${-layer.rotation}` +
    `${tags}${ENTRANCES[layer.animation] ?? ''}}${body}\n`;

  function box(row) {
    const [width, height] = [row.box.width, row.box.height].map(sized);
    return event(
      0,
      row,
      `\\1c${colour(backing)}\\1a&H${BOX_ALPHA}&\\p1`,
      `m 0 0 l ${width} 0 ${width} ${height} 0 ${height}`,
    );
  }

  const text = row =>
    event(
      1,
      row,
      `\\bord${sized(outline)}` +
        `\\1c${colour(spoken ?? color)}\\2c${colour(color)}\\3c${colour(backing)}`,
      spoken
        ? spokenText(line, row.words, written)
        : written(textOf(row.words)),
    );

  return rows.map(row => (row.box ? box(row) : '') + text(row)).join('');
}

export const toAss = project =>
  header(project.video) +
  project.layers
    .flatMap((layer, depth) =>
      placeLines(project, layer).map(line =>
        eventsOf(project.video, layer, depth, line),
      ),
    )
    .join('');
