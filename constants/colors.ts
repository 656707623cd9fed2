export const colors = {
  background: '#CFD8F6',
  surface: '#FFFFFE',
  surfaceTint: '#EFEDFA',
  divider: '#D9DFEF',
  primary: '#594D9D',
  onPrimary: '#FFFFFE',
  accent: '#C9B8E8',
  /** Reaches 3:1 on both surfaces, as the outline of a control must. */
  outline: '#75709A',
  text: '#221569',
  mutedText: '#55526B',
  error: '#A3212B',
  errorTint: '#FBE9EA',
  success: '#14632F',
  successTint: '#E2F4E7',
  reward: '#F5B323',
  noticeTint: '#FFF4D6',
  scrim: 'rgba(34, 21, 105, 0.35)',
} as const;

export type ColorName = keyof typeof colors;

/** The reward games' backgrounds, from the top of the screen to the horizon. */
export const skyGradients = {
  day: ['#7CC8F8', '#E2F5FF'],
  rainbow: ['#B3B0F5', '#DDF7F1'],
  sunset: ['#E5A6DC', '#FFE2B8'],
} as const;
