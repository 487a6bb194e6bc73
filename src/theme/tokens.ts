import type { TextStyle } from 'react-native';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, section: 32 } as const;
export type SpaceName = keyof typeof SPACE;

/** The margin of a screen, and the gap between its cards. */
export const GUTTER = SPACE.md;

export const RADIUS = { small: 12, control: 16, card: 20, sheet: 28, pill: 999 } as const;

export const MIN_HEIGHT = { control: 44, button: 48, row: 56, rideControl: 56 } as const;

export const MAX_WIDTH = { dialog: 480, text: 800, wide: 1280 } as const;

/** From this window width, screens use several columns. */
export const WIDE_BREAKPOINT = 900;

export const TEXT_VARIANTS = {
  heroMetric: { fontSize: 56, lineHeight: 60, fontWeight: '800', letterSpacing: -1.5 },
  metric: { fontSize: 38, lineHeight: 44, fontWeight: '800', letterSpacing: -0.8 },
  smallMetric: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.4 },
  screenTitle: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.35 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  cardTitle: { fontSize: 18, lineHeight: 24, fontWeight: '700', letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  detail: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  tabLabel: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TEXT_VARIANTS;

/** For text that can sit outside a scroll view. iOS's largest text size would leave no room to scroll. */
export const MAX_FONT_SCALE = { header: 1.4, button: 2 } as const;
