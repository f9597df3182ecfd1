import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LIGHT_COLORS, RADIUS, SIZES, SPACING } from '../../constants/theme';
import { WIDGET_FOOTER, WIDGET_SIZES } from '../../constants/widget';
import { useTheme } from '../../hooks/useTheme';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import WidgetSwatches from './WidgetSwatches';

const CORNER_RADIUS = 22;
const ARROW_OFFSET = WIDGET_FOOTER.margin - (SIZES.touchTarget - WIDGET_FOOTER.controlHeight) / 2;

function EmptyPrompt() {
  const { t } = useTranslation();
  return (
    <View style={styles.prompt}>
      <Icon name="heart-outline" size={24} color="textSecondary" />
      <Text variant="smallHeadline" allowFontScaling={false}>
        {t('widget.emptyPrompt')}
      </Text>
    </View>
  );
}

function NameCapsule({ name }) {
  return (
    <View style={styles.nameRow}>
      <View style={[styles.capsule, styles.nameCapsule]}>
        <Text
          variant="section"
          color={LIGHT_COLORS.text}
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.name}
        >
          {name}
        </Text>
      </View>
    </View>
  );
}

/** A working copy of the Home Screen widget. A null `palette` shows the empty prompt. */
export default function WidgetPreview({ size, palette, shapes, onOpen, onNext }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = palette ? t('widget.openPalette', { name: palette.name }) : t('widget.emptyPrompt');
  return (
    <View style={[styles.widget, WIDGET_SIZES[size], { backgroundColor: colors.surface }]}>
      <Touchable label={label} onPress={onOpen} style={StyleSheet.absoluteFill}>
        {palette ? (
          <>
            <WidgetSwatches palette={palette} shapes={shapes} />
            <NameCapsule name={palette.name} />
          </>
        ) : (
          <EmptyPrompt />
        )}
      </Touchable>
      <Touchable label={t('widget.nextPalette')} onPress={onNext} style={styles.arrowTarget}>
        <View style={[styles.capsule, styles.arrowCapsule]}>
          <Icon name="arrow-forward" size={16} color={LIGHT_COLORS.text} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  widget: { overflow: 'hidden', borderRadius: CORNER_RADIUS },
  prompt: { gap: SPACING.sm, padding: SPACING.lg },
  capsule: {
    justifyContent: 'center',
    height: WIDGET_FOOTER.controlHeight,
    borderWidth: 1,
    borderColor: LIGHT_COLORS.border,
    borderRadius: RADIUS.capsule,
    backgroundColor: LIGHT_COLORS.floatingBar
  },
  nameRow: {
    position: 'absolute',
    left: WIDGET_FOOTER.margin,
    right: ARROW_OFFSET + SIZES.touchTarget,
    bottom: WIDGET_FOOTER.margin,
    flexDirection: 'row'
  },
  nameCapsule: { flexShrink: 1, paddingHorizontal: 9 },
  name: { fontSize: 12 },
  arrowTarget: {
    position: 'absolute',
    right: ARROW_OFFSET,
    bottom: ARROW_OFFSET,
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget
  },
  arrowCapsule: { alignItems: 'center', width: WIDGET_FOOTER.controlHeight }
});
