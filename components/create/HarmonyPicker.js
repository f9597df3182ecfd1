import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { HARMONIES } from '../../constants/palette';
import { RADIUS, SPACING } from '../../constants/theme';
import { usePaneShape } from '../../hooks/usePaneShape';
import { useTheme } from '../../hooks/useTheme';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import HarmonyIcon from './HarmonyIcon';

const MAX_THREE_COLUMN_FONT_SCALE = 1.2;

export default function HarmonyPicker({ harmony, baseColor, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isNarrow } = usePaneShape();
  const hasLargeText = useWindowDimensions().fontScale > MAX_THREE_COLUMN_FONT_SCALE;

  return (
    <View role="radiogroup" aria-label={t('editor.generate.harmony')} style={styles.grid}>
      {HARMONIES.map((option) => {
        const title = t(`editor.harmonies.${option}`);
        const borderColor = option === harmony ? colors.text : colors.surface;
        return (
          <Touchable
            key={option}
            role="radio"
            label={title}
            aria-checked={option === harmony}
            onPress={() => onChange(option)}
            style={[
              styles.tile,
              hasLargeText && styles.wideTile,
              { backgroundColor: colors.surface, borderColor }
            ]}
          >
            <HarmonyIcon harmony={option} baseColor={baseColor} />
            <Text
              variant="smallLabel"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={isNarrow ? styles.narrowTitle : styles.title}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    borderWidth: 2,
    borderRadius: RADIUS.strip
  },
  wideTile: { flexBasis: '45%' },
  title: { fontSize: 12 },
  narrowTitle: { fontSize: 11, letterSpacing: -0.3 }
});
