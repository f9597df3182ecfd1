import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { HARMONIES } from '../../constants/palette';
import { RADIUS, SPACING } from '../../constants/theme';
import { usePaneShape } from '../../hooks/usePaneShape';
import { useTheme } from '../../hooks/useTheme';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import HarmonyIcon from './HarmonyIcon';

const MAX_THREE_COLUMN_FONT_SCALE = 1.2;

function HarmonyTile({ harmony, baseColor, isSelected, onPress, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const title = t(`editor.harmonies.${harmony}`);
  const colorStyle = {
    backgroundColor: colors.surface,
    borderColor: isSelected ? colors.text : colors.surface
  };
  return (
    <Touchable
      role="radio"
      label={title}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, colorStyle, style]}
    >
      <HarmonyIcon harmony={harmony} baseColor={baseColor} />
      <Text variant="smallLabel" numberOfLines={1} adjustsFontSizeToFit style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

/** A grid of harmonies. On a small phone it is one scrolling row, to keep the preview in view. */
export default function HarmonyPicker({ harmony, baseColor, onChange }) {
  const { t } = useTranslation();
  const { isShort, isLandscape } = usePaneShape();
  const hasLargeText = useWindowDimensions().fontScale > MAX_THREE_COLUMN_FONT_SCALE;
  const isGrid = !isShort || isLandscape;
  const gridTileStyle = hasLargeText ? styles.twoColumnTile : styles.threeColumnTile;

  const group = (
    <View
      role="radiogroup"
      aria-label={t('editor.generate.harmony')}
      style={[styles.group, isGrid ? styles.grid : styles.scrollContent]}
    >
      {HARMONIES.map((option) => (
        <HarmonyTile
          key={option}
          harmony={option}
          baseColor={baseColor}
          isSelected={option === harmony}
          onPress={() => onChange(option)}
          style={isGrid ? gridTileStyle : styles.rowTile}
        />
      ))}
    </View>
  );
  if (isGrid) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.scrollContent}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: SPACING.sm },
  grid: { flexWrap: 'wrap' },
  tile: {
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    borderWidth: 2,
    borderRadius: RADIUS.strip
  },
  threeColumnTile: { flexBasis: '30%', flexGrow: 1 },
  twoColumnTile: { flexBasis: '45%', flexGrow: 1 },
  scrollContent: { flexGrow: 1 },
  rowTile: { flexGrow: 1, minWidth: 56, paddingHorizontal: 6 },
  title: { fontSize: 12 }
});
