import { Circle, Rect } from 'react-native-svg';
import { SAMPLE_HEXES } from '../../../constants/help';
import { LAYOUTS } from '../../../constants/palette';
import { FIXED_COLORS } from '../../../constants/theme';
import EditorRows from './EditorRows';
import { Arrow, MonoLabel, PalettePanel, Stroke, TouchPoint } from './shapes';

const { harbor, fig, triad } = SAMPLE_HEXES;

export function SwipePaletteScene() {
  return (
    <>
      <PalettePanel x={126} y={-88} width={68} height={100} hexes={triad} />
      <PalettePanel x={126} y={20} width={68} height={100} hexes={harbor} />
      <PalettePanel x={126} y={128} width={68} height={100} hexes={fig} />
      <TouchPoint x={160} y={50} />
      <Arrow x={220} y={50} angle={-90} />
      <Arrow x={220} y={90} angle={90} />
    </>
  );
}

export function SwipeLayoutScene() {
  return (
    <>
      {LAYOUTS.map((layout, index) => (
        <PalettePanel
          key={layout}
          x={37 + index * 64}
          y={16}
          width={54}
          height={88}
          radius={10}
          hexes={harbor}
          layout={layout}
        />
      ))}
      <Arrow x={140} y={122} angle={180} />
      <Arrow x={180} y={122} />
    </>
  );
}

export function TapScene() {
  return (
    <>
      <PalettePanel x={52} y={16} width={72} height={108} hexes={harbor} />
      <TouchPoint x={88} y={49} />
      <Arrow x={148} y={70} />
      <Rect
        x={172}
        y={54}
        width={98}
        height={32}
        rx={16}
        fill={FIXED_COLORS.toast}
        stroke={FIXED_COLORS.toastBorder}
      />
      <Circle cx={191} cy={70} r={8} fill={harbor[1]} />
      <MonoLabel x={207} y={74} color={FIXED_COLORS.onToast}>
        {harbor[1]}
      </MonoLabel>
    </>
  );
}

export function HoldScene() {
  return (
    <>
      <PalettePanel x={46} y={16} width={72} height={108} hexes={fig} />
      <TouchPoint x={82} y={49} />
      <Stroke path="M82 27a22 22 0 1 1 -22 22" color={FIXED_COLORS.white} />
      <Arrow x={142} y={70} />
      <EditorRows x={166} y={16} width={108} rowHeight={20} hexes={fig} />
    </>
  );
}
