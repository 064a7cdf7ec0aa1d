import { MAX_READING_CHOICES } from '../../../core/speechText';
import { postReading } from '../../api/speech';
import { queryClient } from '../queryClient';

const COMPARING_MS = 3000;

export const readingOf = (request, signal) => postReading(request, { signal });

const appliedOf = ({ text, voiceId, roles }, choices) =>
  choices.length === 0
    ? []
    : queryClient.fetchQuery({
        queryKey: ['applied', text, voiceId, roles, choices],
        async queryFn() {
          const request = { text, voiceId, roles, choices, brief: true };
          const options = { timeout: COMPARING_MS };
          return (await postReading(request, options)).applied;
        },
        staleTime: Infinity,
      });

/**
 * Whether a request sounds the same with `otherChoices`. Only the server knows;
 * without its answer they are taken to, so that doubt never costs a credit.
 */
export async function soundAlike(request, otherChoices) {
  try {
    const [own, other] = await Promise.all(
      [request.choices, otherChoices].map(list => appliedOf(request, list)),
    );
    return JSON.stringify(own) === JSON.stringify(other);
  } catch {
    return true;
  }
}

/** What a choice about a token of the reading names, at this place or everywhere. */
export function subjectOf({ figure, word, at, here }, onlyHere) {
  const subject = figure ? { figure: figure.text } : { word, at };
  return onlyHere ? { ...subject, here: figure?.here ?? here } : subject;
}

function decides(choice, token) {
  const own = subjectOf(token, true);
  if (choice.here && choice.here !== own.here) {
    return false;
  }
  if (token.figure || choice.figure) {
    return choice.figure === own.figure;
  }
  // The word may have been found longer or shorter when the choice was made.
  return (
    Array.from(choice.word)[choice.at] === token.text &&
    (token.word.includes(choice.word) ||
      (token.chosen && choice.word.includes(token.word))) &&
    (choice.word === token.word || choice.reading === token.reading)
  );
}

/** The person's choices with `choice` for a token; without one, it is read as usual again. */
export function withChoice(choices, token, choice) {
  // A choice for one place leaves the general one standing for the others.
  const kept = choices.filter(
    other => !decides(other, token) || (choice?.here && !other.here),
  );
  return (choice ? [...kept, choice] : kept).slice(-MAX_READING_CHOICES);
}
