import { G, Rect } from 'react-native-svg';
import { getLabelColor } from '../../../libs/color/contrast';
import { MonoLabel, Stroke } from './shapes';

const ROW_GAP = 2;

/** The editor's color rows, each with its hex and a drag handle. */
export default function EditorRows({ x, y, width, rowHeight, hexes }) {
  const centerY = rowHeight / 2;
  return hexes.map((hex, index) => (
    <G key={hex} transform={`translate(${x} ${y + index * (rowHeight + ROW_GAP)})`}>
      <Rect width={width} height={rowHeight} rx={6} fill={hex} />
      <MonoLabel x={8} y={centerY + 4} color={getLabelColor(hex)}>
        {hex}
      </MonoLabel>
      <Stroke
        path={`M${width - 18} ${centerY - 2}h10m-10 4h10`}
        color={getLabelColor(hex)}
        width={1.5}
      />
    </G>
  ));
}
