export const SPACE = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};
export type SpaceSize = keyof typeof SPACE;

export const RADIUS = {field: 12, card: 16, sheet: 24};

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 56;

/** For text in fixed-width places: plates, code boxes and the tab bar. */
export const COMPACT_FONT_SCALE_LIMIT = 1.3;
