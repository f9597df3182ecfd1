import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { selectPalette } from '../libs/widget/rotation';
import { createSnapshotBuilder } from '../libs/widget/snapshot';
import { usePaletteStore, useSettingsStore } from './useStores';

/** Runs a widget with the default settings on the snapshot that the real widgets receive. */
export function useWidgetPreview() {
  const { t } = useTranslation();
  const paletteState = usePaletteStore((state) => state);
  const installId = useSettingsStore((state) => state.installId);
  const settings = useSettingsStore((state) => state.widgetDefaults);
  const [position, setPosition] = useState(null);

  const buildSnapshot = useMemo(
    () => createSnapshotBuilder({ installId, translate: t }),
    [installId, t]
  );
  const { sources, sizes } = useMemo(
    () => buildSnapshot(paletteState, settings),
    [buildSnapshot, paletteState, settings]
  );

  const palettes = sources.find(({ id }) => id === settings.sourceId)?.palettes ?? [];
  const palette = selectPalette(palettes, position);
  return {
    settings,
    sources,
    palette,
    shapes: palette ? sizes[settings.size].shapes[settings.layout][palette.colors.length] : [],
    showNextPalette: () => setPosition(selectPalette(palettes, position, 1))
  };
}
