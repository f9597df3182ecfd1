import { useTranslation } from 'react-i18next';
import { G, Path, Rect, Text } from 'react-native-svg';
import { FONTS } from '../../../constants/theme';
import PreviewFrame from './PreviewFrame';

const WIDTH = 180;
const HEIGHT = 300;
const MARGIN = 14;
const TILE_SIZE = 60;
const COLUMN_COUNT = WIDTH / TILE_SIZE;

// Paths in the coordinates of one tile.
const SHAPES = {
  quarterCircle: 'M0 60A60 60 0 0 1 60 0V60Z',
  circle: 'M8 30a22 22 0 1 0 44 0a22 22 0 1 0 -44 0Z',
  bowls: 'M0 0a30 30 0 0 0 60 0ZM0 30a30 30 0 0 0 60 0Z',
  leaf: 'M0 0A60 60 0 0 1 60 60A60 60 0 0 1 0 0Z',
  arc: 'M0 0A60 60 0 0 1 60 60H30A30 30 0 0 0 0 30Z',
  star: 'M30 0A30 30 0 0 0 60 30A30 30 0 0 0 30 60A30 30 0 0 0 0 30A30 30 0 0 0 30 0Z',
  stripes: 'M0 0H60V12H0ZM0 24H60V36H0ZM0 48H60V60H0Z',
  arch: 'M0 60V30a30 30 0 0 1 60 0V60Z',
  triangle: 'M0 60L60 0V60Z'
};

// Every tile pairs an accent with the background, so its shape is visible in any palette.
const TILES = [
  { shape: 'quarterCircle', isInverted: true },
  { shape: 'bowls', isInverted: false },
  { shape: 'circle', isInverted: true },
  { shape: 'leaf', isInverted: false },
  { shape: 'star', isInverted: true },
  { shape: 'arc', isInverted: false },
  { shape: 'stripes', isInverted: false },
  { shape: 'arch', isInverted: false },
  { shape: 'triangle', isInverted: true }
];

export default function PosterPreview({ roles: { background, accents }, style }) {
  const { t } = useTranslation();

  function renderTile({ shape, isInverted }, index) {
    const row = Math.floor(index / COLUMN_COUNT);
    const column = index % COLUMN_COUNT;
    // With as many accents as columns, each column would otherwise have one color.
    const { fill } =
      accents[(accents.length === COLUMN_COUNT ? index + row : index) % accents.length];
    return (
      <G key={shape} transform={`translate(${column * TILE_SIZE} ${row * TILE_SIZE})`}>
        <Path
          d={isInverted ? `M0 0H60V60H0Z${SHAPES[shape]}` : SHAPES[shape]}
          fillRule="evenodd"
          fill={fill}
        />
      </G>
    );
  }

  return (
    <PreviewFrame
      title={t('insights.preview.poster.title')}
      width={WIDTH}
      height={HEIGHT}
      background={background}
      style={style}
    >
      {TILES.map(renderTile)}
      <G fill={background.text} fontFamily={FONTS.title} fontSize={38} letterSpacing={-1.2}>
        <Text x={MARGIN - 1} y={223}>
          {t('insights.preview.poster.firstLine')}
        </Text>
        <Text x={MARGIN - 1} y={257}>
          {t('insights.preview.poster.secondLine')}
        </Text>
      </G>
      <Rect x={MARGIN} y={269} width={WIDTH - 2 * MARGIN} height={1} fill={background.text} />
      <G fill={background.text} fontFamily={FONTS.medium} fontSize={10}>
        <Text x={MARGIN} y={285}>
          {t('insights.preview.poster.venue')}
        </Text>
        <Text x={WIDTH - MARGIN} y={285} textAnchor="end">
          {t('insights.preview.poster.dates')}
        </Text>
      </G>
    </PreviewFrame>
  );
}
