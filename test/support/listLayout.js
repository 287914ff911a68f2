/** The test renderer has no layout, so FlashList's measurements return these values. */
export const VIEWPORT_LAYOUT = { x: 0, y: 0, width: 390, height: 700 };
export const ROW_LAYOUT = { x: 0, y: 0, width: 390, height: 140 };
