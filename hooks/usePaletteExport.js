import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dimensions } from 'react-native';
import { POSTER_PIXEL_SIZE } from '../constants/export';
import { useContainer } from './useContainer';
import { useExportTask } from './useExportTask';
import { usePhotoSource } from './usePhotoSource';
import { useSettingsStore } from './useStores';
import { useViewCapture } from './useViewCapture';

/** The screen includes the system bars and any other app beside this one; the window does not. */
function getScreenPixelSize() {
  const { width, height, scale } = Dimensions.get('screen');
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

/** The state and actions of the export sheet. */
export function usePaletteExport(palette) {
  const { t } = useTranslation();
  const { exporter } = useContainer();
  const layout = useSettingsStore((state) => state.defaultLayout);
  const photoSource = usePhotoSource(palette.photoId);
  const { startTask, cancelTask, runningFormatId, failure } = useExportTask();
  const { captureRequest, captureView } = useViewCapture();
  const [hasTintsAndShades, setHasTintsAndShades] = useState(false);
  const lastAnchorRef = useRef(null);

  function shareFormat(formatId, shareOptions) {
    function shareCapture(props, pixelSize, suffix) {
      const captureImage = () => captureView({ type: formatId, props, pixelSize, format: 'png' });
      return exporter.sharePng({ name: palette.name, suffix }, captureImage, shareOptions);
    }
    const actionsByFormatId = {
      poster: () => shareCapture({ palette }, POSTER_PIXEL_SIZE),
      photoPoster: () =>
        shareCapture({ palette, photoSource }, POSTER_PIXEL_SIZE, t('export.suffixes.photo')),
      wallpaper: () =>
        shareCapture({ palette, layout }, getScreenPixelSize(), t('export.suffixes.wallpaper')),
      procreate: () => exporter.shareProcreate(palette, { hasTintsAndShades }, shareOptions),
      ase: () => exporter.shareAse(palette, shareOptions)
    };
    return actionsByFormatId[formatId]();
  }

  function startExport(formatId, anchorView) {
    startTask(formatId, (signal) => {
      lastAnchorRef.current = anchorView;
      return shareFormat(formatId, { anchorView, signal });
    });
  }

  return {
    layout,
    photoSource,
    hasTintsAndShades,
    setHasTintsAndShades,
    captureRequest,
    runningFormatId,
    failure,
    startExport,
    retryExport: () => startExport(failure.formatId, lastAnchorRef.current),
    cancelExport: cancelTask
  };
}
