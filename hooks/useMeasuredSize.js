import { useState } from 'react';

/** Returns `[{ width, height }, onLayout]`. A view that becomes hidden keeps its last size. */
export function useMeasuredSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });

  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return [size, handleLayout];
}
