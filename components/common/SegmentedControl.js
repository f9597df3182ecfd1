import { StyleSheet, View } from 'react-native';
import { RADIUS, SHADOWS, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { TAB_LIST_PROPS } from './tabListProps';
import Text from './Text';
import Touchable from './Touchable';

/** `options` is `[{ value, title }]`. */
export default function SegmentedControl({ label, options, value, onChange, style }) {
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.controlSelected, boxShadow: SHADOWS.control };
  return (
    <View
      {...TAB_LIST_PROPS}
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.controlBackground }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.title}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <Text
                variant={isSelected ? 'smallHeadline' : 'smallLabel'}
                color={isSelected ? 'text' : 'textSecondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.title}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.capsule },
  target: { flex: 1, minHeight: SIZES.touchTarget, padding: 3 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.capsule
  }
});
