import { useCallback, useRef, useState } from 'react';

/**
 * `captureView({ type, props, pixelSize, format })` resolves to a base64 image, once a CaptureStage
 * has rendered `captureRequest`. CaptureStage lists the types.
 */
export function useViewCapture() {
  const [captureRequest, setCaptureRequest] = useState(null);
  const latestIdRef = useRef(0);

  const captureView = useCallback(async (options) => {
    latestIdRef.current += 1;
    const id = latestIdRef.current;
    try {
      return await new Promise((resolve, reject) => {
        setCaptureRequest({ ...options, id, resolve, reject });
      });
    } finally {
      // A canceled export can finish its capture after the next export has requested one.
      if (id === latestIdRef.current) setCaptureRequest(null);
    }
  }, []);

  return { captureRequest, captureView };
}
