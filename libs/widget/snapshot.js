import { COLOR_COUNTS, LAYOUTS } from '../../constants/palette';
import { MAX_SOURCE_PALETTE_COUNT, SNAPSHOT_VERSION, WIDGET_SIZES } from '../../constants/widget';
import { getLabelColor } from '../color/contrast';
import { listHexes } from '../color/hex';
import { hashText } from '../hashText';
import { PACKS } from '../palette/catalog';
import { listScopePalettes } from '../palette/scopes';
import { computeWidgetShapes } from './widgetShapes';

const USER_SOURCE_IDS = ['liked', 'mine'];

function mapToObject(keys, getValue) {
  return Object.fromEntries(keys.map((key) => [key, getValue(key)]));
}

function createSizes() {
  return mapToObject(Object.keys(WIDGET_SIZES), (size) => ({
    ...WIDGET_SIZES[size],
    shapes: mapToObject(LAYOUTS, (layout) =>
      mapToObject(COLOR_COUNTS, (colorCount) => computeWidgetShapes({ size, layout, colorCount }))
    )
  }));
}

/** Keeps the first MAX_SOURCE_PALETTE_COUNT of `palettes`, in a shuffled but stable order. */
function createSource({ id, name, palettes }, rankSeed) {
  const rankedPalettes = palettes.slice(0, MAX_SOURCE_PALETTE_COUNT).map((palette) => ({
    id: palette.id,
    rank: hashText(palette.id, rankSeed),
    name: palette.name,
    colors: listHexes(palette.colors),
    labelColors: palette.colors.map(({ hex }) => getLabelColor(hex))
  }));
  return { id, name, palettes: rankedPalettes.sort((first, second) => first.rank - second.rank) };
}

/**
 * Computes the packs and shapes once, and returns `buildSnapshot(paletteState, widgetDefaults)`.
 * docs/native.md describes the snapshot's format.
 */
export function createSnapshotBuilder({ installId, translate }) {
  const rankSeed = hashText(installId);
  const packSources = PACKS.map((pack) => createSource(pack, rankSeed));
  const layouts = LAYOUTS.map((id) => ({ id, name: translate(`common.layouts.${id}`) }));
  const sizes = createSizes();

  return function buildSnapshot(paletteState, { sourceId, layout }) {
    const userSources = USER_SOURCE_IDS.map((id) => {
      const name = translate(`widget.sources.${id}`);
      return createSource({ id, name, palettes: listScopePalettes(id, paletteState) }, rankSeed);
    });
    return {
      version: SNAPSHOT_VERSION,
      defaults: { sourceId, layout },
      sources: [...userSources, ...packSources],
      layouts,
      sizes
    };
  };
}
