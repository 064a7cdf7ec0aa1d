import { Failure } from '../../core/failures';
import {
  MAX_VOCABULARY_TERM_CHARACTERS,
  MAX_VOCABULARY_TERMS,
} from '../../core/limits';
import { normalised } from '../../core/normalised';
import { countCharacters } from '../../core/speechText';
import { workspace } from './workspace';

export const readVocabulary = async (db = workspace().db) =>
  (await db.all('SELECT term FROM vocabulary ORDER BY rowid DESC')).map(
    row => row.term,
  );

/** Two devices' lists may together be longer than the server takes. */
export const readTermsToSend = async db =>
  (await readVocabulary(db)).slice(0, MAX_VOCABULARY_TERMS);

/** Takes one term, or a pasted list of them. Adds all or none. */
export function addTerms(text) {
  const terms = normalised(text)
    .split(/[\n\r\t,，、;；]/)
    .map(term => term.trim())
    .filter(Boolean);
  return workspace().db.transaction(async tx => {
    for (const term of terms) {
      if (countCharacters(term) > MAX_VOCABULARY_TERM_CHARACTERS) {
        throw new Failure('term_too_long', undefined, {
          details: { most: MAX_VOCABULARY_TERM_CHARACTERS },
        });
      }
      await tx.insert('vocabulary', { term }, { unlessPresent: true });
    }
    if ((await readVocabulary(tx)).length > MAX_VOCABULARY_TERMS) {
      throw new Failure('too_many_terms', undefined, {
        details: { most: MAX_VOCABULARY_TERMS },
      });
    }
  });
}

export const removeTerm = term =>
  workspace().db.run('DELETE FROM vocabulary WHERE term = ?', [term]);
