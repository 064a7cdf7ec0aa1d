import { captionLines } from '../../../core/captions/lines';
import { toSrt, toVtt } from '../../../core/captions/subtitles';
import { formatClock } from '../../utils/format';
import { copyText } from '../device/clipboard';
import { exportText } from '../exportText';
import { readTranscript, turnsOf } from './reading';

const captionsOf = ({ lines }) =>
  captionLines(lines.flatMap(line => line.words));

const WRITERS = {
  txt: transcript =>
    [
      transcript.job.title,
      ...turnsOf(transcript).map(
        ({ name, start, text }) => `[${formatClock(start)}] ${name}: ${text}`,
      ),
    ].join('\n\n') + '\n',
  srt: transcript => toSrt(captionsOf(transcript)),
  vtt: transcript => toVtt(captionsOf(transcript)),
};

export const EXPORT_FORMATS = Object.keys(WRITERS);

export async function exportTranscript(jobId, extension) {
  const transcript = await readTranscript(jobId);
  const content = WRITERS[extension](transcript);
  await exportText({ title: transcript.job.title, extension, content });
}

export const copyTranscript = async jobId =>
  copyText(WRITERS.txt(await readTranscript(jobId)));
