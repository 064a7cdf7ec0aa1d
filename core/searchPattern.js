import hongKongVariants from 'opencc-js/dict/HKVariants';
import simplifications from 'opencc-js/dict/TSCharacters';
import taiwanVariants from 'opencc-js/dict/TWVariants';

let families = null;

// Maps each character to all that write it in some script: 汤 and 湯; 里, 裏 and 裡.
function buildFamilies() {
  const built = new Map();
  const entries = [simplifications, hongKongVariants, taiwanVariants]
    .flat()
    .join('|')
    .split('|');
  for (const entry of entries) {
    const family = new Set(
      entry.split(' ').flatMap(form => [...(built.get(form) ?? [form])]),
    );
    family.forEach(form => built.set(form, family));
  }
  return built;
}

function formsOf(character) {
  families ??= buildFamilies();
  const cases = [character, character.toLowerCase(), character.toUpperCase()];
  const forms = families.get(character) ?? new Set(cases);
  return [...forms].filter(form => [...form].length === 1);
}

/**
 * What a person typed, as patterns that match it in either script and case:
 * `glob` for SQLite and `regExp` for text in hand. Null for an empty query.
 */
export function searchPattern(query) {
  const typed = query
    .replace(/[\uff10-\uff19\uff21-\uff3a\uff41-\uff5a]/g, wide =>
      wide.normalize('NFKC'),
    )
    .replace(/[\u200b-\u200f\ufeff]/g, '')
    .normalize('NFC')
    .trim()
    .replace(/\s+/g, ' ');
  if (!typed) {
    return null;
  }
  const places = [...typed].map(formsOf);
  const written = literal =>
    places
      .map(forms =>
        forms.length > 1 ? `[${forms.join('')}]` : literal(forms[0]),
      )
      .join('');
  return {
    glob: `*${written(form => form.replace(/[*?[]/, '[$&]'))}*`,
    regExp: new RegExp(
      `(${written(form => form.replace(/[\\^$.*+?()[\]{}|]/, '\\$&'))})`,
      'u',
    ),
  };
}

const EXCERPT_LEAD = 12;
const EXCERPT_LENGTH = 80;

/** The part of `text` round its first match. */
export function excerptOf(text, { regExp }) {
  const before = [...text.split(regExp, 1)[0]].length;
  const from = Math.max(0, before - EXCERPT_LEAD);
  const part = [...text].slice(from, from + EXCERPT_LENGTH).join('');
  return from > 0 ? `…${part}` : part;
}
