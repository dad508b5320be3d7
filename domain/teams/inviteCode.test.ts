import {
  createInviteLink,
  formatInviteCode,
  INVITE_CODE_ALPHABET,
  inviteCodeSchema,
  parseInviteLink,
} from './inviteCode';

test('the alphabet has no look-alike characters', () => {
  expect(INVITE_CODE_ALPHABET).not.toMatch(/[0O1ILBGSUZ]/);
});

test('formatInviteCode makes two groups of four', () => {
  expect(formatInviteCode('HAWK7M3X')).toBe('HAWK-7M3X');
});

describe('inviteCodeSchema', () => {
  test.each(['hawk7m3x', 'HAWK-7M3X', ' Hawk 7m3x\n', 'HAWK – 7M3X'])(
    'normalizes %j',
    text => {
      expect(inviteCodeSchema.parse(text)).toBe('HAWK7M3X');
    },
  );

  test.each(['', 'HAWK7M3', 'HAWK7M3XX', 'HAWK/M3X'])('rejects %j', text => {
    expect(inviteCodeSchema.safeParse(text).success).toBe(false);
  });
});

describe('parseInviteLink', () => {
  test.each([
    createInviteLink('HAWK7M3X'),
    'fieldlight://join/hawk-7m3x/',
    'fieldlight://join/HAWK7M3X?source=chat',
  ])('reads the code of %s', url => {
    expect(parseInviteLink(url)).toBe('HAWK7M3X');
  });

  test.each([
    'fieldlight://join/',
    'fieldlight://watch/HAWK7M3X',
    'https://example.com/join/HAWK7M3X',
  ])('returns null for %s', url => {
    expect(parseInviteLink(url)).toBeNull();
  });
});

test('inviteCodeSchema takes the code from a pasted invitation', () => {
  const invitation = `Join Riverside Hawks. Open ${createInviteLink('HAWK7M3X')}. See you there!`;

  expect(inviteCodeSchema.parse(invitation)).toBe('HAWK7M3X');
});
