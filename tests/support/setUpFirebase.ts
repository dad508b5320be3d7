import {setImmediate} from 'node:timers/promises';
import {deleteApp, getApps} from 'firebase/app';
import {setLogLevel} from 'firebase/firestore';

// The SDK logs every denied request and dropped connection, and tests cause both on purpose.
setLogLevel('silent');

// Loading a suite's modules blocks the event loop, and an emulator can close an idle connection in that
// time. Two turns of the loop let fetch see the close before it reuses the connection.
beforeAll(async () => {
  await setImmediate();
  await setImmediate();
});

afterAll(() => Promise.all(getApps().map(deleteApp)));
