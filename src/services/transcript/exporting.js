import { captionLines } from '../../../core/captions/lines';
import { toSrt, toVtt } from '../../../core/captions/subtitles';
import { widthOf } from '../../../core/captions/words';
import { retimeWords } from '../../../core/corrections';
import { SEGMENT_SEC } from '../../../core/segmentGrid';
import { withoutFillers } from '../../../core/written';
import { translate } from '../../i18n';
import { getPreference } from '../../stores/preferences';
import { formatClock } from '../../utils/format';
import { readGaps } from '../capture/gaps';
import { copyText } from '../device/clipboard';
import { exportText } from '../exportText';
import { readJob, readSegments } from '../jobs/jobStore';
import {
  captionWords,
  presentLines,
  presentSpeakers,
  readTranscript,
  turnsOf,
} from './reading';

export const ROW_WIDTHS = [12, 16, 20, 26];

const PREVIEW_LINES = 20;
const DEFAULT_CHOICES = {
  format: 'txt',
  times: true,
  textNames: true,
  captionNames: false,
  punctuation: true,
  fillers: true,
  rowWidth: 16,
};

export const withDefaults = choices => ({ ...DEFAULT_CHOICES, ...choices });

// A paragraph ends at a pause once it is this wide in Chinese characters, and anyway at the next.
const PARAGRAPH = { pauseSec: 2, least: 60, most: 180 };

/** Where the transcript lacks what was said, as `[{start, text}]`. */
export async function readMissing(jobId) {
  const job = await readJob(jobId);
  const segments = await readSegments(jobId);
  const done = new Set(
    segments
      .filter(({ status }) => status === 'done')
      .map(({ index }) => index),
  );
  const count = job.segmentCount ?? (segments.at(-1)?.index ?? -1) + 1;
  const spans = [];
  for (let index = 0; index < count; index += 1) {
    const start = index * SEGMENT_SEC;
    const end = Math.min(start + SEGMENT_SEC, job.durationSec ?? Infinity);
    if (!done.has(index)) {
      spans.push({
        start: spans.at(-1)?.end === start ? spans.pop().start : start,
        end,
      });
    }
  }
  return [
    ...spans.map(({ start, end }) => ({
      start,
      text: translate('transcript:notTranscribed', {
        from: formatClock(start),
        to: formatClock(end),
      }),
    })),
    ...(await readGaps(jobId)).map(gap => ({
      start: gap.atSec,
      text: translate(`record:gap.${gap.reason}`, {
        at: formatClock(gap.atSec),
        length: formatClock(Math.round(gap.durationSec)),
      }),
    })),
  ];
}

const dropFillers = lines =>
  lines.flatMap(line => {
    const text = withoutFillers(line.text).trim();
    if (text === line.text) {
      return line;
    }
    const words = retimeWords(text, line).map(word => ({
      ...word,
      speakerId: line.speakerId,
    }));
    return words.length > 0 ? { ...line, text, words } : [];
  });

function paragraphsOf({ missing = [], ...transcript }, { times, textNames }) {
  const breaks = (turn, line) =>
    missing.some(({ start }) => start > turn.start && start <= line.start) ||
    widthOf(turn.text) >=
      PARAGRAPH[line.start - turn.end >= PARAGRAPH.pauseSec ? 'least' : 'most'];
  return [
    ...missing.map(({ start, text }) => ({ start, text: `[${text}]` })),
    ...turnsOf(transcript, breaks).map(({ name, start, text }) => ({
      start,
      text:
        (times ? `[${formatClock(start)}] ` : '') +
        (textNames ? `${name}: ` : '') +
        text,
    })),
  ]
    .sort((a, b) => a.start - b.start)
    .map(({ text }) => text);
}

// As Hong Kong subtitles do: a space for a comma or a stop, while ？ and ！ stay, and so does 3.5.
const withoutPunctuation = text =>
  text
    .replace(/[，。、；：]|[,.;:](?=\s|$|\p{Script=Han})/gu, ' ')
    .replace(/ +(?=[\p{Pe}\p{Pf}])/gu, '');

function captionsOf(
  { speakers, lines },
  { captionNames, punctuation, rowWidth },
) {
  const names = new Map(speakers.map(({ id, name }) => [id, name]));
  const words = captionWords(lines).map((word, at, all) => {
    const label = `${names.get(word.speakerId)}: `;
    return captionNames && word.speakerId !== all[at - 1]?.speakerId
      ? { ...word, label, w: label + word.w.trimStart(), opensLine: true }
      : word;
  });
  return captionLines(words, rowWidth).map(caption => {
    const { label = '' } = caption.words[0];
    return punctuation
      ? caption
      : {
          ...caption,
          text: label + withoutPunctuation(caption.text.slice(label.length)),
        };
  });
}

const WRITERS = {
  txt: (transcript, choices) =>
    `${[transcript.job.title, ...paragraphsOf(transcript, choices)].join('\n\n')}\n`,
  srt: (transcript, choices) => toSrt(captionsOf(transcript, choices)),
  vtt: (transcript, choices) => toVtt(captionsOf(transcript, choices)),
};

export const EXPORT_FORMATS = Object.keys(WRITERS);

/** The file for a transcript as `readTranscript` gives it, with `missing`. */
const writeTranscript = (transcript, choices) =>
  WRITERS[choices.format](
    choices.fillers
      ? transcript
      : { ...transcript, lines: dropFillers(transcript.lines) },
    choices,
  );

/** The opening of the file, from stored `lines` and `resolveMerges`' `roots`. */
export function previewOf(
  { job, lines: all, roots, missing, written },
  choices,
) {
  const known = all
    .slice(0, PREVIEW_LINES)
    .filter(line => roots.has(line.speakerId));
  const lines = presentLines(known, roots, written);
  const cutSec = all[PREVIEW_LINES]?.start ?? Infinity;
  const speakers = presentSpeakers(roots, lines);
  const text = writeTranscript(
    {
      job,
      lines,
      speakers,
      missing: missing.filter(({ start }) => start < cutSec),
    },
    choices,
  );
  return text.trimEnd() + (cutSec < Infinity ? '\n\n…' : '');
}

async function fileOf(jobId, choices) {
  const transcript = {
    ...(await readTranscript(jobId)),
    missing: await readMissing(jobId),
  };
  return {
    title: transcript.job.title,
    extension: choices.format,
    content: writeTranscript(transcript, choices),
  };
}

export const exportTranscript = async (jobId, choices) =>
  exportText(await fileOf(jobId, choices));

/** Copies the whole of it, as TXT unless `format` says, with the remembered choices. */
export async function copyTranscript(jobId, format = 'txt') {
  const choices = withDefaults({ ...getPreference('exportChoices'), format });
  await copyText((await fileOf(jobId, choices)).content);
}
