export function createFakeHinge(initialHinge = null) {
  const listeners = new Set();
  let currentHinge = initialHinge;

  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(currentHinge);
      return () => listeners.delete(listener);
    },
    emitHinge(hinge) {
      currentHinge = hinge;
      listeners.forEach((listener) => listener(hinge));
    }
  };
}
