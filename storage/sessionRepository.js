const SESSION_KEY = 'session';

/** Keeps `{ token, user: { id, email } }` as one value, so that the two cannot disagree. */
export function createSessionRepository(secureStorage) {
  return {
    async readSession() {
      const text = await secureStorage.getItem(SESSION_KEY);
      return text === null ? null : JSON.parse(text);
    },
    writeSession: (session) => secureStorage.setItem(SESSION_KEY, JSON.stringify(session)),
    deleteSession: () => secureStorage.deleteItem(SESSION_KEY)
  };
}
