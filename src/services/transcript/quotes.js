import { Linking } from 'react-native';
import { parseLink } from '../../../core/links';
import { formatClock } from '../../utils/format';
import { copyText } from '../device/clipboard';
import { readTranscript, turnsOf } from './reading';

/** The address of a link's video, at that moment where the platform allows; null for other jobs. */
function linkTo({ sourceUrl }, seconds) {
  const { platform, url = null } = parseLink(sourceUrl ?? '');
  return platform === 'youtube' ? `${url}&t=${Math.floor(seconds)}s` : url;
}

export function openVideo(job, player) {
  player.pause();
  return Linking.openURL(linkTo(job, player.store.getState().position));
}

/** The lines `ids` with their speakers and times, then their source. */
export async function quoteOf(jobId, ids) {
  const { job, speakers, lines: all } = await readTranscript(jobId);
  const wanted = new Set(ids);
  const lines = all
    .map((line, at) => ({ ...line, followsCut: !wanted.has(all[at - 1]?.id) }))
    .filter(line => wanted.has(line.id));
  return [
    ...turnsOf({ speakers, lines }, (_, line) => line.followsCut).map(
      ({ name, start, text }) => `[${formatClock(start)}] ${name}: ${text}`,
    ),
    `— ${[job.title, job.channel].filter(Boolean).join(' · ')}`,
    linkTo(job, lines[0]?.start ?? 0),
  ]
    .filter(Boolean)
    .join('\n');
}

export const copyQuote = async (jobId, ids) =>
  copyText(await quoteOf(jobId, ids));
