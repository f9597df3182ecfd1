import PaletteCanvas from '../canvas/PaletteCanvas';

export default function Wallpaper({ palette, layout, width, height }) {
  // react-native-svg truncates a fractional size, which would leave the last pixels unpainted.
  return (
    <PaletteCanvas
      palette={palette}
      layout={layout}
      width={Math.ceil(width)}
      height={Math.ceil(height)}
      hasReadouts={false}
    />
  );
}
