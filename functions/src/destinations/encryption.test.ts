import {randomBytes} from 'node:crypto';
import {decryptSecret, encryptSecret} from './encryption';

const key = randomBytes(32);
const encryptedSecret = encryptSecret('stream key', key, 'record');

test('decryptSecret reverses encryptSecret', () => {
  expect(decryptSecret(encryptedSecret, key, 'record')).toBe('stream key');
});

test('each encryption of one secret differs', () => {
  expect(encryptSecret('stream key', key, 'record')).not.toBe(encryptedSecret);
});

test('another key does not decrypt a secret', () => {
  expect(() =>
    decryptSecret(encryptedSecret, randomBytes(32), 'record'),
  ).toThrow();
});

test('a secret cannot be decrypted for another record', () => {
  expect(() => decryptSecret(encryptedSecret, key, 'other record')).toThrow();
});
