import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { DURATIONS_MS } from '../../constants/theme';
import FadeIn from './FadeIn';

/** Fills its parent with `renderValue(value)`. A new `value` fades in over the previous one. */
export default function CrossFade({ value, renderValue, duration = DURATIONS_MS.fade }) {
  const [layers, setLayers] = useState([{ key: 0, value }]);
  const topLayer = layers[layers.length - 1];
  if (topLayer.value !== value) setLayers([topLayer, { key: topLayer.key + 1, value }]);

  useEffect(() => {
    if (topLayer.key === 0) return undefined;
    const timer = setTimeout(() => setLayers([topLayer]), duration);
    return () => clearTimeout(timer);
  }, [topLayer, duration]);

  return layers.map((layer) => (
    <FadeIn
      key={layer.key}
      aria-hidden={layer !== topLayer}
      duration={layer.key === 0 ? 0 : duration}
      needsOffscreenAlphaCompositing
      style={StyleSheet.absoluteFill}
    >
      {renderValue(layer.value)}
    </FadeIn>
  ));
}
