import * as z from 'zod';
import {createIssueOptions} from '../common/fields';

export const INVITE_CODE_LENGTH = 8;

/** Omits 0, O, 1, I and L, and the letters B, G, S, U and Z, which resemble 8, 6, 5, V and 2. */
export const INVITE_CODE_ALPHABET = '23456789ACDEFHJKMNPQRTVWXY';

const INVITE_LINK_PREFIX = 'fieldlight://join/';
const NORMALIZED_CODE_PATTERN = new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`);

/** Includes the typographic dashes that keyboards and mail apps substitute for a hyphen. */
const SEPARATOR_PATTERN = /[\s\u2010-\u2015-]/g;

/** The code segment of the invite link in `text`, or else `text` itself. */
function extractCodeText(text: string): string {
  const [, linkPath] = text.split(INVITE_LINK_PREFIX);
  return linkPath?.match(/^[\w-]+/)?.[0] ?? text;
}

/** Accepts any letter case, spaces and hyphens, and a pasted message that holds the invite link. */
export const inviteCodeSchema = z
  .string()
  .overwrite(text =>
    extractCodeText(text).replace(SEPARATOR_PATTERN, '').toUpperCase(),
  )
  .refine(
    code => NORMALIZED_CODE_PATTERN.test(code),
    createIssueOptions('inviteCodeMalformed'),
  );

/** Splits the code into two groups, as in `HAWK-7M3X`. */
export function formatInviteCode(inviteCode: string): string {
  const groupLength = INVITE_CODE_LENGTH / 2;
  return `${inviteCode.slice(0, groupLength)}-${inviteCode.slice(groupLength)}`;
}

export function createInviteLink(inviteCode: string): string {
  return INVITE_LINK_PREFIX + inviteCode;
}

/** The code in an invite link, or `null` for any other URL. */
export function parseInviteLink(url: string): string | null {
  if (!url.startsWith(INVITE_LINK_PREFIX)) {
    return null;
  }
  return inviteCodeSchema.safeParse(url).data ?? null;
}
