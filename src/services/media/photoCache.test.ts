import {createMemoryStorage} from '../../../dev/fakes/deviceFakes';
import {createRecordStorage} from '../recordStorage';
import {getTeamStorage} from '../UserContext';
import {createPhotoCache} from './photoCache';

const photo = {
  kind: 'photo',
  teamId: 'team',
  playerId: 'player',
  photoKey: 'first',
} as const;

async function createFilledCache() {
  const storage = createRecordStorage(createMemoryStorage(), {
    recordError: jest.fn(),
  });
  const cache = createPhotoCache(storage);
  await cache.writePhoto(photo, 'image');
  return {storage, cache};
}

test('returns a written photo', async () => {
  const {cache} = await createFilledCache();

  expect(await cache.readPhoto(photo)).toBe('image');
});

test("misses on the player's newer photoKey", async () => {
  const {cache} = await createFilledCache();

  expect(await cache.readPhoto({...photo, photoKey: 'second'})).toBeNull();
});

test.each([
  ['removes an unlisted', 'second', null],
  ['keeps a listed', 'first', 'image'],
])('retainPhotos %s photo', async (_description, photoKey, expectedImage) => {
  const {cache} = await createFilledCache();

  await cache.retainPhotos(photo.teamId, [photoKey]);

  expect(await cache.readPhoto(photo)).toBe(expectedImage);
});

test("is cleared with the team's storage", async () => {
  const {storage, cache} = await createFilledCache();

  await getTeamStorage(storage, photo.teamId).clearRecords();

  expect(await cache.readPhoto(photo)).toBeNull();
});
