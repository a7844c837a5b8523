// The staff site shares this origin.
const stored = (key) => `phone.${key}`;

/** A browser has no keychain, which is one reason why the web build is only a preview. */
export const secrets = {
  get: async (key) => localStorage.getItem(stored(key)),
  set: async (key, text) => localStorage.setItem(stored(key), text),
  remove: async (key) => localStorage.removeItem(stored(key)),
};
