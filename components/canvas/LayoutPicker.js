import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LAYOUTS } from '../../constants/palette';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import PaletteCanvas from './PaletteCanvas';

const THUMBNAIL_SIZE = { width: 44, height: 52 };

/** Four tiles, each a thumbnail of `palette` in one layout. */
export default function LayoutPicker({ palette, layout, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={t('canvas.layout')} style={styles.row}>
      {LAYOUTS.map((option) => {
        const title = t(`common.layouts.${option}`);
        const isSelected = option === layout;
        const borderColor = isSelected ? colors.text : colors.surface;
        return (
          <Touchable
            key={option}
            role="radio"
            label={title}
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            style={[styles.tile, { borderColor, backgroundColor: colors.surface }]}
          >
            <View style={styles.thumbnail}>
              <PaletteCanvas
                palette={palette}
                layout={option}
                hasReadouts={false}
                {...THUMBNAIL_SIZE}
              />
            </View>
            <Text variant="caption" numberOfLines={1} adjustsFontSizeToFit>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: 10,
    borderWidth: 2,
    borderRadius: RADIUS.strip
  },
  thumbnail: { overflow: 'hidden', borderRadius: SPACING.sm }
});
