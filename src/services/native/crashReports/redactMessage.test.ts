import {redactMessage} from './redactMessage';

test.each([
  ['an e-mail address', 'dana.chen+team@example.com', '[e-mail]'],
  ['a web URL', 'https://example.com/calendar?token=abc', '[url]'],
  ['an ingest URL', 'rtmps://live-api-s.facebook.com:443/rtmp/key', '[url]'],
  ['a deep link', 'fieldlight://join/ABCDEF', '[url]'],
  ['a document path', 'teams/hawks/players/mina', '[path]'],
  ['a user ID', 'kXbTqLmNpRsVwYzAcDeFgHiJkLmN', '[id]'],
  ['a UUID', '3f2b8c1e-9d4a-4e6f-8a7b-1c2d3e4f5a6b', '[id]'],
  ['a YouTube stream key', 'abcd-efgh-ijkl-mnop', '[id]'],
  ['a Facebook stream key', 'FB-1234567890-0-AbCdEfGh', '[id]'],
  ['a sign-in code', '482913', '[id]'],
  ['an invite code', 'HKWXPQ', '[id]'],
  ['double-quoted text', '"Mina \\"Mimi\\" Chen"', '[text]'],
  ['single-quoted text', "'Mina O'Brien'", '[text]'],
])('redacts %s', (_description, value, expectedReplacement) => {
  expect(redactMessage(`value ${value} is invalid`)).toBe(
    `value ${expectedReplacement} is invalid`,
  );
});

test.each([
  "Cannot read property 'score' of undefined",
  'expectedVersion 4 does not match gameState.version 5',
  'Firebase: Error (auth/user-disabled).',
])('keeps the technical message: %s', message => {
  expect(redactMessage(message)).toBe(message);
});

test('drops an e-mail address that the length limit would cut', () => {
  const message = `${'a '.repeat(247)}dana.chen@example.com`;

  expect(redactMessage(message)).not.toContain('dana');
});
