import { requireOptionalNativeModule } from 'expo';

// The module exists only on Android.
const FandeckHinge = requireOptionalNativeModule('FandeckHinge');

export const hinge = {
  /** Calls `listener` now and on each change, with null or `{ orientation, x, y, width, height }`. */
  subscribe(listener) {
    const reportHinge = () => listener(FandeckHinge?.getHinge() ?? null);
    const subscription = FandeckHinge?.addListener('onHingeChange', reportHinge);
    reportHinge();
    return () => subscription?.remove();
  }
};
