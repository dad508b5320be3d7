import {getServerUrl} from '../../dev/config';
import type {ReceivedMail} from '../../dev/servers/mailServer';

/** The mail that the dev SMTP server has received for `address`, oldest first. */
export async function readInbox(address: string): Promise<ReceivedMail[]> {
  const response = await fetch(
    `${getServerUrl('inbox')}/mail?${new URLSearchParams({to: address})}`,
  );
  return response.json();
}
