import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme';
import { usePane } from '../../hooks/useWindowLayout';
import Text from '../common/Text';
import ExportTile from './ExportTile';
import {
  PdfThumbnail,
  PhotoPosterThumbnail,
  PosterThumbnail,
  WallpaperThumbnail
} from './thumbnails';

// The share of the sheet's width that keeps the longest word of a title on one line.
const MIN_COLUMN_WIDTH = 88;
const THUMBNAILS_BY_FORMAT_ID = {
  poster: PosterThumbnail,
  photoPoster: PhotoPosterThumbnail,
  wallpaper: WallpaperThumbnail,
  pdf: PdfThumbnail
};

/** The picture formats, in one row, or in two on a narrow sheet or with large text. */
export default function ExportTiles({ palette, layout, photoSource, runningFormatId, onSelect }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const sheetWidth = Math.min(usePane().width, SIZES.maxContentWidth);
  const isPhotoMissing = Boolean(palette.photoId) && !photoSource;
  const formatIds = Object.keys(THUMBNAILS_BY_FORMAT_ID).filter(
    (formatId) => formatId !== 'photoPoster' || palette.photoId
  );
  const fitsOneRow = sheetWidth / formatIds.length >= MIN_COLUMN_WIDTH * fontScale;
  const rows = fitsOneRow ? [formatIds] : [formatIds.slice(0, 2), formatIds.slice(2)];

  function renderTile(formatId) {
    const Thumbnail = THUMBNAILS_BY_FORMAT_ID[formatId];
    return (
      <ExportTile
        key={formatId}
        title={t(`export.formats.${formatId}`)}
        isBusy={runningFormatId === formatId}
        isDisabled={formatId === 'photoPoster' && isPhotoMissing}
        onPress={(anchorView) => onSelect(formatId, anchorView)}
      >
        <Thumbnail palette={palette} layout={layout} photoSource={photoSource} />
      </ExportTile>
    );
  }

  return (
    <View style={styles.rows}>
      {rows.map((row) => (
        <View key={row[0]} style={styles.row}>
          {row.map(renderTile)}
        </View>
      ))}
      {isPhotoMissing && (
        <Text variant="caption" color="textSecondary">
          {t('export.photoMissing')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm }
});
