import {flattenTranslations} from '../../dev/testing/translations';
import {de} from './de';
import {en} from './en';
import {hu} from './hu';

const englishTexts = flattenTranslations(en);

// A language can spell out a count that another one interpolates.
const listVariables = (text: string) =>
  [...new Set(Array.from(text.matchAll(/{{(\w+)/g), match => match[1]))]
    .filter(name => name !== 'count')
    .sort();

describe.each([
  ['de', flattenTranslations(de)],
  ['hu', flattenTranslations(hu)],
])('%s translations', (_language, texts) => {
  it('have every English key', () => {
    expect(Object.keys(englishTexts).filter(key => !texts[key])).toEqual([]);
  });

  it('have no key that English lacks', () => {
    expect(Object.keys(texts).filter(key => !englishTexts[key])).toEqual([]);
  });

  it('use the same variables as English', () => {
    const mismatchedKeys = Object.keys(texts).filter(
      key =>
        String(listVariables(texts[key])) !==
        String(listVariables(englishTexts[key] ?? '')),
    );
    expect(mismatchedKeys).toEqual([]);
  });
});

it('gives every plural key both forms', () => {
  const pluralKeys = Object.keys(englishTexts).flatMap(
    key => key.match(/.+(?=_(?:one|other)$)/) ?? [],
  );
  expect(
    pluralKeys.filter(
      key => !englishTexts[`${key}_one`] || !englishTexts[`${key}_other`],
    ),
  ).toEqual([]);
});
