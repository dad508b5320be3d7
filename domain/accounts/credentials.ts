import * as z from 'zod';
import {createTextSchema} from '../common/fields';
import {MAX_DISPLAY_NAME_LENGTH} from './models';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export const ONE_TIME_CODE_LENGTH = 6;
export const ONE_TIME_CODE_LIFETIME_MINUTES = 10;

export const displayNameSchema = createTextSchema(MAX_DISPLAY_NAME_LENGTH);

export const existingPasswordSchema = z
  .string()
  .min(1)
  .max(MAX_PASSWORD_LENGTH);

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH)
  .max(MAX_PASSWORD_LENGTH);

export const oneTimeCodeSchema = z
  .string()
  .length(ONE_TIME_CODE_LENGTH)
  .regex(/^\d+$/);

/** The code's digits in typed or pasted text, such as "123 456". */
export function extractCodeDigits(text: string): string {
  return text.replace(/\D/g, '').slice(0, ONE_TIME_CODE_LENGTH);
}
