import fs from 'node:fs';
import path from 'node:path';
import { Failure } from '../../core/failures';
import { chooseLanguage, describeError, translate } from '.';
import { areas } from './areas';

const keysOf = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? prefix + key
      : keysOf(value, `${prefix}${key}.`),
  );
const stemsOf = strings =>
  [
    ...new Set(keysOf(strings).map(key => key.replace(/_(one|other)$/, ''))),
  ].sort();

test.each(Object.entries(areas))(
  '%s has every string in both languages',
  (_, area) => {
    expect(stemsOf(area.zhHant)).toEqual(stemsOf(area.en));
  },
);

test('every key written in the code exists', () => {
  const known = new Set(
    Object.entries(areas).flatMap(([name, area]) =>
      stemsOf(area.en).map(key => `${name}:${key}`),
    ),
  );
  const source = path.join(__dirname, '..');
  const missing = fs
    .readdirSync(source, { recursive: true })
    .filter(file => /(?<!\.test)\.js$/.test(file))
    .flatMap(file => {
      const code = fs.readFileSync(path.join(source, file), 'utf8');
      const scopes = [
        ...code.matchAll(
          /useTranslation\('(\w+)'(?:, \{ keyPrefix: '(\w+)')?/g,
        ),
      ].map(([, area, prefix]) => `${area}:${prefix ? `${prefix}.` : ''}`);
      const anyArea = Object.keys(areas).map(name => `${name}:`);
      const prefixes = ['', 'common:', ...(scopes.length ? scopes : anyArea)];
      return [...code.matchAll(/\b(?:t|translate)\(\s*'([\w.:-]+)'/g)]
        .filter(([, key]) => !prefixes.some(prefix => known.has(prefix + key)))
        .map(([, key]) => `${file}: ${key}`);
    });
  expect(missing).toEqual([]);
});

test('errors and counts come in the chosen language, and users’ text stays text', async () => {
  await chooseLanguage('zh-Hant');
  expect(translate('credits', { count: 1 })).toBe('1 點');
  expect(describeError(new Failure('video_inaccessible'))).toBe(
    '無法存取這段影片。',
  );
  expect(describeError(new Failure('bad_request', 'url must be text'))).toBe(
    '未能完成：bad_request',
  );
  expect(describeError(new Error('$t(back) {{x}} <b>'))).toBe(
    '未能完成：$t(back) {{x}} <b>',
  );
});
