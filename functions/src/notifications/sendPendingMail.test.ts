import {DomainError} from '../../../domain/common/errors';
import {sendMail} from '../common/mail';
import {sendPendingMail} from './sendPendingMail';

jest.mock('../common/mail', () => ({sendMail: jest.fn()}));

const smtpOutage = new DomainError('mailUnavailable', 'responseCode 421');

function buildPendingMail() {
  return {
    mail: {to: 'dana@fieldlight.test', subject: 'Cancelled', text: ''},
    markHandled: jest.fn(),
  };
}

beforeEach(() => jest.mocked(sendMail).mockReset());

test('a mail stays pending until the SMTP server has accepted it', async () => {
  const pendingMail = buildPendingMail();
  jest.mocked(sendMail).mockImplementation(async () => {
    expect(pendingMail.markHandled).not.toHaveBeenCalled();
  });

  await sendPendingMail([pendingMail]);

  expect(pendingMail.markHandled).toHaveBeenCalled();
});

test('an SMTP outage leaves the mail pending and fails the run', async () => {
  const pendingMail = buildPendingMail();
  jest.mocked(sendMail).mockRejectedValue(smtpOutage);

  await expect(sendPendingMail([pendingMail])).rejects.toThrow(
    '1 of 1 e-mails need a retry',
  );
  expect(pendingMail.markHandled).not.toHaveBeenCalled();
});

test('one failure does not stop the later batches', async () => {
  jest.mocked(sendMail).mockRejectedValueOnce(smtpOutage);

  await expect(
    sendPendingMail(Array.from({length: 25}, buildPendingMail)),
  ).rejects.toThrow('1 of 25 e-mails need a retry');
  expect(sendMail).toHaveBeenCalledTimes(25);
});
