import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import Button from '../common/Button';
import Text from '../common/Text';

export default function PdfProgress({ progress, onCancel }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { completedCount, totalCount } = progress;
  const fillStyle = {
    width: `${(completedCount / totalCount) * 100}%`,
    backgroundColor: colors.accent
  };
  return (
    <View style={styles.row}>
      <View
        accessible
        role="progressbar"
        aria-label={t('export.pdf.progressLabel')}
        aria-valuemin={0}
        aria-valuemax={totalCount}
        aria-valuenow={completedCount}
        style={styles.progress}
      >
        <Text variant="smallLabel" style={styles.status}>
          {completedCount === 0 ? t('export.pdf.preparing') : t('export.pdf.progress', progress)}
        </Text>
        <View style={[styles.bar, { backgroundColor: colors.switchTrack }]}>
          <View style={[styles.bar, fillStyle]} />
        </View>
      </View>
      <Button variant="secondary" title={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  progress: { flex: 1, gap: SPACING.sm, paddingLeft: SPACING.xs },
  status: { fontVariant: ['tabular-nums'] },
  bar: { height: 6, borderRadius: RADIUS.capsule }
});
