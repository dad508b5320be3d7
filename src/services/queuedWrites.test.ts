import {DomainError} from '../../domain/common/errors';
import {getErrorCode} from '../../tests/support/getErrorCode';
import {createWriteSender, type Write} from './queuedWrites';

const MESSAGE_WRITE: Write = {
  kind: 'message',
  teamId: 'hawks',
  targetId: 'first',
  payload: {clientId: 'first', body: 'On our way'},
};

function setUpSender(signedInUserId: string) {
  const database = {
    subscribeToQuery: jest.fn(),
    fetchDocument: jest.fn(),
    mergeDocument: jest.fn(),
    resetConnection: jest.fn(),
    close: jest.fn(),
  };
  const sendWrite = createWriteSender(
    {userId: 'dana', database, callFunction: jest.fn()},
    {authStateReady: async () => {}, currentUser: {uid: signedInUserId}},
    {put: jest.fn()},
  );
  return {database, sendWrite};
}

test("a write is not sent under another user's sign-in", async () => {
  const {database, sendWrite} = setUpSender('erik');

  const errorCode = await getErrorCode(sendWrite(MESSAGE_WRITE));

  expect(errorCode).toBe('unauthenticated');
  expect(database.mergeDocument).not.toHaveBeenCalled();
});

test('a message that times out resets the connection for its retry', async () => {
  const {database, sendWrite} = setUpSender('dana');
  database.mergeDocument.mockRejectedValue(
    new DomainError('offline', 'Firestore did not respond'),
  );

  const errorCode = await getErrorCode(sendWrite(MESSAGE_WRITE));

  expect(errorCode).toBe('offline');
  expect(database.resetConnection).toHaveBeenCalled();
});
