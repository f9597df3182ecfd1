const listeners = new Set();
let pendingUrl = new URLSearchParams(window.location.search).get('link');

/** `?link=<encoded link>` simulates a cold start, and `emitUrl` a warm start. */
export const links = {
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
