import { Image, StyleSheet, View } from 'react-native';
import { FONTS } from '../../constants/theme';
import { getLabelColor } from '../../libs/color/contrast';
import { formatRgbReadout, listHexes } from '../../libs/color/hex';
import ImageText from './ImageText';
import PosterFrame, { POSTER_DESIGN_WIDTH } from './PosterFrame';

const MAX_ROW_LENGTH = 6;
const SWATCH_AREA_SIZE = 104;

function Swatch({ hex, scale }) {
  const labelColor = getLabelColor(hex);
  return (
    <View style={[styles.swatch, { gap: scale, backgroundColor: hex }]}>
      <ImageText fontFamily={FONTS.monoSemibold} fontSize={11 * scale} color={labelColor}>
        {hex}
      </ImageText>
      <ImageText fontFamily={FONTS.mono} fontSize={7 * scale} color={labelColor}>
        {formatRgbReadout(hex)}
      </ImageText>
    </View>
  );
}

function splitIntoRows(hexes, isPortrait) {
  if (isPortrait) return hexes.map((hex) => [hex]);
  if (hexes.length <= MAX_ROW_LENGTH) return [hexes];
  const firstRowLength = Math.ceil(hexes.length / 2);
  return [hexes.slice(0, firstRowLength), hexes.slice(firstRowLength)];
}

/** The swatches go beside a portrait photo and beneath any other, which crops it the least. */
export default function PhotoPoster({ palette, photoSource, width, onLoad, onError }) {
  const scale = width / POSTER_DESIGN_WIDTH;
  const isPortrait = photoSource.height > photoSource.width;
  const hexes = listHexes(palette.colors);
  return (
    <PosterFrame name={palette.name} scale={scale}>
      <View style={isPortrait ? styles.row : styles.fill}>
        <View style={styles.fill}>
          <Image
            testID="poster-photo"
            source={{ uri: photoSource.uri }}
            // Android would still be fading the photo in when it is captured.
            fadeDuration={0}
            onLoad={onLoad}
            onError={onError}
            style={styles.fill}
          />
        </View>
        <View style={{ flexBasis: SWATCH_AREA_SIZE * scale }}>
          {splitIntoRows(hexes, isPortrait).map((row, rowIndex) => (
            <View key={rowIndex} style={styles.row}>
              {row.map((hex, index) => (
                <Swatch key={index} hex={hex} scale={scale} />
              ))}
            </View>
          ))}
        </View>
      </View>
    </PosterFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
  // The negative margins leave no seam between swatches.
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -1,
    marginBottom: -1
  }
});
