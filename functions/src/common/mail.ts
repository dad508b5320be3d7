import {warn as logWarning} from 'firebase-functions/logger';
import {DomainError} from '../../../domain/common/errors';
import {mailSender, smtpUrl} from './parameters';

/** An SMTP reply code from this value up is a permanent failure. */
const MIN_PERMANENT_REPLY_CODE = 500;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

interface SmtpError {
  code?: string;
  command?: string;
  responseCode?: number;
}

/** Keeps only the codes, because the SMTP server's reply can quote the address. */
function convertSmtpError({code, command, responseCode = 0}: SmtpError) {
  const isAddressRejected =
    command === 'RCPT TO' && responseCode >= MIN_PERMANENT_REPLY_CODE;
  return new DomainError(
    isAddressRejected ? 'mailAddressRejected' : 'mailUnavailable',
    `SMTP command ${command} failed with code ${code} and responseCode ${responseCode}`,
  );
}

/**
 * Sends one plain-text e-mail, or throws `mailAddressRejected` or `mailUnavailable`. The calling function
 * must list `smtpUrl` in its `secrets`.
 */
export async function sendMail(mail: Mail): Promise<void> {
  // Imported on first use, to keep it out of the cold start of the other functions.
  const {createTransport} = await import('nodemailer');
  const transport = createTransport(smtpUrl.value());
  try {
    await transport.sendMail({...mail, from: mailSender.value()});
  } catch (smtpError) {
    const error = convertSmtpError(smtpError as SmtpError);
    logWarning(error.message);
    throw error;
  }
}
