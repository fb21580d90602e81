import { extractCode } from './CodeInput';

it.each([
  ['a typed digit', '48', '482', '482'],
  ['a deleted digit', '482', '48', '48'],
  ['a seventh digit', '482913', '4829137', '482913'],
  ['a paste with spaces', '', ' 482 913 ', '482913'],
  ['a paste after typed digits', '12', '12482913', '482913'],
  ['a pasted sentence', '', 'Valid for 10 minutes: 482913.', '482913'],
])('extracts the code from %s', (_, previousCode, text, expectedCode) => {
  expect(extractCode(text, previousCode)).toBe(expectedCode);
});
