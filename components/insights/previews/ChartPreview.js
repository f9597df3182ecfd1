import { useTranslation } from 'react-i18next';
import { Circle, G, Rect, Text } from 'react-native-svg';
import { FONTS } from '../../../constants/theme';
import PreviewFrame from './PreviewFrame';

const WIDTH = 372;
const HEIGHT = 214;
const MARGIN = 18;
const PLOT = { left: 42, width: 186, baseline: 182, unitHeight: 1.12 };
const BAR_WIDTH = 21;
const DONUT = { x: 301, y: 126, radius: 44, thickness: 20 };
const SEGMENT_GAP = 1.5;
const AXIS_VALUES = [0, 50, 100];
const MONTH_TOTALS = [44, 58, 52, 74, 86, 98];

/** Returns `{ fill, start, size }` for each accent, as fractions that vary with `phase`. */
function listSegments(accents, phase) {
  const weights = accents.map((_, index) => (3 + Math.sin(phase + index * 2)) / (index + 4));
  const total = weights.reduce((sum, weight) => sum + weight);
  let end = 0;
  return accents.map(({ fill }, index) => {
    const size = weights[index] / total;
    end += size;
    return { fill, start: end - size, size };
  });
}

function StackedBar({ monthIndex, month, accents }) {
  const center = PLOT.left + ((monthIndex + 0.5) * PLOT.width) / MONTH_TOTALS.length;
  const barHeight = MONTH_TOTALS[monthIndex] * PLOT.unitHeight;
  return (
    <G>
      {listSegments(accents, monthIndex).map(({ fill, start, size }, index) => (
        <Rect
          key={index}
          x={center - BAR_WIDTH / 2}
          y={PLOT.baseline - (start + size) * barHeight}
          width={BAR_WIDTH}
          height={size * barHeight - SEGMENT_GAP / 2}
          rx={1.5}
          fill={fill}
        />
      ))}
      <Text x={center} y={PLOT.baseline + 16} textAnchor="middle">
        {month}
      </Text>
    </G>
  );
}

function Donut({ accents }) {
  const { t } = useTranslation();
  const circumference = 2 * Math.PI * DONUT.radius;
  return (
    <G transform={`translate(${DONUT.x} ${DONUT.y})`}>
      {listSegments(accents, 1).map(({ fill, start, size }, index) => (
        <Circle
          key={index}
          r={DONUT.radius}
          fill="none"
          stroke={fill}
          strokeWidth={DONUT.thickness}
          strokeDasharray={[size * circumference - SEGMENT_GAP, circumference]}
          transform={`rotate(${start * 360 - 90})`}
        />
      ))}
      <Text y={3} textAnchor="middle" fontFamily={FONTS.title} fontSize={22}>
        {MONTH_TOTALS.reduce((sum, total) => sum + total)}
      </Text>
      <Text y={16} textAnchor="middle">
        {t('insights.preview.chart.totalLabel')}
      </Text>
    </G>
  );
}

export default function ChartPreview({ roles: { background, primary, accents } }) {
  const { t } = useTranslation();
  const months = t('insights.preview.chart.months').split(' ');
  return (
    <PreviewFrame
      title={t('insights.preview.chart.title')}
      width={WIDTH}
      height={HEIGHT}
      background={background}
    >
      <G fill={background.text} fontFamily={FONTS.regular} fontSize={10}>
        <Text x={MARGIN} y={34} fontFamily={FONTS.title} fontSize={20} letterSpacing={-0.3}>
          {t('insights.preview.chart.heading')}
        </Text>
        <Text x={MARGIN} y={50} fontSize={11}>
          {t('insights.preview.chart.subheading')}
        </Text>
        {AXIS_VALUES.map((value) => (
          <G
            key={value}
            transform={`translate(${PLOT.left} ${PLOT.baseline - value * PLOT.unitHeight})`}
          >
            <Text x={-6} y={4} textAnchor="end">
              {String(value)}
            </Text>
            <Rect width={PLOT.width} height={1} fillOpacity={0.2} />
          </G>
        ))}
        {months.map((month, index) => (
          <StackedBar key={month} monthIndex={index} month={month} accents={accents} />
        ))}
        <Donut accents={accents} />
        <Rect x={WIDTH - MARGIN - 84} y={20} width={84} height={22} rx={11} fill={primary.fill} />
        <Text
          x={WIDTH - MARGIN - 42}
          y={34.5}
          textAnchor="middle"
          fontFamily={FONTS.semibold}
          fill={primary.text}
        >
          {t('insights.preview.chart.trend')}
        </Text>
      </G>
    </PreviewFrame>
  );
}
