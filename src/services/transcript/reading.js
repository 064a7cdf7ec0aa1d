import { translate } from '../../i18n';
import { workspace } from '../workspace';
import { readJob } from '../jobs/jobStore';
import { wordsOf } from './lineStore';

/** An unnamed speaker is "Speaker 2" in the interface's language. */
export const speakerName = ({ label, number }) =>
  label ?? translate('transcript:speaker', { number });

export const readSpeakers = jobId =>
  workspace().db.all(
    'SELECT id, number, label FROM speakers WHERE jobId = ? ORDER BY number',
    [jobId],
  );

/** Lines written since `revision`, without their words. */
export const readLinesSince = (jobId, revision) =>
  workspace().db.all(
    `SELECT id, start, "end", text, speakerId, revision FROM lines
     WHERE jobId = ? AND revision > ?`,
    [jobId, revision],
  );

export const readWords = async lineId =>
  wordsOf(
    await workspace().db.get('SELECT * FROM lines WHERE id = ?', [lineId]),
  );

/** `{job, speakers: [{id, name}], lines: [{start, end, text, speakerId, words}]}`, as edited. */
export async function readTranscript(jobId) {
  const lines = await workspace().db.all(
    `SELECT id, start, "end", text, speakerId, words FROM lines
     WHERE jobId = ? AND text != '' ORDER BY start`,
    [jobId],
  );
  return {
    job: await readJob(jobId),
    speakers: (await readSpeakers(jobId)).map(speaker => ({
      id: speaker.id,
      name: speakerName(speaker),
    })),
    lines: lines.map(line => ({ ...line, words: wordsOf(line) })),
  };
}

const SPACED_SCRIPT = /[ -\u024f]$/;

/** Neighbouring lines of one speaker as `{name, start, text}`. */
export function turnsOf({ speakers, lines }) {
  const names = new Map(speakers.map(({ id, name }) => [id, name]));
  const turns = [];
  for (const { speakerId, start, text } of lines) {
    const open = turns[turns.length - 1];
    if (open?.name === names.get(speakerId)) {
      open.text += SPACED_SCRIPT.test(open.text.slice(-1)) ? ` ${text}` : text;
    } else {
      turns.push({ name: names.get(speakerId), start, text });
    }
  }
  return turns;
}

/** A `Speaker: words` line for each turn. */
export const transcriptText = async jobId =>
  turnsOf(await readTranscript(jobId))
    .map(({ name, text }) => `${name}: ${text}`)
    .join('\n');
