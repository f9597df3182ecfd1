export function createFakeSearchIndex() {
  const itemsByUrl = new Map();
  let storedChecksum = '';

  return {
    putItems: jest.fn(async (items) => items.forEach((item) => itemsByUrl.set(item.url, item))),
    removeItems: jest.fn(async (urls) => urls.forEach((url) => itemsByUrl.delete(url))),
    removeAllItems: jest.fn(async () => itemsByUrl.clear()),
    readChecksum: () => storedChecksum,
    writeChecksum(checksum) {
      storedChecksum = checksum;
    },
    listItems: () => [...itemsByUrl.values()]
  };
}
