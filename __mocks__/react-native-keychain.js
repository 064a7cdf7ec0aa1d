// As the library: an empty password is refused, and a missing entry is `false`.
const entries = new Map();

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
    'AccessibleAfterFirstUnlockThisDeviceOnly',
};

export async function setGenericPassword(username, password, { service }) {
  if (!username || !password) {
    throw new Error('you passed empty or null username/password');
  }
  entries.set(service, { service, username, password });
}

export const getGenericPassword = async ({ service }) =>
  entries.get(service) ?? false;

export const resetGenericPassword = async ({ service }) =>
  entries.delete(service);
