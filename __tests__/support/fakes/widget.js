export function createFakeWidget({ isPinSupported = false } = {}) {
  let snapshot = null;

  return {
    publishSnapshot: jest.fn(async (snapshotJson) => {
      snapshot = JSON.parse(snapshotJson);
    }),
    isPinSupported: () => isPinSupported,
    requestPin: jest.fn(async () => {}),
    getSnapshot: () => snapshot
  };
}
