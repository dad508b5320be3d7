import {once} from 'node:events';
import {createServer} from 'node:net';
import which from 'which';
import {HOST} from '../config';

const REQUIRED_PROGRAMS = {
  firebase: 'Install the Firebase CLI: npm install --global firebase-tools@14',
  java: 'Install Java 17 or later. The Firestore emulator needs it.',
};

export function isProgramInstalled(programName: string): boolean {
  return which.sync(programName, {nothrow: true}) !== null;
}

async function isPortFree(port: number): Promise<boolean> {
  const server = createServer().listen(port, HOST);
  try {
    await once(server, 'listening');
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}

/** One message for each missing program and each busy port. */
export async function listMissingPrerequisites(
  ports: Record<string, number>,
): Promise<string[]> {
  const messages = Object.entries(REQUIRED_PROGRAMS)
    .filter(([programName]) => !isProgramInstalled(programName))
    .map(
      ([programName, instruction]) =>
        `${programName} is not on PATH. ${instruction}`,
    );
  for (const [serverName, port] of Object.entries(ports)) {
    if (!(await isPortFree(port))) {
      messages.push(
        `Port ${port} (${serverName}) is in use. Stop the process that listens on it.`,
      );
    }
  }
  return messages;
}
