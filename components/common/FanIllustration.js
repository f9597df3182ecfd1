import Svg, { Circle, Path } from 'react-native-svg';
import { FAN } from '../../constants/fan';
import { FIXED_COLORS } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

const { viewBoxSize, bladePath, bladeAngles, pivot } = FAN;

/** `hexes` colors the four blades from front to back. The default is the theme's illustration. */
export default function FanIllustration({ hexes, size = 88 }) {
  const { colors } = useTheme();
  const fills = hexes ?? colors.illustration;
  const blades = bladeAngles.map((angle, index) => (
    <Path
      key={angle}
      d={bladePath}
      fill={fills[index % fills.length]}
      stroke={colors.border}
      transform={`rotate(${angle} ${pivot.x} ${pivot.y})`}
    />
  ));
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`}>
      {blades.reverse()}
      <Circle cx={pivot.x} cy={pivot.y} r={pivot.radius} fill={FIXED_COLORS.white} />
    </Svg>
  );
}
