import { findMissingBuiltIns } from './findMissingBuiltIns.js';

test.each([
  ['crypto.randomUUID()', ['crypto']],
  ['structuredClone(new TextDecoder())', ['structuredClone', 'TextDecoder']],
  ['new Intl.PluralRules("pt")', ['Intl.PluralRules']],
  ['Object.groupBy([], String)', ['Object.groupBy']],
  ['lines => lines?.toSorted()', ['toSorted']],
  ['typeof crypto === "object" && crypto.randomUUID()', []],
  ['document => document.id', []],
  ['new URLSearchParams(Object.entries({}))', []],
])('%s lacks %j', (code, names) => {
  expect(findMissingBuiltIns(code)).toEqual(names);
});
