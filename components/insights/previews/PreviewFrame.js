import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { RADIUS } from '../../../constants/theme';
import { useTheme } from '../../../hooks/useTheme';
import { describeColor } from '../../../libs/color/describeColor';
import Section from '../../common/Section';

/** Scales SVG `children`, drawn in a view box of `width` by `height`, to the available width. */
export default function PreviewFrame({ title, width, height, background, style, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t('insights.preview.label', {
    title,
    text: describeColor(background.text),
    background: describeColor(background.fill)
  });

  return (
    <Section title={title} style={style}>
      <View
        accessible
        role="img"
        aria-label={label}
        style={[styles.frame, { aspectRatio: width / height, backgroundColor: background.fill }]}
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          {children}
        </Svg>
        <View style={[styles.hairline, { borderColor: colors.border }]} />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: RADIUS.strip },
  hairline: { position: 'absolute', inset: 0, borderWidth: 1, borderRadius: RADIUS.strip }
});
