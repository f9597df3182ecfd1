import { Circle, G, Path, Rect } from 'react-native-svg';
import { FAN } from '../../../constants/fan';
import { SAMPLE_HEXES } from '../../../constants/help';
import { FIXED_COLORS } from '../../../constants/theme';
import { PalettePanel, Panel, Stroke, TextBar, TouchPoint } from './shapes';

const { harbor, fig } = SAMPLE_HEXES;
const QUICK_ACTIONS = [
  { name: 'ambient', textWidth: 52, iconPath: 'M-4 -5L5 0L-4 5Z' },
  { name: 'create', textWidth: 76, iconPath: 'M-5 0H5M0 -5V5' },
  { name: 'camera', textWidth: 46, iconPath: 'M-6 -3h3l1 -2h4l1 2h3v8h-12ZM0 1h0.1' },
  { name: 'random', textWidth: 88, iconPath: 'M-6 -4h2l7 8h3M-6 4h2l7 -8h3' }
];

function NextButton({ x, y }) {
  return (
    <>
      <Circle cx={x} cy={y} r={11} fill={FIXED_COLORS.white} />
      <Stroke path={`M${x - 4} ${y}h8m-3 -4l4 4l-4 4`} color={FIXED_COLORS.black} width={1.5} />
    </>
  );
}

export function WidgetScene() {
  return (
    <>
      <PalettePanel x={24} y={27} width={86} height={86} radius={18} hexes={fig} layout="grid">
        <NextButton x={68} y={18} />
      </PalettePanel>
      <PalettePanel x={122} y={27} width={174} height={86} radius={18} hexes={harbor} layout="bars">
        <NextButton x={156} y={18} />
      </PalettePanel>
    </>
  );
}

export function QuickActionsScene() {
  const blades = FAN.bladeAngles.map((angle, index) => (
    <Path
      key={angle}
      d={FAN.bladePath}
      fill={FIXED_COLORS.brandFan[index]}
      transform={`rotate(${angle} ${FAN.pivot.x} ${FAN.pivot.y})`}
    />
  ));
  return (
    <>
      <Panel x={44} y={38} width={64} height={64} radius={15}>
        <Rect width={64} height={64} fill={FIXED_COLORS.brandBackground} />
        <G transform="translate(13 12) scale(0.4)">{blades.reverse()}</G>
      </Panel>
      <TouchPoint x={104} y={100} />
      <Panel x={132} y={16} width={146} height={108}>
        {QUICK_ACTIONS.map(({ name, textWidth, iconPath }, index) => (
          <G key={name} transform={`translate(20 ${18 + index * 24})`}>
            <Stroke path={iconPath} color="text" width={1.5} />
            <TextBar x={20} y={0} width={textWidth} />
          </G>
        ))}
      </Panel>
    </>
  );
}

export function SearchScene() {
  return (
    <>
      <Panel x={60} y={14} width={200} height={30} radius={15}>
        <Stroke path="M22 18a5 5 0 1 0 -0.1 0.1l4 4" width={1.5} />
        <TextBar x={38} y={15} width={40} />
        <Stroke path="M86 8v14" color="accent" width={1.5} />
        <Stroke path="M170 13v4m4 -8v12m4 -9v6m4 -8v10m4 -6v2" color="accent" width={2} />
      </Panel>
      <Panel x={60} y={50} width={200} height={76}>
        {[harbor, fig].map((hexes, index) => (
          <G key={hexes[0]} transform={`translate(10 ${9 + index * 32})`}>
            <PalettePanel
              x={0}
              y={0}
              width={50}
              height={26}
              radius={7}
              hexes={hexes}
              layout="bars"
            />
            <TextBar x={64} y={13} width={100 - index * 32} />
          </G>
        ))}
      </Panel>
    </>
  );
}
