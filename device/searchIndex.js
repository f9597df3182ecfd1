import { requireNativeModule } from 'expo';
import { File, Paths } from 'expo-file-system';

const FandeckSearch = requireNativeModule('FandeckSearch');

// Backups include neither the index nor the cache, so a restored device rebuilds its index.
const getChecksumFile = () => new File(Paths.cache, 'search-index-checksum.txt');

/** Core Spotlight on iOS, AppSearch on Android. An item is `{ url, title, subtitle }`. */
export const searchIndex = {
  putItems: (items) => FandeckSearch.putItems(items),
  removeItems: (urls) => FandeckSearch.removeItems(urls),
  removeAllItems: () => FandeckSearch.removeAllItems(),
  readChecksum() {
    const file = getChecksumFile();
    return file.exists ? file.textSync() : '';
  },
  writeChecksum(checksum) {
    getChecksumFile().write(checksum);
  }
};
