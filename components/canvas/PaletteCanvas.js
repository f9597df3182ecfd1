import { memo, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { computeShapes } from '../../libs/layout/computeShapes';
import Swatch from './Swatch';

// Each rectangle extends under the next ones, so that antialiasing leaves no seam.
const OVERLAP = 1;

export function Shape({ shape: { type, x, y, width, height }, fill, outline }) {
  if (type === 'rect') {
    return <Rect x={x} y={y} width={width + OVERLAP} height={height + OVERLAP} fill={fill} />;
  }
  const radius = width / 2;
  return <Circle cx={x + radius} cy={y + radius} r={radius} fill={fill} stroke={outline} />;
}

/** Draws `palette` in `layout`. With `swatchActions` (see useSwatchActions) each color is a button. */
function PaletteCanvas({
  palette,
  layout,
  width,
  height,
  insets,
  hasReadouts = true,
  swatchActions
}) {
  const { colors } = useTheme();
  const colorCount = palette.colors.length;
  const shapes = useMemo(
    () => computeShapes({ layout, colorCount, width, height, insets }),
    [layout, colorCount, width, height, insets]
  );

  return (
    <View style={{ width, height, backgroundColor: colors.background }}>
      {/* react-native-svg truncates a fractional size, which would leave a gap at two edges. */}
      <Svg aria-hidden width={Math.ceil(width)} height={Math.ceil(height)}>
        {shapes.map((shape, index) => (
          <Shape
            key={index}
            shape={shape}
            fill={palette.colors[index].hex}
            outline={colors.border}
          />
        ))}
      </Svg>
      {hasReadouts &&
        shapes.map((shape, index) => (
          <Swatch
            key={index}
            color={palette.colors[index]}
            shape={shape}
            layout={layout}
            actions={swatchActions}
          />
        ))}
    </View>
  );
}

export default memo(PaletteCanvas);
