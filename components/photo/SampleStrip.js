import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useCopyText } from '../../hooks/useCopyText';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { getLabelColor } from '../../libs/color/contrast';
import ColorStrip from '../common/ColorStrip';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

// A hex label at the font size below, with its margins.
const LABEL_WIDTH = 57;

/** The sampled colors. A tap copies one. Labels rotate when the swatches are too narrow for them. */
export default function SampleStrip({ hexes }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const [{ width, height }, handleLayout] = useMeasuredSize();
  const isRotated = width / hexes.length < LABEL_WIDTH;
  const rotatedBoxHeight = Math.min(height, LABEL_WIDTH + 2 * SPACING.md);

  const renderSwatch = (hex) => (
    <Touchable
      label={t('common.copyHex', { hex })}
      onPress={() => copyText(hex, { swatch: hex })}
      style={styles.swatch}
    >
      <View style={[styles.labelBox, isRotated && { height: rotatedBoxHeight }]}>
        <Text
          variant="smallHex"
          color={getLabelColor(hex)}
          allowFontScaling={false}
          style={[styles.label, isRotated && styles.rotatedLabel]}
        >
          {hex}
        </Text>
      </View>
    </Touchable>
  );
  return (
    <View onLayout={handleLayout} style={styles.strip}>
      <ColorStrip hexes={hexes} height={height} renderSwatch={renderSwatch} style={styles.colors} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1, minHeight: 64 },
  colors: { position: 'absolute', left: 0, right: 0 },
  swatch: { flex: 1, justifyContent: 'flex-end' },
  labelBox: { alignItems: 'center', justifyContent: 'center', height: 38 },
  label: { width: LABEL_WIDTH, fontSize: 12, textAlign: 'center' },
  rotatedLabel: { transform: [{ rotate: '-90deg' }] }
});
