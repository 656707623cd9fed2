export const fontFamilies = {
  regular: 'Roboto_400Regular',
  medium: 'Roboto_500Medium',
  bold: 'Roboto_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 36, lineHeight: 44 },
  title: { fontFamily: fontFamilies.medium, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24 },
  label: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 19 },
} as const;

export type TextVariant = keyof typeof typography;

/** Caps the system font scale for text in an area that does not scroll, such as a header. */
export const MAX_FIXED_FONT_SCALE = 1.2;

/** iOS scales text beyond 3, at which a dialog's buttons would leave no room for its message. */
export const MAX_BUTTON_FONT_SCALE = 2;

/** A longer title, such as a student's full name, is set one size smaller to fit a phone. */
export const MAX_LARGE_TITLE_LENGTH = 22;
