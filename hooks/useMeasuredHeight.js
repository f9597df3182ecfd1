import { useState } from 'react';

/** Returns `[height, onLayout]`. A view that becomes hidden keeps its last height. */
export function useMeasuredHeight() {
  const [height, setHeight] = useState(0);

  function handleLayout({ nativeEvent }) {
    if (nativeEvent.layout.height > 0) setHeight(nativeEvent.layout.height);
  }

  return [height, handleLayout];
}
