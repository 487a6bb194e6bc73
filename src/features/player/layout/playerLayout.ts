import { createContext, use } from 'react';
import type { Size } from '@/components/charts/geometry/shapes';
import { MIN_HEIGHT, SPACE } from '@/theme/tokens';

export interface PlayerLayout {
  kind: 'smallPhone' | 'phone' | 'phoneLandscape' | 'tablet';
  isLandscape: boolean;
  /** Enlarges labels and icons on a tablet, which stands further from the rider. */
  textScale: number;
  gap: number;
  cardPadding: { paddingHorizontal: number; paddingVertical: number };
  /** The width of the column that holds the power card and the tiles. */
  metricsWidth: number;
  controlHeight: number;
  bannerHeight: number;
  stripHeight: number;
  powerFontSize: number;
  tileFontSize: number;
}

const MIN_PHONE_HEIGHT = 690;
const MIN_TABLET_SIDE = 560;
const MIN_SPACIOUS_METRICS_WIDTH = 460;

/** The power digits, the gauge and two rows of tile digits, in units of the tile font size. */
const DIGITS_HEIGHT_EM = 4.55;

/** Digits take `heightFraction` of the height each, but leave `reservedHeight` for all else. */
const TILE_FONT_RULES = {
  smallPhone: { heightFraction: 0.058, reservedHeight: 420 },
  phone: { heightFraction: 0.056, reservedHeight: 520 },
  phoneLandscape: { heightFraction: 0.12, reservedHeight: 186 },
  tablet: { heightFraction: 0.088, reservedHeight: 394 },
};
const MIN_TILE_FONT_SIZE = 20;

function chooseLayoutKind({ width, height }: Size): PlayerLayout['kind'] {
  if (width > height) return height < MIN_TABLET_SIDE ? 'phoneLandscape' : 'tablet';
  return height < MIN_PHONE_HEIGHT ? 'smallPhone' : 'phone';
}

/** Divides `size`, the area inside the safe insets and gutters, so that nothing has to scroll. */
export function calculatePlayerLayout(size: Size): PlayerLayout {
  const { width, height } = size;
  const kind = chooseLayoutKind(size);
  const isCompact = kind === 'smallPhone' || kind === 'phoneLandscape';
  const isLandscape = width > height;
  const metricsWidth = isLandscape ? Math.round(width * 0.44) : width;
  const isSpacious =
    Math.min(width, height) >= MIN_TABLET_SIDE && metricsWidth >= MIN_SPACIOUS_METRICS_WIDTH;
  const { heightFraction, reservedHeight } = TILE_FONT_RULES[kind];
  const fittingFontSize = Math.min(
    height * heightFraction,
    (height - reservedHeight) / DIGITS_HEIGHT_EM,
  );
  const tileFontSize = Math.max(MIN_TILE_FONT_SIZE, Math.floor(fittingFontSize));
  return {
    kind,
    isLandscape,
    textScale: isSpacious ? 1.35 : 1,
    gap: isCompact ? 6 : SPACE.sm,
    cardPadding: isCompact
      ? { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm }
      : { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
    metricsWidth,
    controlHeight: MIN_HEIGHT.rideControl + (isSpacious ? SPACE.lg : 0),
    bannerHeight: MIN_HEIGHT.button + (isSpacious ? SPACE.lg : 0),
    stripHeight: Math.round(
      height * (kind === 'tablet' ? 0.12 : kind === 'phoneLandscape' ? 0.07 : 0.045),
    ),
    powerFontSize: tileFontSize * 2,
    tileFontSize,
  };
}

// The widest advances of bold tabular figures in the system fonts, as fractions of the font size.
const DIGIT_WIDTH_EM = 0.64;
const SEPARATOR_WIDTH_EM = 0.33;

/** Returns the largest font size, up to `maxFontSize`, at which the number `text` fits. */
export function fitFontSize(text: string, maxFontSize: number, maxWidth: number): number {
  const separatorCount = text.match(/[:.]/g)?.length ?? 0;
  // Three digits are always reserved, so that the size holds when 99 becomes 100.
  const digitCount = Math.max(text.length - separatorCount, 3);
  const widthEm = digitCount * DIGIT_WIDTH_EM + separatorCount * SEPARATOR_WIDTH_EM;
  return Math.floor(Math.min(maxFontSize, maxWidth / widthEm));
}

export const PlayerLayoutContext = createContext<PlayerLayout | null>(null);

export function usePlayerLayout(): PlayerLayout {
  const layout = use(PlayerLayoutContext);
  if (!layout) throw new Error('usePlayerLayout was called outside PlayerFrame');
  return layout;
}
