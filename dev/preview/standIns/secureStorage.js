const KEY_PREFIX = 'secureStorage.';

/** A browser has no keychain, so the preview keeps the session in localStorage, unencrypted. */
export const secureStorage = {
  getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  deleteItem: async (key) => localStorage.removeItem(KEY_PREFIX + key)
};
