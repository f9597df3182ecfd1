import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { COLOR_MODELS, listGradientStops, stepChannel } from '../../libs/editor/colorModels';
import GradientSlider from './GradientSlider';
import HueWheel from './HueWheel';

/** The minimum size of the library's wheel. */
export const WHEEL_SIZE = 200;

const { channels, convertFromHex, convertToHex } = COLOR_MODELS.hsv;
const [HUE, SATURATION, BRIGHTNESS] = channels;

/** A hue and saturation wheel beside a brightness slider. `coordinates` are HSV. */
export default function WheelPanel({ coordinates, hex, onChange }) {
  const { t } = useTranslation();
  const { h, s, v } = coordinates;

  function handleWheelChange(wheelHex) {
    // At brightness 0 every position is black, so the wheel would appear to do nothing.
    onChange({ ...convertFromHex(wheelHex), v: v === 0 ? 1 : v });
  }

  const patchesByAction = {
    increment: { h: stepChannel(HUE, h, 1) },
    decrement: { h: stepChannel(HUE, h, -1) },
    saturate: { s: stepChannel(SATURATION, s, 1) },
    desaturate: { s: stepChannel(SATURATION, s, -1) }
  };
  return (
    <View style={styles.panel}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('editor.picker.wheel')}
        aria-valuetext={t('editor.picker.wheelValue', {
          hue: HUE.formatValue(h),
          saturation: SATURATION.formatValue(s)
        })}
        accessibilityActions={[
          { name: 'increment', label: t('editor.picker.increment') },
          { name: 'decrement', label: t('editor.picker.decrement') },
          { name: 'saturate', label: t('editor.picker.saturate') },
          { name: 'desaturate', label: t('editor.picker.desaturate') }
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          onChange(patchesByAction[nativeEvent.actionName])
        }
        style={styles.wheel}
      >
        <HueWheel hex={convertToHex({ h, s, v: 1 })} onChange={handleWheelChange} />
      </View>
      <View style={styles.slider}>
        <GradientSlider
          isVertical
          label={t('editor.channels.brightness')}
          channel={BRIGHTNESS}
          value={v}
          stops={listGradientStops('hsv', coordinates, BRIGHTNESS)}
          thumbHex={hex}
          onChange={(value) => onChange({ v: value })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xl },
  wheel: { width: WHEEL_SIZE, height: WHEEL_SIZE },
  slider: { flexDirection: 'row', paddingVertical: SPACING.md }
});
