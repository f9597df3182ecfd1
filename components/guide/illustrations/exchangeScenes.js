import { Circle, G } from 'react-native-svg';
import { SAMPLE_HEXES } from '../../../constants/help';
import { Arrow, MonoLabel, PalettePanel, Panel } from './shapes';

const { harbor, fig } = SAMPLE_HEXES;
const FILES = [
  { extension: '.swatches', layout: 'grid' },
  { extension: '.ase', layout: 'circles' },
  { extension: '.png', layout: 'bars' },
  { extension: '.pdf', layout: 'stripes' }
];

export function FilesScene() {
  return FILES.map(({ extension, layout }, index) => (
    <Panel key={extension} x={19 + index * 72} y={25} width={66} height={90} radius={10}>
      <PalettePanel x={7} y={7} width={52} height={56} radius={6} hexes={harbor} layout={layout} />
      <MonoLabel x={33} y={80} fontSize={10} textAnchor="middle">
        {extension}
      </MonoLabel>
    </Panel>
  ));
}

export function CodeScene() {
  return (
    <Panel x={66} y={16} width={188} height={108}>
      {harbor.map((hex, index) => (
        <G key={hex} transform={`translate(20 ${18 + index * 18})`}>
          <Circle r={6} fill={hex} />
          <MonoLabel x={14} y={4} color="textSecondary">{`--harbor-${index + 1}:`}</MonoLabel>
          <MonoLabel x={94} y={4}>{`${hex};`}</MonoLabel>
        </G>
      ))}
    </Panel>
  );
}

export function ImportScene() {
  return (
    <>
      <Panel x={56} y={16} width={80} height={108}>
        {fig.map((hex, index) => (
          <MonoLabel key={hex} x={40} y={22 + index * 18} textAnchor="middle">
            {hex}
          </MonoLabel>
        ))}
      </Panel>
      <Arrow x={164} y={70} />
      <PalettePanel x={192} y={16} width={72} height={108} hexes={fig} />
    </>
  );
}
