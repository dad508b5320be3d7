import {ONE_TIME_CODE_LIFETIME_MINUTES} from '../../../domain/accounts/credentials';
import type {Mail} from '../common/mail';

const INSTRUCTION_BY_PURPOSE = {
  signIn: 'Enter this code in Fieldlight to sign in:',
  verification: 'Enter this code in Fieldlight to confirm your e-mail address:',
};

export type CodePurpose = keyof typeof INSTRUCTION_BY_PURPOSE;

export function createCodeMail(
  email: string,
  purpose: CodePurpose,
  code: string,
): Mail {
  return {
    to: email,
    subject: `${code} is your Fieldlight code`,
    text: [
      INSTRUCTION_BY_PURPOSE[purpose],
      code,
      `It works once, for the next ${ONE_TIME_CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.`,
      "If you didn't ask for it, you can ignore this e-mail.",
    ].join('\n\n'),
  };
}
