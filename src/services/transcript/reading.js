import { resolveMerges } from '../../../core/speakers';
import { translate } from '../../i18n';
import { getPreference } from '../../stores/preferences';
import { readJob } from '../jobs/jobStore';
import { workspace } from '../workspace';
import { forEachPage, inTimeOrder } from './rows';
import { joinTexts, textIn, wordsIn } from './wording';

/** An unnamed speaker is "Speaker 2" in the interface's language. */
export const speakerName = ({ label, number }) =>
  label ?? translate('transcript:speaker', { number });

export const readSpeakers = (jobId, db = workspace().db) =>
  db.all(
    'SELECT id, number, label, mergedInto FROM speakers WHERE jobId = ? ORDER BY number',
    [jobId],
  );

export const readLine = (id, db = workspace().db) =>
  db.get('SELECT * FROM lines WHERE id = ?', [id]);

/** Lines written since `revision`, tombstones too. */
export const readLinesSince = (jobId, revision) =>
  workspace().db.all(
    `SELECT id, jobId, start, "end", text, written, words, doubts, speakerId, changedAt, revision
     FROM lines WHERE jobId = ? AND revision > ?`,
    [jobId, revision],
  );

/** Stored lines as `readTranscript` gives them. `roots` is from `resolveMerges`. */
export const presentLines = (lines, roots, written) =>
  lines
    .filter(line => line.text && textIn(line, written))
    .map(line => {
      const { id, start, end, changedAt } = line;
      const speakerId = roots.get(line.speakerId).id;
      const words = wordsIn(line, written).map(word => ({
        ...word,
        speakerId,
      }));
      return {
        id,
        start,
        end,
        speakerId,
        words,
        text: textIn(line, written),
        isChanged: Boolean(changedAt),
      };
    });

export const presentSpeakers = (roots, lines) => {
  const heard = new Set(lines.map(line => line.speakerId));
  return [...new Set(roots.values())]
    .filter(speaker => heard.has(speaker.id))
    .map(speaker => ({ id: speaker.id, name: speakerName(speaker) }));
};

/**
 * `{job, speakers: [{id, name}], lines: [{start, end, text, speakerId, words}]}`, as
 * edited, and in the wording that the person has chosen unless `written` says.
 */
export const readTranscript = (
  jobId,
  { written = getPreference('writtenChinese') } = {},
) =>
  workspace().db.transaction(async tx => {
    const roots = resolveMerges(await readSpeakers(jobId, tx));
    const lines = [];
    await forEachPage(tx, jobId, page =>
      lines.push(...presentLines(page, roots, written)),
    );
    return {
      job: await readJob(jobId, tx),
      speakers: presentSpeakers(roots, lines),
      lines: lines.sort(inTimeOrder),
    };
  });

/** The words of `lines` in one run, for captions. A line that the person shaped stands alone. */
export const captionWords = lines =>
  lines.flatMap(({ words: [first, ...rest], isChanged }, at) => [
    {
      ...first,
      // An edited line has lost the space that parted it from the last.
      w: first.w.replace(/^(?=[!-~])/, ' '),
      ...((isChanged || lines[at - 1]?.isChanged) && { opensLine: true }),
    },
    ...rest,
  ]);

/** Neighbouring lines of one speaker as `{name, start, end, text}`, cut where `breaks(turn, line)`. */
export function turnsOf({ speakers, lines }, breaks) {
  const names = new Map(speakers.map(({ id, name }) => [id, name]));
  const turns = [];
  for (const line of lines) {
    const { speakerId, start, end, text } = line;
    const open = turns.at(-1);
    if (open?.name === names.get(speakerId) && !breaks?.(open, line)) {
      Object.assign(open, { end, text: joinTexts(open.text, text) });
    } else {
      turns.push({ name: names.get(speakerId), start, end, text });
    }
  }
  return turns;
}

/** A `Speaker: words` line for each turn, as spoken. */
export const transcriptText = async jobId =>
  turnsOf(await readTranscript(jobId, { written: false }))
    .map(({ name, text }) => `${name}: ${text}`)
    .join('\n');
