import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { listHexes } from '../../libs/color/hex';
import { assignPreviewRoles } from '../../libs/insights/previewRoles';
import ColumnPage from '../common/ColumnPage';
import Notice from '../common/Notice';
import AppPreview from './previews/AppPreview';
import ChartPreview from './previews/ChartPreview';
import PosterPreview from './previews/PosterPreview';

export default function PreviewTab({ colors, shuffleCount, hasFooter }) {
  const { t } = useTranslation();
  const hexes = listHexes(colors);
  const roles = assignPreviewRoles(hexes, shuffleCount);
  const addedHexes = [roles.background.fill, roles.background.text].filter(
    (hex) => !hexes.includes(hex)
  );

  return (
    <ColumnPage hasFooter={hasFooter}>
      <View style={styles.row}>
        <PosterPreview roles={roles} style={styles.half} />
        <AppPreview roles={roles} style={styles.half} />
      </View>
      <View style={styles.column}>
        <ChartPreview roles={roles} />
        {addedHexes.length > 0 && (
          <Notice
            message={t('insights.preview.addedColors', {
              count: addedHexes.length,
              first: addedHexes[0],
              second: addedHexes[1]
            })}
          />
        )}
      </View>
    </ColumnPage>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  half: { flex: 1 },
  column: { gap: SPACING.md }
});
