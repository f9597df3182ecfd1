import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { RADIUS, SIZES, SPACING, SPRING } from '../../constants/theme';
import { useCanvasStore } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { listHexes } from '../../libs/color/hex';
import { getPaletteIdAtOffset } from '../../stores/canvasStore';
import LikeButton from '../canvas/LikeButton';
import ColorStrip from '../common/ColorStrip';
import IconButton from '../common/IconButton';
import Text from '../common/Text';

export const CARD_MARGIN = SPACING.sm;
const PRESSED_SCALE = 0.975;

function PaletteCard({ palette, onOpen, onOpenMenu }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isSplit } = useWindowLayout();
  const isOnCanvas = useCanvasStore(
    (state) => isSplit && getPaletteIdAtOffset(state, 0) === palette.id
  );
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const details = [
    palette.mood && t(`common.moods.${palette.mood}`),
    t('common.colorCount', { count: palette.colors.length }),
    palette.kind !== 'curated' && t(`common.kinds.${palette.kind}`)
  ].filter(Boolean);

  return (
    <View style={styles.card}>
      <Pressable
        role="button"
        aria-label={[palette.name, ...details].join(', ')}
        aria-selected={isOnCanvas}
        onPress={() => onOpen(palette)}
        onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING))}
        onPressOut={() => scale.set(withSpring(1, SPRING))}
      >
        <Animated.View style={scaleStyle}>
          <ColorStrip hexes={listHexes(palette.colors)} />
          {isOnCanvas && <View style={[styles.ring, { borderColor: colors.text }]} />}
        </Animated.View>
        <View style={styles.caption}>
          <Text variant="headline" numberOfLines={2}>
            {palette.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {details.join(' · ')}
          </Text>
        </View>
      </Pressable>
      <View style={styles.buttons}>
        <LikeButton palette={palette} color="textSecondary" />
        <IconButton
          icon="ellipsis-horizontal"
          size={20}
          color="textSecondary"
          label={t('browse.openMenu', { name: palette.name })}
          onPress={() => onOpenMenu(palette)}
        />
      </View>
    </View>
  );
}

export default memo(PaletteCard);

const styles = StyleSheet.create({
  card: { marginHorizontal: CARD_MARGIN, marginVertical: SPACING.xs },
  ring: {
    position: 'absolute',
    inset: -SPACING.xs,
    borderWidth: 2,
    borderRadius: RADIUS.strip + SPACING.xs
  },
  caption: {
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    paddingLeft: SPACING.xs,
    paddingRight: 2 * SIZES.touchTarget
  },
  buttons: { position: 'absolute', right: 0, bottom: 0, flexDirection: 'row' }
});
