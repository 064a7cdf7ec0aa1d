import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { occurrencesOf, wordAround } from '../../core/corrections';
import { createHomophoneFinder } from '../../core/homophones';
import { textIn } from '../services/transcript/wording';
import { useEditor } from './useDesk';
import { useVocabulary } from './useVocabulary';

const NONE = [];

/** Words that sound like the editor's selection, or the word at its caret: `[{from, to, text}]`. */
export function useHomophones() {
  const draft = useEditor(editor => editor.draft);
  const selection = useEditor(editor => editor.selection);
  const terms = useVocabulary();
  const { data: find } = useQuery({
    queryKey: ['homophones'],
    queryFn: async () => createHomophoneFinder(await import('to-jyutping')),
    staleTime: Infinity,
    gcTime: Infinity,
  });
  return useMemo(() => {
    if (!find || !selection) {
      return NONE;
    }
    const { from, to } = selection;
    return find(
      draft,
      from < to ? selection : wordAround(draft, Math.max(0, from - 1)),
      terms ?? NONE,
    );
  }, [find, draft, selection, terms]);
}

/** The last correction with `others`, the matches that still have the wrong word; or null. */
export function useCorrection(lines) {
  const correction = useEditor(editor => editor.correction);
  return useMemo(
    () =>
      correction && {
        ...correction,
        others: lines.flatMap(line =>
          occurrencesOf(correction, textIn(line, correction.written)).map(
            range => [{ line, ...range }],
          ),
        ),
      },
    [correction, lines],
  );
}
