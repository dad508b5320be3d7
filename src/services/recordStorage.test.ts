import {createMemoryStorage} from '../../dev/fakes/deviceFakes';
import {createRecordStorage, getUserStorage} from './recordStorage';

function setUpStorage() {
  const deviceStorage = createMemoryStorage();
  const recordError = jest.fn();
  return {
    deviceStorage,
    recordError,
    storage: createRecordStorage(deviceStorage, {recordError}),
  };
}

test('reads a record of format version 1', async () => {
  const {deviceStorage, storage} = setUpStorage();
  await deviceStorage.setItem(
    'fieldlight/users/dana/selectedTeamId',
    '{"formatVersion":1,"data":"hawks"}',
  );

  expect(
    await getUserStorage(storage, 'dana').readRecord('selectedTeamId'),
  ).toBe('hawks');
});

test('writes a record with its format version', async () => {
  const {deviceStorage, storage} = setUpStorage();

  await storage.writeRecord('key', 'hawks');

  expect(await deviceStorage.getItem('fieldlight/key')).toBe(
    '{"formatVersion":1,"data":"hawks"}',
  );
});

test('a record of an unknown format version reads as missing', async () => {
  const {deviceStorage, storage} = setUpStorage();
  await deviceStorage.setItem(
    'fieldlight/key',
    '{"formatVersion":2,"data":"hawks"}',
  );

  expect(await storage.readRecord('key')).toBeNull();
});

test('readAllRecords skips a corrupt record and keeps the others', async () => {
  const {deviceStorage, storage} = setUpStorage();
  await storage.writeRecord('valid', 1);
  await deviceStorage.setItem('fieldlight/corrupt', '{"formatVersion":1,"da');

  expect(await storage.readAllRecords()).toEqual(new Map([['valid', 1]]));
});

test('the report of a corrupt record does not quote its content', async () => {
  const {deviceStorage, storage, recordError} = setUpStorage();
  await deviceStorage.setItem('fieldlight/corrupt', 'Maya Chen');

  await storage.readRecord('corrupt');

  expect(recordError).toHaveBeenCalledWith(
    new Error('stored record of 9 characters is not valid JSON'),
  );
});

test("clearing one user's records keeps those of a user whose ID starts the same", async () => {
  const {storage} = setUpStorage();
  await getUserStorage(storage, 'dan').writeRecord('key', 'first');
  await getUserStorage(storage, 'dana').writeRecord('key', 'second');

  await getUserStorage(storage, 'dan').clearRecords();

  expect(await storage.readAllRecords()).toEqual(
    new Map([['users/dana/key', 'second']]),
  );
});

test('clearRecords also removes a write that has not finished', async () => {
  const {storage} = setUpStorage();

  await Promise.all([storage.writeRecord('key', 1), storage.clearRecords()]);

  expect(await storage.readRecord('key')).toBeNull();
});
