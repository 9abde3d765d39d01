import EncryptedStorage from 'react-native-encrypted-storage';

/** Where Firebase Auth keeps its refresh token. */
export const createSecrets = () => ({
  getItem: async key => (await EncryptedStorage.getItem(key)) ?? null,
  setItem: (key, value) => EncryptedStorage.setItem(key, value),
  async removeItem(key) {
    // iOS rejects the removal of a missing key.
    if (await EncryptedStorage.getItem(key)) {
      await EncryptedStorage.removeItem(key);
    }
  },
});
