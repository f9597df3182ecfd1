import { useId } from 'react';
import { Circle, ClipPath, Defs, G, Path, Rect, Text } from 'react-native-svg';
import { FIXED_COLORS, FONTS } from '../../../constants/theme';
import { useTheme } from '../../../hooks/useTheme';
import { computeShapes } from '../../../libs/layout/computeShapes';
import Shape from '../../canvas/Shape';

/** A rounded panel at `x`, `y`. Its children use its coordinates and are clipped to it. */
export function Panel({ x, y, width, height, radius = 12, children }) {
  const { colors } = useTheme();
  const clipId = useId();
  const outline = { width, height, rx: radius };
  return (
    <G transform={`translate(${x} ${y})`}>
      <Defs>
        <ClipPath id={clipId}>
          <Rect {...outline} />
        </ClipPath>
      </Defs>
      <Rect {...outline} fill={colors.surface} />
      <G clipPath={`url(#${clipId})`}>{children}</G>
      <Rect {...outline} fill="none" stroke={colors.border} />
    </G>
  );
}

/** A Panel filled with `hexes` in one of the canvas layouts. */
export function PalettePanel({ hexes, layout = 'stripes', children, ...panel }) {
  const shapes = computeShapes({
    layout,
    colorCount: hexes.length,
    width: panel.width,
    height: panel.height
  });
  return (
    <Panel {...panel}>
      {shapes.map((shape, index) => (
        <Shape key={index} shape={shape} fill={hexes[index]} />
      ))}
      {children}
    </Panel>
  );
}

/** A path with round ends. `color` is a theme token name or a color value. */
export function Stroke({ path, color = 'textSecondary', width = 2.5 }) {
  const { colors } = useTheme();
  return (
    <Path
      d={path}
      fill="none"
      stroke={colors[color] ?? color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** Centered on `x`, `y`. It points right at an `angle` of 0 degrees, and down at 90. */
export function Arrow({ x, y, angle = 0, color = 'accent' }) {
  return (
    <G transform={`translate(${x} ${y}) rotate(${angle})`}>
      <Stroke path="M-10 0H10M3 -7L10 0L3 7" color={color} />
    </G>
  );
}

export function TouchPoint({ x, y }) {
  return (
    <>
      <Circle cx={x} cy={y} r={16} fill={FIXED_COLORS.photoGuide} />
      <Circle cx={x} cy={y} r={10} fill={FIXED_COLORS.white} stroke={FIXED_COLORS.photoScrim} />
    </>
  );
}

/** Stands for a line of text. */
export function TextBar({ x, y, width }) {
  return <Stroke path={`M${x} ${y}h${width}`} color="switchTrack" width={6} />;
}

/** For color values and file extensions, which are not translated. */
export function MonoLabel({ color = 'text', ...props }) {
  const { colors } = useTheme();
  return (
    <Text fontFamily={FONTS.monoSemibold} fontSize={11} fill={colors[color] ?? color} {...props} />
  );
}
