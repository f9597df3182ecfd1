import { listHexes } from '../libs/color/hex';
import { hashText } from '../libs/hashText';
import { createLink } from '../libs/links';

const BATCH_SIZE = 250;
const UNKNOWN_CHECKSUM = '';

const createPaletteLink = (id) => createLink('palette', { id });
const formatColors = (palette) => listHexes(palette.colors).join(' ');
const hashPalette = (palette) => hashText(palette.id + palette.name + formatColors(palette));

function createItem(palette) {
  return {
    url: createPaletteLink(palette.id),
    title: palette.name,
    subtitle: formatColors(palette)
  };
}

function computeChecksum(entriesById) {
  let sum = 0;
  entriesById.forEach(({ hash }) => {
    sum += hash;
  });
  return String(sum);
}

/** Yields to the event loop between batches, so that touches are handled during a long update. */
async function forEachBatch(values, processBatch) {
  for (let start = 0; start < values.length; start += BATCH_SIZE) {
    if (start > 0) await new Promise((resolve) => setTimeout(resolve));
    await processBatch(values.slice(start, start + BATCH_SIZE));
  }
}

/**
 * Returns `updateSearchIndex(palettes)`, which sends `searchIndex` only what differs from its
 * contents. Calls must not overlap.
 */
export function createSearchIndexer(searchIndex) {
  // `{ palette, hash }` by id for each indexed palette, or null while the contents are unknown.
  let indexedEntries = null;

  /** Rebuilds the index unless its stored checksum shows that it already holds `palettes`. */
  async function verifyIndex(palettes, storedChecksum) {
    const entries = new Map();
    await forEachBatch(palettes, (batch) => {
      batch.forEach((palette) => entries.set(palette.id, { palette, hash: hashPalette(palette) }));
    });
    if (computeChecksum(entries) !== storedChecksum) {
      await searchIndex.removeAllItems();
      await forEachBatch(palettes, (batch) => searchIndex.putItems(batch.map(createItem)));
    }
    return entries;
  }

  async function putChangedPalettes(palettes, entries) {
    const candidates = palettes.filter((palette) => entries.get(palette.id)?.palette !== palette);
    await forEachBatch(candidates, async (batch) => {
      const items = [];
      for (const palette of batch) {
        const hash = hashPalette(palette);
        if (hash !== entries.get(palette.id)?.hash) items.push(createItem(palette));
        entries.set(palette.id, { palette, hash });
      }
      if (items.length > 0) await searchIndex.putItems(items);
    });
  }

  async function removeMissingPalettes(palettes, entries) {
    const ids = new Set(palettes.map(({ id }) => id));
    const missingIds = [...entries.keys()].filter((id) => !ids.has(id));
    missingIds.forEach((id) => entries.delete(id));
    await forEachBatch(missingIds, (batch) =>
      searchIndex.removeItems(batch.map(createPaletteLink))
    );
  }

  async function applyChanges(palettes, entries) {
    await putChangedPalettes(palettes, entries);
    if (entries.size > palettes.length) await removeMissingPalettes(palettes, entries);
    return entries;
  }

  return async function updateSearchIndex(palettes) {
    const entries = indexedEntries;
    const storedChecksum = searchIndex.readChecksum();
    // If this update fails or the process ends during it, the next update rebuilds the index.
    indexedEntries = null;
    searchIndex.writeChecksum(UNKNOWN_CHECKSUM);

    indexedEntries = entries
      ? await applyChanges(palettes, entries)
      : await verifyIndex(palettes, storedChecksum);
    searchIndex.writeChecksum(computeChecksum(indexedEntries));
  };
}
