import { Circle, Path, Rect } from 'react-native-svg';
import { SAMPLE_HEXES } from '../../../constants/help';
import { FIXED_COLORS } from '../../../constants/theme';
import EditorRows from './EditorRows';
import { Arrow, PalettePanel, Panel, Stroke } from './shapes';

const { harbor, fig, triad, hueWheel } = SAMPLE_HEXES;
const TRIAD_INDEXES = [0, 4, 8];
/** One point of the landscape for each color of `harbor`. */
const SAMPLE_POINTS = [
  { x: 104, y: 92 },
  { x: 42, y: 60 },
  { x: 24, y: 18 },
  { x: 128, y: 50 },
  { x: 90, y: 38 }
];

function getWheelPoint(index) {
  const angle = (2 * Math.PI * index) / hueWheel.length;
  return { x: 88 + 46 * Math.sin(angle), y: 72 - 46 * Math.cos(angle) };
}

function Handle({ x, y, hex, radius = 8 }) {
  return (
    <Circle cx={x} cy={y} r={radius} fill={hex} stroke={FIXED_COLORS.white} strokeWidth={2.5} />
  );
}

export function GenerateScene() {
  const corners = TRIAD_INDEXES.map(getWheelPoint).map(({ x, y }) => `${x} ${y}`);
  return (
    <>
      <Stroke path={`M${corners.join('L')}Z`} width={1.5} />
      {hueWheel.map((hex, index) => {
        const { x, y } = getWheelPoint(index);
        return TRIAD_INDEXES.includes(index) ? (
          <Handle key={hex} x={x} y={y} hex={hex} radius={13} />
        ) : (
          <Circle key={hex} cx={x} cy={y} r={7} fill={hex} />
        );
      })}
      <Arrow x={172} y={70} />
      <PalettePanel x={202} y={16} width={72} height={108} hexes={triad} />
    </>
  );
}

export function PhotoScene() {
  const [navy, teal, sand, orange, red] = harbor;
  return (
    <>
      <Panel x={30} y={16} width={148} height={108}>
        <Rect width={148} height={108} fill={sand} />
        <Rect y={36} width={148} height={72} fill={orange} />
        <Circle cx={90} cy={42} r={20} fill={red} />
        <Path d="M0 70L42 36L82 72L106 58L148 80V108H0Z" fill={teal} />
        <Path d="M0 90Q40 76 76 84T148 78V108H0Z" fill={navy} />
        {SAMPLE_POINTS.map((point, index) => (
          <Handle key={harbor[index]} {...point} hex={harbor[index]} />
        ))}
      </Panel>
      <Arrow x={202} y={70} />
      <PalettePanel x={226} y={16} width={64} height={108} hexes={harbor} />
    </>
  );
}

export function ManualScene() {
  return (
    <>
      <EditorRows x={34} y={16} width={116} rowHeight={20} hexes={fig} />
      <Stroke path="M154 70h10" color="accent" />
      <Panel x={168} y={30} width={120} height={80}>
        <PalettePanel
          x={12}
          y={19}
          width={96}
          height={12}
          radius={6}
          layout="bars"
          hexes={hueWheel}
        />
        <Handle x={22} y={25} hex={fig[2]} radius={9} />
        <PalettePanel
          x={12}
          y={49}
          width={96}
          height={12}
          radius={6}
          layout="bars"
          hexes={SAMPLE_HEXES.clayShades}
        />
        <Handle x={60} y={55} hex={fig[2]} radius={9} />
      </Panel>
    </>
  );
}
