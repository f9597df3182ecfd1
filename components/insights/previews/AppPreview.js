import { useTranslation } from 'react-i18next';
import { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { FONTS } from '../../../constants/theme';
import PreviewFrame from './PreviewFrame';

const WIDTH = 180;
const HEIGHT = 300;
const MARGIN = 12;
const CONTENT_WIDTH = WIDTH - 2 * MARGIN;
const LINE_ICON = {
  fill: 'none',
  strokeWidth: 1.6,
  strokeLinecap: 'round',
  strokeLinejoin: 'round'
};

const ACTIVITIES = [
  { id: 'run', y: 150, iconPath: 'M13 21h3.5l2.5 -6l4 12l2.5 -6h3.5' },
  { id: 'swim', y: 198, iconPath: 'M13.5 18q2.5 -3 5 0t5 0t5 0M13.5 24q2.5 -3 5 0t5 0t5 0' }
];

function Header({ background, accent }) {
  const { t } = useTranslation();
  return (
    <G fill={background.text}>
      <Rect x={58} y={8} width={40} height={10} rx={5} />
      <Text x={1} y={50} fontFamily={FONTS.title} fontSize={23} letterSpacing={-0.5}>
        {t('insights.preview.app.heading')}
      </Text>
      <Circle cx={144} cy={42} r={12} fill={accent.fill} />
      <Circle cx={144} cy={39} r={2.8} stroke={accent.text} {...LINE_ICON} />
      <Path d="M139 47.5q5 -5.5 10 0" stroke={accent.text} {...LINE_ICON} />
    </G>
  );
}

function GoalCard({ accent }) {
  const { t } = useTranslation();
  return (
    <G transform="translate(0 63)" fill={accent.text} fontFamily={FONTS.medium} fontSize={10}>
      <Rect width={CONTENT_WIDTH} height={80} rx={14} fill={accent.fill} />
      <Text x={12} y={22}>
        {t('insights.preview.app.goal')}
      </Text>
      <Text x={11} y={51} fontFamily={FONTS.title} fontSize={27} letterSpacing={-0.5}>
        {t('insights.preview.app.amount')}
      </Text>
      <Text x={12} y={66}>
        {t('insights.preview.app.unit')}
      </Text>
      <G {...LINE_ICON} stroke={accent.text} strokeWidth={7}>
        <Circle cx={120} cy={40} r={20} strokeOpacity={0.22} />
        <Path d="M120 20a20 20 0 1 1 -20 20" />
      </G>
    </G>
  );
}

function ActivityRow({ activity: { id, y, iconPath }, surface, accent }) {
  const { t } = useTranslation();
  return (
    <G transform={`translate(0 ${y})`} fill={surface.text}>
      <Rect width={CONTENT_WIDTH} height={42} rx={12} fill={surface.fill} />
      <Rect x={7} y={7} width={28} height={28} rx={8} fill={accent.fill} />
      <Path d={iconPath} stroke={accent.text} {...LINE_ICON} />
      <Text x={43} y={19} fontFamily={FONTS.semibold} fontSize={11}>
        {t(`insights.preview.app.rows.${id}.title`)}
      </Text>
      <Text x={43} y={32} fontFamily={FONTS.regular} fontSize={10}>
        {t(`insights.preview.app.rows.${id}.detail`)}
      </Text>
      <Path d="M141 17l4 4l-4 4" stroke={surface.text} {...LINE_ICON} />
    </G>
  );
}

export default function AppPreview({ roles: { background, surface, primary, accents }, style }) {
  const { t } = useTranslation();
  const otherAccents = accents.filter((accent) => accent !== primary);
  return (
    <PreviewFrame
      title={t('insights.preview.app.title')}
      width={WIDTH}
      height={HEIGHT}
      background={background}
      style={style}
    >
      <G transform={`translate(${MARGIN} 0)`}>
        <Header background={background} accent={otherAccents.at(-1)} />
        <GoalCard accent={primary} />
        {ACTIVITIES.map((activity, index) => (
          <ActivityRow
            key={activity.id}
            activity={activity}
            surface={surface}
            accent={otherAccents[index]}
          />
        ))}
        <Rect y={250} width={CONTENT_WIDTH} height={32} rx={16} fill={background.text} />
        <Text
          x={CONTENT_WIDTH / 2}
          y={270}
          textAnchor="middle"
          fontFamily={FONTS.semibold}
          fontSize={11}
          fill={background.fill}
        >
          {t('insights.preview.app.button')}
        </Text>
        <Rect x={53} y={291} width={50} height={3} rx={1.5} fill={background.text} />
      </G>
    </PreviewFrame>
  );
}
