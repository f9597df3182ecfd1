import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme';
import { useCopyText } from '../../hooks/useCopyText';
import { getLabelColor } from '../../libs/color/contrast';
import { describeColor } from '../../libs/color/describeColor';
import IconButton from '../common/IconButton';
import Text from '../common/Text';
import ColorRow, { MIN_READOUT_ROW_HEIGHT } from '../editor/ColorRow';
import { FRAME_ROW_PADDING } from './ModeFrame';

/** One generated color, with its hue offset and its lock. A tap copies the hex. */
export default function GeneratedRow({ row, height, onToggleLock }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { hex, hueOffset, isBase, isLocked } = row;
  const color = getLabelColor(hex);

  const controls = (
    <>
      <Text variant="rgb" color={color} maxFontSizeMultiplier={1.3}>
        {`${hueOffset < 0 ? '−' : ''}${Math.abs(hueOffset)}°`}
      </Text>
      {isBase ? (
        <Text
          variant="section"
          color={color}
          maxFontSizeMultiplier={1.3}
          style={[styles.trailing, styles.baseLabel]}
        >
          {t('editor.generate.base')}
        </Text>
      ) : (
        <IconButton
          role="switch"
          icon={isLocked ? 'lock-closed' : 'lock-open-outline'}
          size={20}
          color={color}
          label={t('editor.generate.lock', { hex })}
          aria-checked={isLocked}
          onPress={onToggleLock}
          style={styles.trailing}
        />
      )}
    </>
  );
  return (
    <ColorRow
      hex={hex}
      height={height}
      padding={FRAME_ROW_PADDING}
      label={t('common.copyHex', { hex })}
      accessibilityHint={describeColor(hex, t)}
      onPress={() => copyText(hex, { swatch: hex })}
    >
      {height >= MIN_READOUT_ROW_HEIGHT && controls}
    </ColorRow>
  );
}

const styles = StyleSheet.create({
  trailing: { minWidth: SIZES.touchTarget + SPACING.sm },
  baseLabel: { textAlign: 'center' }
});
