import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getColorName } from '../../libs/color/colorName';
import { describeColor } from '../../libs/color/describeColor';
import { formatRgbReadout } from '../../libs/color/hex';
import Touchable from '../common/Touchable';
import SwatchLabel from './SwatchLabel';

// The bounding boxes of adjacent circles overlap. A square of this side does not reach a neighbor.
const CIRCLE_TARGET_FRACTION = 0.76;

function getTouchTarget(shape) {
  if (shape.type === 'rect') return shape;
  const size = shape.width * CIRCLE_TARGET_FRACTION;
  const margin = (shape.width - size) / 2;
  return { x: shape.x + margin, y: shape.y + margin, width: size, height: size };
}

/** The label of one color and, with `actions`, its touch target. */
export default function Swatch({ color, shape, layout, actions }) {
  const { t } = useTranslation();
  const { x, y, width, height } = getTouchTarget(shape);
  const { labelBox } = shape;
  const { hex } = color;
  const name = getColorName(color);
  const frameStyle = { position: 'absolute', left: x, top: y, width, height };
  const box = { ...labelBox, x: labelBox.x - x, y: labelBox.y - y };
  const label = <SwatchLabel hex={hex} name={name} layout={layout} box={box} />;

  if (!actions) return <View style={frameStyle}>{label}</View>;
  return (
    <Touchable
      label={t('canvas.swatch', {
        name,
        hex,
        description: describeColor(hex, t),
        rgb: formatRgbReadout(hex)
      })}
      accessibilityHint={t('canvas.swatchHint')}
      accessibilityActions={actions.accessibilityActions}
      onAccessibilityAction={actions.onAccessibilityAction}
      onPress={() => actions.onPress(hex)}
      style={frameStyle}
    >
      {label}
    </Touchable>
  );
}
