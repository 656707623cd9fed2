/**
 * The colors that a direction can name. They differ in lightness as well as hue, so that they stay
 * distinct with color-vision deficiency.
 */
export const itemPalettes = {
  red: { base: '#F0342C', shade: '#B3181A' },
  blue: { base: '#1A4FD6', shade: '#0F2F8F' },
  yellow: { base: '#FFD91F', shade: '#C99700' },
} as const;

/** Each `base` matches the animal's face image. */
export const furPalettes = {
  dog: { base: '#F3C07B', shade: '#D99C52' },
  cat: { base: '#FFB02E', shade: '#F08A1E' },
  pig: { base: '#FF8687', shade: '#E9666E' },
  cow: { base: '#FFFFFF', shade: '#2B2A33' },
  rabbit: { base: '#CDC4D6', shade: '#AA9FB8' },
  bear: { base: '#A56953', shade: '#8C5543' },
  horse: { base: '#CB7A3E', shade: '#A95F2C' },
  monkey: { base: '#5A3426', shade: '#43251B' },
} as const;

export const sceneColors = {
  wood: '#D9A066',
  woodShade: '#B57A3E',
  woodTint: '#F1D2A6',
  shelfPanel: '#EAF4F6',
  lane: '#FDF7E7',
  laneEdge: '#E6D3A8',
  glow: '#FFFDF2',
  glowEdge: '#FFB938',
} as const;
