/** Each category has its own shape as well as its own color, for grayscale prints and color blindness. */
export const CATEGORY_MARKERS = {
  basic: { color: '#594D9D', size: 22, topRadius: 11, bottomRadius: 11, rotation: 0 },
  quantSpatial: { color: '#0B6B72', size: 20, topRadius: 2, bottomRadius: 2, rotation: 0 },
  temporal: { color: '#A8480B', size: 19, topRadius: 2, bottomRadius: 2, rotation: 45 },
  conditional: { color: '#A02670', size: 21, topRadius: 0, bottomRadius: 10.5, rotation: 0 },
} as const;

/** The side of the square that holds any marker. */
export const MARKER_SLOT_SIZE = 26;
export const MARKER_FONT_SIZE = 11;
export const LINE_WIDTH = 1.5;

/** The diameter of a point that has no room for a marker. */
export const DOT_SIZE = 6;

/** The number of intervals between grid lines. */
export const Y_STEP_COUNT = 4;
