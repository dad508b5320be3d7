import {extractCodeDigits} from './credentials';

test.each([
  ['012 345', '012345'],
  ['012345 is your Fieldlight code', '012345'],
  ['0123456', '012345'],
  ['01a', '01'],
])('extractCodeDigits of %j is %j', (text, expected) => {
  expect(extractCodeDigits(text)).toBe(expected);
});
