/** The fan of four swatches, in a square view box. Each blade is the same path, rotated on the pivot. */
export const FAN = {
  viewBoxSize: 100,
  bladePath: 'M9 0H25A9 9 0 0 1 34 9V83A17 17 0 0 1 0 83V9A9 9 0 0 1 9 0Z',
  /** Degrees clockwise, from the front blade to the back one. */
  bladeAngles: [0, 30, 60, 90],
  pivot: { x: 17, y: 83, radius: 5 }
};
