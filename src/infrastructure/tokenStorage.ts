import * as Keychain from 'react-native-keychain';

import type { TokenStorage } from '../domain/platform';

const service = 'com.weirline.token';

export const tokenStorage: TokenStorage = {
  async getToken() {
    const credentials = await Keychain.getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async setToken(token) {
    await Keychain.setGenericPassword('token', token, {
      service,
      // Tracks upload while the phone is locked.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async removeToken() {
    await Keychain.resetGenericPassword({ service });
  },
};
