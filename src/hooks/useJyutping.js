import { useQuery } from '@tanstack/react-query';

async function loadReader() {
  const { getJyutpingList } = await import('to-jyutping');
  return text => {
    const tokens = [];
    let offset = 0;
    for (const [character, reading] of getJyutpingList(text)) {
      const open = tokens[tokens.length - 1];
      // An English word stays in one piece, so that it never breaks across rows.
      if (!reading && open && !open.reading && !/\s$/.test(open.text)) {
        open.text += character;
      } else {
        tokens.push({ text: character, reading, offset });
      }
      offset += character.length;
    }
    return tokens;
  };
}

/** `text => [{text, reading, offset}]`. The dictionary loads on first use. */
export function useJyutping(enabled) {
  const { data } = useQuery({
    queryKey: ['jyutping'],
    queryFn: loadReader,
    staleTime: Infinity,
    enabled,
  });
  return enabled ? data : undefined;
}
