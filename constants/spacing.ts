export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { field: 12, card: 16, pill: 26 } as const;

export const MIN_TOUCH_SIZE = 48;

/** Keeps cards and text at a readable width on a tablet. */
export const MAX_CONTENT_WIDTH = 720;

export const opacities = { pressed: 0.88, disabled: 0.45 } as const;
