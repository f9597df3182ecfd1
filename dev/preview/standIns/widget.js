/** A browser has no Home Screen. The snapshot goes to sessionStorage for inspection. */
export const widget = {
  async publishSnapshot(snapshotJson) {
    window.sessionStorage.setItem('widgetSnapshot', snapshotJson);
  },
  isPinSupported: () => false
};
