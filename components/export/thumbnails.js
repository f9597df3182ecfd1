import { Dimensions, Image, StyleSheet, View } from 'react-native';
import { FONTS, LIGHT_COLORS, SHADOWS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { getLabelColor } from '../../libs/color/contrast';
import { listHexes } from '../../libs/color/hex';
import ColorStrip from '../common/ColorStrip';
import Icon from '../common/Icon';
import RoundedFrame from '../common/RoundedFrame';
import ImageText from './ImageText';
import Wallpaper from './Wallpaper';

const WIDTH = 80;
const HEIGHT = 100;
const CORNER_RADIUS = SPACING.sm;

function renderHexLabel(hex) {
  return (
    <View style={styles.hexLabel}>
      <ImageText fontFamily={FONTS.monoSemibold} fontSize={7.5} color={getLabelColor(hex)}>
        {hex}
      </ImageText>
    </View>
  );
}

export function PosterThumbnail({ palette }) {
  return (
    <ColorStrip
      isVertical
      hexes={listHexes(palette.colors)}
      height={HEIGHT}
      radius={CORNER_RADIUS}
      renderSwatch={renderHexLabel}
      style={styles.frame}
    />
  );
}

export function PhotoPosterThumbnail({ palette, photoSource }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, styles.photoPoster, { backgroundColor: colors.switchTrack }]}>
      <View style={styles.photo}>
        <Icon name="image-outline" />
        {photoSource && <Image source={{ uri: photoSource.uri }} style={StyleSheet.absoluteFill} />}
      </View>
      <ColorStrip hexes={listHexes(palette.colors)} height={28} radius={0} />
    </View>
  );
}

export function WallpaperThumbnail({ palette, layout }) {
  const screen = Dimensions.get('screen');
  const scale = Math.min(WIDTH / screen.width, HEIGHT / screen.height);
  return (
    <View style={[styles.frame, styles.centered]}>
      <RoundedFrame radius={CORNER_RADIUS}>
        <Wallpaper
          palette={palette}
          layout={layout}
          width={screen.width * scale}
          height={screen.height * scale}
        />
      </RoundedFrame>
    </View>
  );
}

export function PdfThumbnail({ palette }) {
  return (
    <View style={[styles.frame, styles.page]}>
      <ImageText
        fontFamily={FONTS.title}
        fontSize={6.5}
        color={LIGHT_COLORS.text}
        numberOfLines={1}
      >
        {palette.name}
      </ImageText>
      <ColorStrip isVertical hexes={listHexes(palette.colors)} height={70} radius={2} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: WIDTH, maxWidth: '86%', height: HEIGHT },
  centered: { alignItems: 'center', justifyContent: 'center' },
  hexLabel: { flex: 1, justifyContent: 'center', paddingLeft: SPACING.sm },
  photoPoster: { borderRadius: CORNER_RADIUS, overflow: 'hidden' },
  photo: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  page: {
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.sm,
    backgroundColor: LIGHT_COLORS.surface,
    boxShadow: SHADOWS.control
  }
});
