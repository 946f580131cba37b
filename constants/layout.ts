export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const RADIUS = { badge: 4, control: 8, card: 12, sheet: 16 } as const;
export const OUTLINE_WIDTH = { thin: 2, thick: 3 } as const;

export const SCREEN_MARGIN = 20;
export const SHADOW_OFFSET = 4;
export const TOUCH_TARGET_SIZE = 48;
export const MAX_CONTENT_WIDTH = 560;
export const DISABLED_OPACITY = 0.35;
export const ANIMATION_DURATION_MS = 200;

/** Centres a screen's content on a tablet and applies the screen margin. */
export const CONTENT_COLUMN = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH + 2 * SCREEN_MARGIN,
  paddingHorizontal: SCREEN_MARGIN,
} as const;

export function getHardShadow(color: string, offset = SHADOW_OFFSET): string {
  return `${offset}px ${offset}px 0 ${color}`;
}
