import { MAX_READING_CHOICES } from '../../../core/speechText';

export { postReading as readingOf } from '../../api/speech';

/** The person's choices with one more, `{word, at, reading}`; a null reading takes it away. */
export function withChoice(choices, choice) {
  const others = choices.filter(
    ({ word, at }) => word !== choice.word || at !== choice.at,
  );
  return (choice.reading ? [...others, choice] : others).slice(
    -MAX_READING_CHOICES,
  );
}
