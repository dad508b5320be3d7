import fc from 'fast-check';
import {splitLinks} from './links';

function listUrls(text: string) {
  return splitLinks(text).flatMap(({url}) => url ?? []);
}

test.each([
  [
    'Sign up at https://example.com/form?team=12.',
    'https://example.com/form?team=12',
  ],
  ['Maps (www.example.org/field)', 'http://www.example.org/field'],
  ['Https://example.com', 'https://example.com'],
])('finds the link in %j', (text, expectedUrl) => {
  expect(listUrls(text)).toEqual([expectedUrl]);
});

test.each([
  'ftp://example.com/file',
  'mailto:coach@example.com',
  'coach@example.com',
  'tel:5550100',
  'fieldlight://join',
  '//example.com',
  'Kick-off is at 9.30',
])('finds no link in %j', text => {
  expect(listUrls(text)).toEqual([]);
});

test('the segments add up to the text', () => {
  const textArbitrary = fc
    .array(fc.oneof(fc.string(), fc.webUrl()))
    .map(parts => parts.join(' '));

  fc.assert(
    fc.property(
      textArbitrary,
      text =>
        splitLinks(text)
          .map(segment => segment.text)
          .join('') === text,
    ),
    {seed: 1},
  );
});
