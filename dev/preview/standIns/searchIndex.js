/** A browser has no system search, so this index discards what it receives. */
export const searchIndex = {
  async putItems() {},
  async removeItems() {},
  async removeAllItems() {},
  readChecksum: () => '',
  writeChecksum() {}
};
