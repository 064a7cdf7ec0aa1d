// What a pronouncing dictionary with one sound for each word cannot know.

// Words that it lacks, or gives an odd sound for.
export const CORRECTIONS = {
  cheung: 'ʧˈʌŋ',
  email: 'ˈimˌAl',
  emoji: 'ɪmˈOʤi',
  instagram: 'ˈɪnstəɡɹˌæm',
  kowloon: 'kˌWlˈun',
  kwun: 'kwˈun',
  lantau: 'lˈæntˌW',
  lead: 'lˈid',
  ok: 'ˌOkˈA',
  record: 'ɹˈɛkəɹd',
  shenzhen: 'ʃˌɛnʤˈɛn',
  tsui: 'ʧˈY',
  whatsapp: 'wˈʌtsˌæp',
  wind: 'wˈɪnd',
  wound: 'wˈund',
  yuen: 'jˈun',
};

// Unstressed, when another word follows.
// prettier-ignore
const WEAK_FORMS = {
  a: 'ɐ', am: 'ɐm', an: 'ɐn', and: 'ænd', are: 'ɑɹ', as: 'æz', at: 'æt',
  be: 'bi', been: 'bɪn', but: 'bˌʌt', by: 'bI', can: 'kæn', could: 'kʊd',
  for: 'fɔɹ', from: 'fɹʌm', had: 'hæd', has: 'hæz', have: 'hæv', he: 'hi',
  her: 'hɜɹ', him: 'hˌɪm', his: 'hɪz', i: 'ˌI', if: 'ɪf', in: 'ɪn', is: 'ɪz',
  it: 'ɪt', its: 'ɪts', me: 'mˌi', my: 'mI', of: 'ʌv', on: 'ˌɔn', or: 'ɔɹ',
  our: 'ˌWəɹ', shall: 'ʃˌæl', she: 'ʃi', should: 'ʃˌʊd', than: 'ðən',
  that: 'ðæt', the: 'ðə', their: 'ðɛɹ', them: 'ðˌɛm', they: 'ðA', this: 'ðɪs',
  to: 'tə', us: 'ˌʌs', was: 'wʌz', we: 'wi', were: 'wɜɹ', will: 'wɪl',
  with: 'wɪð', would: 'wʊd', you: 'ju', your: 'jʊɹ',
};
const BEFORE_A_VOWEL = { the: 'ði', to: 'tʊ' };
const STARTS_WITH_A_VOWEL =
  /^(?:[ai]|o(?!ne\b)|e(?!u)|u(?!ni|s[eu])|hour|honest)/;

// [as a noun or adjective, as a verb]
const NOUN_OR_VERB = {
  close: ['klˈOs', 'klˈOz'],
  conduct: ['kˈɑndʌkt', 'kəndˈʌkt'],
  estimate: ['ˈɛstəmət', 'ˈɛstəmˌAt'],
  excuse: ['ɪkskjˈus', 'ɪkskjˈuz'],
  export: ['ˈɛkspɔɹt', 'ɪkspˈɔɹt'],
  import: ['ˈɪmpɔɹt', 'ɪmpˈɔɹt'],
  increase: ['ˈɪnkɹis', 'ɪnkɹˈis'],
  live: ['lˈIv', 'lˈɪv'],
  lives: ['lˈIvz', 'lˈɪvz'],
  object: ['ˈɑbʤɛkt', 'əbʤˈɛkt'],
  permit: ['pˈɜɹmɪt', 'pəɹmˈɪt'],
  present: ['pɹˈɛzənt', 'pɹɪzˈɛnt'],
  record: ['ɹˈɛkəɹd', 'ɹɪkˈɔɹd'],
  separate: ['sˈɛpəɹət', 'sˈɛpəɹˌAt'],
  suspect: ['sˈʌspɛkt', 'səspˈɛkt'],
  use: ['jˈus', 'jˈuz'],
};
const words = list => new Set(list.split(' '));
const BEFORE_A_VERB = words(
  "to i you we they he she who people will would can could shall should may might must please not don't didn't doesn't can't won't cannot let's i'll we'll you'll they'll never always still also",
);
const AFTER_A_VERB = words(
  'the a an my your our their his her it them me this these',
);
const BEFORE_A_PARTICIPLE = words(
  "have has had i've we've you've they've is are was were be been being he she it",
);

/** The sound of a word that depends on those beside it, or undefined. */
export function soundInContext(word, before, after) {
  if (word === 'read') {
    return BEFORE_A_PARTICIPLE.has(before) ? 'ɹˈɛd' : 'ɹˈid';
  }
  if (Object.hasOwn(NOUN_OR_VERB, word)) {
    const isVerb = BEFORE_A_VERB.has(before) || AFTER_A_VERB.has(after);
    return NOUN_OR_VERB[word][Number(isVerb)];
  }
  if (after && Object.hasOwn(WEAK_FORMS, word)) {
    return (
      (STARTS_WITH_A_VOWEL.test(after) && BEFORE_A_VOWEL[word]) ||
      WEAK_FORMS[word]
    );
  }
  return undefined;
}
