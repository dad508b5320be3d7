import * as z from 'zod';
import {emailSchema} from '../common/fields';
import {displayNameSchema, oneTimeCodeSchema} from './credentials';

export const accountRequestSchemas = {
  sendSignInCode: z.strictObject({email: emailSchema}),
  redeemSignInCode: z.strictObject({
    email: emailSchema,
    code: oneTimeCodeSchema,
  }),
  sendVerificationCode: z.strictObject({}),
  redeemVerificationCode: z.strictObject({code: oneTimeCodeSchema}),
  updateDisplayName: z.strictObject({displayName: displayNameSchema}),
  deleteAccount: z.strictObject({}),
};

export interface AccountResponses {
  redeemSignInCode: {customToken: string; isPasswordRemoved: boolean};
  /** Signing in with the token renews the session, which Firebase requires before a password change. */
  redeemVerificationCode: {customToken: string};
}

export type AccountErrorCode =
  | 'accountDisabled'
  | 'codeExpired'
  | 'codeIncorrect'
  | 'codesLocked'
  | 'credentialsIncorrect'
  | 'displayNameRequired'
  | 'emailTaken'
  | 'mailAddressRejected'
  | 'mailUnavailable'
  | 'passwordWeak';
