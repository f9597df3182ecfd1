import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { FIXED_COLORS } from '../../constants/theme';

const MARGIN_FRACTION = 0.1;
const CORNER_LENGTH = 24;

/** Dims the margin, where a lens darkens and tints colors, and divides the rest into thirds. */
export default function SafeZoneGuide({ width, height }) {
  const { t } = useTranslation();
  const margin = Math.min(width, height) * MARGIN_FRACTION;
  const [left, top, right, bottom] = [margin, margin, width - margin, height - margin];

  const zonePath = `M${left} ${top}H${right}V${bottom}H${left}Z`;
  const thirdsPath = [1 / 3, 2 / 3]
    .flatMap((fraction) => [
      `M${left + (right - left) * fraction} ${top}V${bottom}`,
      `M${left} ${top + (bottom - top) * fraction}H${right}`
    ])
    .join('');
  const cornersPath = [
    `M${left} ${top + CORNER_LENGTH}V${top}h${CORNER_LENGTH}`,
    `M${right} ${top + CORNER_LENGTH}V${top}h${-CORNER_LENGTH}`,
    `M${left} ${bottom - CORNER_LENGTH}V${bottom}h${CORNER_LENGTH}`,
    `M${right} ${bottom - CORNER_LENGTH}V${bottom}h${-CORNER_LENGTH}`
  ].join('');

  return (
    <View accessible role="img" aria-label={t('photo.camera.safeZone')} style={styles.guide}>
      <Svg width={width} height={height}>
        <Path
          d={`M0 0H${width}V${height}H0Z${zonePath}`}
          fill={FIXED_COLORS.photoScrim}
          fillOpacity={0.6}
          fillRule="evenodd"
        />
        <Path d={zonePath + thirdsPath} fill="none" stroke={FIXED_COLORS.photoGuide} />
        <Path
          d={cornersPath}
          fill="none"
          stroke={FIXED_COLORS.white}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { position: 'absolute', inset: 0, pointerEvents: 'none' }
});
