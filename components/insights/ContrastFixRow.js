import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZES, SPACING } from '../../constants/theme';
import { useCopyText } from '../../hooks/useCopyText';
import { useTheme } from '../../hooks/useTheme';
import { formatRatio } from '../../libs/insights/contrastRating';
import Button from '../common/Button';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

export default function ContrastFixRow({ fix, onApply }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const copyText = useCopyText();
  const { part, hex, textHex, backgroundHex, ratio } = fix;

  return (
    <View style={styles.row}>
      <Touchable
        label={t('common.copyHex', { hex })}
        onPress={() => copyText(hex, { swatch: hex })}
        style={[styles.row, styles.fill]}
      >
        <View
          style={[styles.sample, { backgroundColor: backgroundHex, borderColor: colors.border }]}
        >
          <Text variant="headline" color={textHex}>
            {t('insights.contrast.sample')}
          </Text>
        </View>
        <View style={styles.fill}>
          <View style={styles.hexLine}>
            <Text variant="smallHex">{hex}</Text>
            <Icon name="copy-outline" size={14} color="textSecondary" />
          </View>
          <Text variant="caption" color="textSecondary">
            {t('insights.contrast.fixSubtitle', {
              part: t(`insights.contrast.fixes.${part}`),
              ratio: formatRatio(ratio)
            })}
          </Text>
        </View>
      </Touchable>
      <Button
        isCompact
        variant="secondary"
        title={t('insights.contrast.useFix')}
        label={t(`insights.contrast.useFixLabels.${part}`, { hex })}
        onPress={onApply}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fill: { flex: 1 },
  hexLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  sample: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SIZES.button,
    minHeight: SIZES.button,
    borderWidth: 1,
    borderRadius: RADIUS.tile
  }
});
