import { readVocabulary } from '../services/vocabulary';
import { useLocalQuery } from './useLocalQuery';

export const useVocabulary = () =>
  useLocalQuery({
    key: ['vocabulary'],
    tables: ['vocabulary'],
    read: () => readVocabulary(),
  }).data;
