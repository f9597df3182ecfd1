/** Also declared in WidgetSnapshot.swift and WidgetSnapshot.kt, which reject any other version. */
export const SNAPSHOT_VERSION = 1;
export const MAX_SOURCE_PALETTE_COUNT = 500;

/** Reference sizes in points. A widget scales the shapes from these to its real size. */
export const WIDGET_SIZES = {
  small: { width: 158, height: 158 },
  medium: { width: 338, height: 158 },
  large: { width: 338, height: 354 }
};

/** The palette name and the arrow, along the bottom edge. */
export const WIDGET_FOOTER = { controlHeight: 28, margin: 10 };
