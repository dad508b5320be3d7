import * as Keychain from 'react-native-keychain';
import type {SecretStorage} from '../deviceServices';

function getServiceName(userId: string, key: string) {
  return `fieldlight/${userId}/${key}`;
}

export const keychainSecretStorage: SecretStorage = {
  async getSecret(userId, key) {
    const credentials = await Keychain.getGenericPassword({
      service: getServiceName(userId, key),
    });
    return credentials ? credentials.password : null;
  },
  async setSecret(userId, key, secret) {
    await Keychain.setGenericPassword(userId, secret, {
      service: getServiceName(userId, key),
      accessible: Keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    });
  },
  async removeSecret(userId, key) {
    await Keychain.resetGenericPassword({service: getServiceName(userId, key)});
  },
  async clearSecrets(userId, keyPrefix = '') {
    const services = await Keychain.getAllGenericPasswordServices();
    const userServices = services.filter(service =>
      service.startsWith(getServiceName(userId, keyPrefix)),
    );
    await Promise.all(
      userServices.map(service => Keychain.resetGenericPassword({service})),
    );
  },
};
