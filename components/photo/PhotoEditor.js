import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { usePagePadding } from '../../hooks/usePagePadding';
import { usePaneShape } from '../../hooks/usePaneShape';
import { usePane } from '../../hooks/useWindowLayout';
import { addSample, moveSample, removeSample } from '../../libs/photo/samples';
import FadeIn from '../common/FadeIn';
import PhotoControls from './PhotoControls';
import PhotoFrame from './PhotoFrame';
import SampleStrip from './SampleStrip';

// Leaves room for the loupe around a panorama.
const MIN_WIDE_FRAME_HEIGHT = 160;

export default function PhotoEditor({ draft: { photo, samples }, onUpdateSamples, ...actions }) {
  const { isLandscape } = usePaneShape();
  const { paddingLeft, paddingRight } = usePagePadding();
  const contentWidth = usePane().width - paddingLeft - paddingRight;
  // The strip takes the height that a wide photo does not fill.
  const maxHeight = Math.max((contentWidth * photo.height) / photo.width, MIN_WIDE_FRAME_HEIGHT);

  const movePoint = useCallback(
    (index, point) =>
      onUpdateSamples((currentPhoto, currentSamples) =>
        moveSample(currentPhoto, currentSamples, index, point)
      ),
    [onUpdateSamples]
  );

  const details = (
    <>
      <SampleStrip hexes={samples.map((sample) => sample.hex)} />
      <PhotoControls
        sampleCount={samples.length}
        onAddSample={() => onUpdateSamples(addSample)}
        onRemoveSample={() => onUpdateSamples(removeSample)}
        {...actions}
      />
    </>
  );
  return (
    <FadeIn style={[styles.column, isLandscape && styles.row]}>
      <PhotoFrame
        photo={photo}
        samples={samples}
        onMovePoint={movePoint}
        style={isLandscape ? styles.landscapeFrame : [styles.portraitFrame, { maxHeight }]}
      />
      {isLandscape ? <View style={styles.column}>{details}</View> : details}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: SPACING.md },
  row: { flexDirection: 'row' },
  portraitFrame: { flex: 3.5 },
  landscapeFrame: { flex: 1 }
});
