import {createCipheriv, createDecipheriv, randomBytes} from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const IV_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

/**
 * Returns the IV, the authentication tag and the ciphertext as one base64 string. `associatedData` is
 * authenticated, so the result cannot be decrypted for another record.
 */
export function encryptSecret(
  plaintext: string,
  key: Buffer,
  associatedData: string,
): string {
  const iv = randomBytes(IV_BYTE_COUNT);
  const cipher = createCipheriv(ALGORITHM, key, iv).setAAD(
    Buffer.from(associatedData),
  );
  const ciphertext = Buffer.concat([cipher.update(plaintext), cipher.final()]);
  return Buffer.concat([iv, cipher.getAuthTag(), ciphertext]).toString(
    'base64',
  );
}

export function decryptSecret(
  encryptedSecret: string,
  key: Buffer,
  associatedData: string,
): string {
  const bytes = Buffer.from(encryptedSecret, 'base64');
  const ciphertextOffset = IV_BYTE_COUNT + TAG_BYTE_COUNT;
  const decipher = createDecipheriv(
    ALGORITHM,
    key,
    bytes.subarray(0, IV_BYTE_COUNT),
    {authTagLength: TAG_BYTE_COUNT},
  )
    .setAAD(Buffer.from(associatedData))
    .setAuthTag(bytes.subarray(IV_BYTE_COUNT, ciphertextOffset));
  return Buffer.concat([
    decipher.update(bytes.subarray(ciphertextOffset)),
    decipher.final(),
  ]).toString();
}
