export const SPACING = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;
export const RADIUS = { control: 14, card: 22, hero: 28, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 560;
