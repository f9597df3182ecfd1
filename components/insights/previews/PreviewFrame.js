import { useTranslation } from 'react-i18next';
import Svg from 'react-native-svg';
import { describeColor } from '../../../libs/color/describeColor';
import RoundedFrame from '../../common/RoundedFrame';
import Section from '../../common/Section';

/** Scales SVG `children`, drawn in a view box of `width` by `height`, to the available width. */
export default function PreviewFrame({ title, width, height, background, style, children }) {
  const { t } = useTranslation();
  const label = t('insights.preview.label', {
    title,
    text: describeColor(background.text, t),
    background: describeColor(background.fill, t)
  });

  return (
    <Section title={title} style={style}>
      <RoundedFrame
        accessible
        role="img"
        aria-label={label}
        style={{ aspectRatio: width / height, backgroundColor: background.fill }}
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          {children}
        </Svg>
      </RoundedFrame>
    </Section>
  );
}
