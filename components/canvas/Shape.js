import { Circle, Rect } from 'react-native-svg';

// Each rectangle extends under the next ones, so that antialiasing leaves no seam.
const OVERLAP = 1;

/** The SVG element for one result of computeShapes. */
export default function Shape({ shape: { type, x, y, width, height }, fill, outline }) {
  if (type === 'rect') {
    return <Rect x={x} y={y} width={width + OVERLAP} height={height + OVERLAP} fill={fill} />;
  }
  const radius = width / 2;
  return <Circle cx={x + radius} cy={y + radius} r={radius} fill={fill} stroke={outline} />;
}
