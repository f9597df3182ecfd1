import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { usePaneShape } from '../../hooks/usePaneShape';
import { useTheme } from '../../hooks/useTheme';
import ColorDot from '../common/ColorDot';
import ColorStrip from '../common/ColorStrip';
import FanIllustration from '../common/FanIllustration';
import Icon from '../common/Icon';
import Sheet from '../common/Sheet';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

const PICTURE_SIZE = 32;

function OptionPicture({ option: { swatch, coverHexes, stripHexes, icon } }) {
  if (swatch) return <ColorDot hex={swatch} size={PICTURE_SIZE} />;
  if (coverHexes) return <FanIllustration hexes={coverHexes} size={PICTURE_SIZE} />;
  if (icon) return <Icon name={icon} size={26} />;
  return <ColorStrip hexes={stripHexes} height={26} radius={SPACING.sm} style={styles.strip} />;
}

export default function FilterSheet({ options, onSelect, ...sheetProps }) {
  const { colors } = useTheme();
  const portraitColumnCount = options.length === 4 ? 2 : 3;
  const columnCount = usePaneShape().isLandscape ? 2 * portraitColumnCount : portraitColumnCount;
  return (
    <Sheet {...sheetProps}>
      <View style={styles.grid}>
        {options.map((option) => (
          <View
            key={option.value}
            style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}
          >
            <Touchable
              label={option.title}
              onPress={() => onSelect(option.value)}
              style={[styles.tile, { backgroundColor: colors.tile }]}
            >
              <OptionPicture option={option} />
              <Text variant="smallLabel" style={styles.title}>
                {option.title}
              </Text>
            </Touchable>
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { flexGrow: 1, padding: SPACING.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 14,
    borderRadius: RADIUS.strip
  },
  strip: { alignSelf: 'stretch', marginHorizontal: SPACING.md },
  title: { textAlign: 'center' }
});
