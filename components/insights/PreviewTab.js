import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { assignPreviewRoles } from '../../libs/insights/previewRoles';
import Notice from '../common/Notice';
import AppPreview from './previews/AppPreview';
import ChartPreview from './previews/ChartPreview';
import PosterPreview from './previews/PosterPreview';
import TabPage from './TabPage';

export default function PreviewTab({ colors, shuffleCount }) {
  const { t } = useTranslation();
  const hexes = colors.map((color) => color.hex);
  const roles = assignPreviewRoles(hexes, shuffleCount);
  const textHex = roles.background.text;

  return (
    <TabPage hasFooter>
      <View style={styles.row}>
        <PosterPreview roles={roles} style={styles.half} />
        <AppPreview roles={roles} style={styles.half} />
      </View>
      <View style={styles.column}>
        <ChartPreview roles={roles} />
        {!hexes.includes(textHex) && (
          <Notice message={t('insights.preview.adjustedText', { hex: textHex })} />
        )}
      </View>
    </TabPage>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  half: { flex: 1 },
  column: { gap: SPACING.md }
});
