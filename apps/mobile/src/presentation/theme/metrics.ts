export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };

export const SCREEN_MARGIN = SPACING.lg;

export const RADII = { small: 10, field: 14, card: 18, sheet: 24, deckCard: 28, round: 999 };

export const SIZES = { control: 52, touchTarget: 44, chip: 36, icon: 22, smallIcon: 16, tabBar: 62 };

export const MOTION = { pressedScale: 0.97, fadeInMs: 240 };

export const DISABLED_OPACITY = 0.45;
