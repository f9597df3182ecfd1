import { useEffect, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useContainer } from '../../hooks/useContainer';
import LabeledPoster from './LabeledPoster';
import PdfText from './PdfText';
import PhotoPoster from './PhotoPoster';
import Wallpaper from './Wallpaper';

const CONTENT_BY_TYPE = {
  poster: LabeledPoster,
  photoPoster: PhotoPoster,
  wallpaper: Wallpaper,
  pdfText: PdfText
};

function waitForFrame() {
  return new Promise((resolve) => requestAnimationFrame(resolve));
}

function CapturedView({ request }) {
  const { exportFiles } = useContainer().services;
  const { type, props, pixelSize, format, resolve, reject } = request;
  const viewRef = useRef(null);
  const [isLoaded, setIsLoaded] = useState(type !== 'photoPoster');

  useEffect(() => {
    async function captureWhenDrawn() {
      // React has committed the views. The UI thread mounts and draws them in the next frames.
      await waitForFrame();
      await waitForFrame();
      if (!viewRef.current) throw new Error('The view was unmounted before its capture');
      return exportFiles.captureView(viewRef.current, { format, pixelSize });
    }
    if (isLoaded) captureWhenDrawn().then(resolve, reject);
  }, [isLoaded, exportFiles, format, pixelSize, resolve, reject]);

  const Content = CONTENT_BY_TYPE[type];
  const width = pixelSize.width / PixelRatio.get();
  const height = pixelSize.height / PixelRatio.get();
  return (
    <View ref={viewRef} collapsable={false} style={{ width, height }}>
      <Content
        {...props}
        width={width}
        height={height}
        onLoad={() => setIsLoaded(true)}
        onError={() => reject(new Error('The photo failed to load'))}
      />
    </View>
  );
}

/**
 * Renders the `request` of useViewCapture at its exact pixel size, and captures it. The stage clips
 * the view away on screen; a capture draws the view alone, without its parent's clip.
 */
export default function CaptureStage({ request }) {
  if (!request) return null;
  return (
    <View aria-hidden style={styles.stage}>
      <CapturedView key={request.id} request={request} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', top: 0, left: 0, width: 0, height: 0, overflow: 'hidden' }
});
