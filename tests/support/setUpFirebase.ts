import {deleteApp, getApps} from 'firebase/app';
import {setLogLevel} from 'firebase/firestore';

// The SDK logs every denied request and dropped connection, and tests cause both on purpose.
setLogLevel('silent');

afterAll(() => Promise.all(getApps().map(deleteApp)));
