import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { listHexes } from '../../libs/color/hex';
import ColorStrip from '../common/ColorStrip';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

const MARK_SIZE = 26;

/** A selected palette shows its `pageNumber`, which is undefined for any other. */
export default function PdfPaletteRow({ palette, pageNumber, onToggle }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isSelected = pageNumber !== undefined;
  const markStyle = isSelected
    ? { borderColor: colors.accent, backgroundColor: colors.accent }
    : { borderColor: colors.textSecondary };
  return (
    <Touchable
      role="checkbox"
      label={palette.name}
      aria-checked={isSelected}
      accessibilityHint={
        isSelected ? t('export.pdf.pageNumber', { number: pageNumber }) : undefined
      }
      onPress={() => onToggle(palette)}
      style={[styles.row, { backgroundColor: colors.surface }]}
    >
      <ColorStrip
        hexes={listHexes(palette.colors)}
        height={44}
        radius={RADIUS.tile}
        style={styles.strip}
      />
      <Text variant="label" numberOfLines={2} style={styles.name}>
        {palette.name}
      </Text>
      <View style={[styles.mark, markStyle]}>
        {isSelected && (
          <Text variant="section" color="onAccent">
            {pageNumber}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.sm,
    padding: SPACING.sm,
    paddingRight: SPACING.lg,
    borderRadius: RADIUS.card
  },
  strip: { width: '34%' },
  name: { flex: 1 },
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MARK_SIZE,
    minHeight: MARK_SIZE,
    paddingHorizontal: SPACING.xs,
    borderWidth: 1.5,
    borderRadius: RADIUS.capsule
  }
});
