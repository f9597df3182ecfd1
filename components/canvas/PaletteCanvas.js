import { memo, useMemo } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { computeShapes } from '../../libs/layout/computeShapes';
import Shape from './Shape';
import Swatch from './Swatch';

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
