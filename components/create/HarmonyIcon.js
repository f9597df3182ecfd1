import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { HUE_OFFSETS } from '../../libs/color/harmonySchemes';
import { convertHexToOklch, convertOklchToHex } from '../../libs/color/oklch';

const SIZE = 32;
const CENTER = SIZE / 2;
const RING_RADIUS = 11.5;
const DOT_RADIUS = 4;
const DOT_LIGHTNESS = 0.68;
const MONO_DOTS = [
  { hueOffset: 0, distance: RING_RADIUS, l: 0.48 },
  { hueOffset: 0, distance: RING_RADIUS - 7, l: DOT_LIGHTNESS },
  { hueOffset: 0, distance: RING_RADIUS - 14, l: 0.84 }
];

function listDots(harmony) {
  if (harmony === 'mono') return MONO_DOTS;
  return HUE_OFFSETS[harmony].map((hueOffset) => ({
    hueOffset,
    distance: RING_RADIUS,
    l: DOT_LIGHTNESS
  }));
}

/** The hues of `harmony` as dots on a hue ring, with that of `baseColor` at the top. */
export default function HarmonyIcon({ harmony, baseColor }) {
  const { colors } = useTheme();
  const base = convertHexToOklch(baseColor);
  return (
    <Svg aria-hidden width={SIZE} height={SIZE}>
      <Circle
        cx={CENTER}
        cy={CENTER}
        r={RING_RADIUS}
        fill="none"
        stroke={colors.textSecondary}
        strokeOpacity={0.35}
        strokeWidth={1.5}
      />
      {listDots(harmony).map(({ hueOffset, distance, l }, index) => {
        const angle = (hueOffset * Math.PI) / 180;
        return (
          <Circle
            key={index}
            cx={CENTER + distance * Math.sin(angle)}
            cy={CENTER - distance * Math.cos(angle)}
            r={DOT_RADIUS}
            fill={convertOklchToHex({ l, c: base.c, h: base.h + hueOffset })}
          />
        );
      })}
    </Svg>
  );
}
