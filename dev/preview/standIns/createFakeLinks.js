export function createFakeLinks(initialUrl = null) {
  const listeners = new Set();
  let pendingUrl = initialUrl;

  return {
    async getInitialUrl() {
      const url = pendingUrl;
      pendingUrl = null;
      return url;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitUrl(url) {
      listeners.forEach((listener) => listener(url));
    }
  };
}
