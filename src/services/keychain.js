import * as Keychain from 'react-native-keychain';

const service = 'com.pestmark.app.session';

export const keychain = {
  async getCredentials() {
    const entry = await Keychain.getGenericPassword({ service });
    return entry ? { userId: entry.username, token: entry.password } : null;
  },

  async setCredentials({ userId, token }) {
    await Keychain.setGenericPassword(userId, token, {
      service,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },

  async clearCredentials() {
    await Keychain.resetGenericPassword({ service });
  },
};
