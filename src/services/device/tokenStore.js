import * as Keychain from 'react-native-keychain';

const ENTRY = { service: 'com.cantonesetranscription.token' };

export const TokenStore = {
  async read() {
    const entry = await Keychain.getGenericPassword(ENTRY);
    return entry ? entry.password : null;
  },
  write: token =>
    Keychain.setGenericPassword('token', token, {
      ...ENTRY,
      // A recording keeps sending while the phone is locked.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clear: () => Keychain.resetGenericPassword(ENTRY),
};
