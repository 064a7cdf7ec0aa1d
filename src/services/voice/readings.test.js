import { subjectOf, withChoice } from './readings';

const surname = {
  text: '單',
  word: '單志明',
  at: 0,
  here: 'a',
  reading: 'daan1',
};
const choiceOf = (token, onlyHere, reading) => ({
  ...subjectOf(token, onlyHere),
  reading,
});

test('a choice names its word, and replaces only what it overrules', () => {
  const bill = { word: '埋單', at: 1, reading: 'daan1' };
  const general = choiceOf(surname, false, 'sin6');
  const here = choiceOf(surname, true, 'sim4');
  expect(general).toEqual({ word: '單志明', at: 0, reading: 'sin6' });
  const both = withChoice([bill, general], surname, here);
  expect(both).toEqual([bill, general, here]);
  expect(withChoice(both, surname, general)).toEqual([bill, general]);
  expect(withChoice(both, surname)).toEqual([bill]);
});

test('a choice stored for a word that is now found longer can be taken back', () => {
  const token = { text: '行', word: '銀行卡', at: 1, reading: 'hong2' };
  expect(
    withChoice([{ word: '銀行', at: 1, reading: 'hong2' }], token),
  ).toEqual([]);
});

test("a figure's choice at another place stays", () => {
  const elsewhere = { figure: '8/10', as: 'date', here: 'b' };
  const token = { text: '十', word: '十', figure: { text: '8/10', here: 'a' } };
  const choice = { ...subjectOf(token, true), as: 'digits' };
  expect(withChoice([elsewhere], token, choice)).toEqual([elsewhere, choice]);
});
