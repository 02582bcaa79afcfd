import { BUILT_IN_CITIES } from '@walkday/core';
import { signLanguages } from './country-language';

test.each([
  ['Germany', ['de']],
  ['Russia', ['ru']],
  ['Norway', ['nb']],
  ['Taiwan', ['zh-hant', 'zh']],
  ['Atlantis', []],
])('signs in %s are in %j', (country, languages) => {
  expect(signLanguages(country)).toEqual(languages);
});

test("every built-in city's country is known", () => {
  expect(BUILT_IN_CITIES.filter(({ country }) => signLanguages(country).length === 0)).toEqual([]);
});
