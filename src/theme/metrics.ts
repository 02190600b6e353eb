export const radii = { control: 14, alertCard: 16, card: 20, sheet: 24, heroCard: 28, pill: 32 };

export const spacing = { gutter: 16, cardGap: 12 };

export const MIN_TOUCH_SIZE = 44;

/** The largest text scale inside a shape of fixed size, such as a badge, a pin or a tab. */
export const COMPACT_MAX_FONT_SCALE = 1.3;

/** Only for what floats: the tab bar, sheets, map buttons and the toast. */
export const floatingShadow = { boxShadow: '0 6px 20px rgba(16, 20, 27, 0.16)' };

/** A released drag settles where its velocity would carry it in this time. */
export const FLING_SECONDS = 0.2;
