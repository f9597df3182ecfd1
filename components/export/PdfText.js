import { StyleSheet, View } from 'react-native';
import { FONTS } from '../../constants/theme';
import ImageText from './ImageText';

/** A name that the PDF's fonts have no glyphs for. `textImage` is measured in PDF points. */
export default function PdfText({ textImage, width }) {
  const { text, fontName, color, backgroundColor, align, verticalAlign } = textImage;
  const justifyContent = verticalAlign === 'bottom' ? 'flex-end' : 'center';
  return (
    <View style={[styles.box, { backgroundColor, justifyContent }]}>
      <ImageText
        fontFamily={fontName === 'title' ? FONTS.title : FONTS.semibold}
        fontSize={(textImage.fontSize * width) / textImage.width}
        color={color}
        style={{ textAlign: align }}
      >
        {text}
      </ImageText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1 }
});
