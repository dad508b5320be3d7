import {mailSender, smtpUrl} from './parameters';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** Sends one plain-text e-mail. The calling function must list `smtpUrl` in its `secrets`. */
export async function sendMail(mail: Mail): Promise<void> {
  // Imported on first use, to keep it out of the cold start of the other functions.
  const {createTransport} = await import('nodemailer');
  await createTransport(smtpUrl.value()).sendMail({
    ...mail,
    from: mailSender.value(),
  });
}
