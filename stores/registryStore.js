import { createStore } from 'zustand/vanilla';

/** Holds the `entries` that mounted components have registered, oldest first. */
export function createRegistryStore() {
  return createStore((set) => ({
    entries: [],
    /** Adds the object `entry` and returns a function that removes it. */
    register(entry) {
      set(({ entries }) => ({ entries: [...entries, entry] }));
      return () => set(({ entries }) => ({ entries: entries.filter((item) => item !== entry) }));
    }
  }));
}
