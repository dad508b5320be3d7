import {once} from 'node:events';
import express from 'express';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {HOST, PORTS} from '../config';
import {listenOnLoopback} from './listenOnLoopback';

export interface ReceivedMail {
  recipients: string[];
  subject: string;
  text: string;
}

function formatMail({recipients, subject, text}: ReceivedMail) {
  return `To: ${recipients.join(', ')}\nSubject: ${subject}\n\n${text}`;
}

/**
 * Accepts mail over SMTP for any address outside the reserved domain `.invalid`. The inbox shows it as
 * text at `/` and as JSON at `/mail?to=ADDRESS`.
 */
export async function startMailServer(): Promise<void> {
  const receivedMail: ReceivedMail[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({address}, _session, callback) {
      callback(
        address.endsWith('.invalid')
          ? new Error(`mailbox ${address} does not exist`)
          : null,
      );
    },
    onData(stream, {envelope}, callback) {
      const recipients = envelope.rcptTo.map(({address}) => address);
      simpleParser(stream).then(({subject = '', text = ''}) => {
        receivedMail.push({recipients, subject, text});
        callback();
      }, callback);
    },
  });

  const inbox = express();
  inbox.get('/', (_request, response) => {
    const newestFirst = receivedMail.map(formatMail).reverse();
    response
      .type('text/plain')
      .send(newestFirst.join(`\n${'-'.repeat(72)}\n`) || 'No mail yet.');
  });
  inbox.get('/mail', (request, response) => {
    response.json(
      receivedMail.filter(({recipients}) =>
        recipients.includes(String(request.query.to)),
      ),
    );
  });

  await Promise.all([
    once(smtpServer.listen(PORTS.smtp, HOST), 'listening'),
    listenOnLoopback('inbox', inbox),
  ]);
}
