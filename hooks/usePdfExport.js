import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useContainer } from './useContainer';
import { useExportTask } from './useExportTask';
import { useViewCapture } from './useViewCapture';

// 288 pixels per inch, which prints sharply.
const TEXT_IMAGE_PIXELS_PER_POINT = 4;

/** Exports `palettes` as one PDF. While it runs, `progress` is `{ completedCount, totalCount }`. */
export function usePdfExport(palettes, pageSize) {
  const { t } = useTranslation();
  const { exporter } = useContainer();
  const { startTask, cancelTask, runningFormatId, failure } = useExportTask();
  const { captureRequest, captureView } = useViewCapture();
  const [progress, setProgress] = useState(null);

  function renderText(textImage) {
    const pixelSize = {
      width: textImage.width * TEXT_IMAGE_PIXELS_PER_POINT,
      height: textImage.height * TEXT_IMAGE_PIXELS_PER_POINT
    };
    return captureView({ type: 'pdfText', props: { textImage }, pixelSize, format: 'jpg' });
  }

  function createPage(palette) {
    const mood = t(`common.moods.${palette.mood}`);
    const colorCount = t('common.colorCount', { count: palette.colors.length });
    return { palette, caption: palette.mood ? `${colorCount} · ${mood}` : colorCount };
  }

  function sharePdf(shareOptions) {
    const totalCount = palettes.length;
    const title = totalCount === 1 ? palettes[0].name : t('export.pdf.documentTitle');
    const onProgress = (completedCount) => setProgress({ completedCount, totalCount });
    onProgress(0);
    const encodeOptions = { title, pageSize, renderText, onProgress };
    return exporter.sharePdf(palettes.map(createPage), encodeOptions, shareOptions);
  }

  return {
    captureRequest,
    progress: runningFormatId ? progress : null,
    failure,
    startExport: (anchorView) => startTask('pdf', (signal) => sharePdf({ anchorView, signal })),
    cancelExport: cancelTask
  };
}
