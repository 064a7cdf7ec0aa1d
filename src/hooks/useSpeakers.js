import { useMemo } from 'react';
import { resolveMerges } from '../../core/speakers';
import { readSpeakers } from '../services/transcript/reading';
import { useLocalQuery } from './useLocalQuery';

const NONE = [];

/**
 * `roots` maps a line's `speakerId` to its speaker, after merges. `people` are
 * those who have lines, each with their `share` of the talk and their `longest` line.
 */
export function useSpeakers(jobId, lines) {
  const { data: speakers = NONE } = useLocalQuery({
    key: ['speakers', jobId],
    tables: ['speakers'],
    read: () => readSpeakers(jobId),
  });
  const roots = useMemo(() => resolveMerges(speakers), [speakers]);
  const people = useMemo(() => {
    const lengthOf = line => line.end - line.start;
    const talk = new Map();
    let total = 0;
    for (const line of lines) {
      const speaker = roots.get(line.speakerId);
      const own =
        talk.get(speaker) ??
        talk.set(speaker, { seconds: 0, longest: line }).get(speaker);
      own.seconds += lengthOf(line);
      own.longest = lengthOf(line) > lengthOf(own.longest) ? line : own.longest;
      total += lengthOf(line);
    }
    return speakers
      .filter(speaker => talk.has(speaker))
      .map(speaker => {
        const { seconds, longest } = talk.get(speaker);
        return { ...speaker, longest, share: seconds / (total || 1) };
      });
  }, [lines, roots, speakers]);
  return { roots, people };
}
