import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { getLabelColor } from '../../libs/color/contrast';
import Text from '../common/Text';
import Readout from './Readout';

const BAND_PADDING = SPACING.xl;
// The readout may take this fraction of a band's length; the name takes the rest.
const BAND_READOUT_FRACTION = 0.7;
const MIN_REGULAR_CELL_HEIGHT = 96;
const CELL_NAME_HEIGHT = 16;

function ColorName({ hex, name, style }) {
  return (
    <Text
      variant="smallLabel"
      color={getLabelColor(hex)}
      allowFontScaling={false}
      numberOfLines={1}
      style={style}
    >
      {name}
    </Text>
  );
}

/** A stripe or, rotated about its center, a bar: the readout at one end and the name at the other. */
function BandLabel({ hex, name, box, isRotated }) {
  const length = isRotated ? box.height : box.width;
  const thickness = isRotated ? box.width : box.height;
  const padding = Math.min(BAND_PADDING, length / 16);
  const frameStyle = {
    left: box.x + (box.width - length) / 2,
    top: box.y + (box.height - thickness) / 2,
    width: length,
    height: thickness,
    paddingHorizontal: padding
  };
  return (
    <View style={[styles.band, frameStyle, isRotated && styles.rotated]}>
      <Readout
        hex={hex}
        maxWidth={(length - 2 * padding) * BAND_READOUT_FRACTION}
        maxHeight={thickness * 0.88}
      />
      <ColorName hex={hex} name={name} style={styles.bandName} />
    </View>
  );
}

/** A grid cell or, centered, a circle: the name above the readout. */
function CellLabel({ hex, name, box, isCentered }) {
  const cellPadding = box.height < MIN_REGULAR_CELL_HEIGHT ? SPACING.sm : SPACING.lg;
  const padding = isCentered ? 0 : cellPadding;
  const frameStyle = { left: box.x, top: box.y, width: box.width, height: box.height, padding };
  return (
    <View style={[styles.cell, isCentered && styles.centeredCell, frameStyle]}>
      <ColorName hex={hex} name={name} style={styles.cellName} />
      <Readout
        hex={hex}
        maxWidth={box.width - 2 * padding}
        maxHeight={box.height - 2 * padding - CELL_NAME_HEIGHT}
        isCentered={isCentered}
      />
    </View>
  );
}

export default function SwatchLabel({ layout, ...props }) {
  if (layout === 'stripes' || layout === 'bars') {
    return <BandLabel isRotated={layout === 'bars'} {...props} />;
  }
  return <CellLabel isCentered={layout === 'circles'} {...props} />;
}

const styles = StyleSheet.create({
  band: { position: 'absolute', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  rotated: { transform: [{ rotate: '-90deg' }] },
  bandName: { flex: 1, textAlign: 'right' },
  cell: { position: 'absolute', justifyContent: 'flex-end' },
  centeredCell: { alignItems: 'center', justifyContent: 'center' },
  cellName: { maxWidth: '100%', fontSize: 12, lineHeight: CELL_NAME_HEIGHT }
});
