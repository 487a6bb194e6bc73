import { PNG } from 'pngjs';
import { DARK_PALETTE, ZONE_COLORS } from '@/theme/palettes';

/** Returns the rows of a screenshot of `locator`, as `#RRGGBB` values. */
async function readPixelRows(locator) {
  const { width, height, data } = PNG.sync.read(await locator.screenshot());
  return Array.from({ length: height }, (_, y) =>
    Array.from({ length: width }, (_, x) => {
      const offset = (y * width + x) * 4;
      return `#${data.toString('hex', offset, offset + 3).toUpperCase()}`;
    }),
  );
}

/**
 * Measures a live plot in the dark theme from its pixels. Only the current segment has a pure zone
 * colour. Horizontal positions are fractions of the plot's width.
 */
export async function measurePlot(locator) {
  const rows = await readPixelRows(locator);
  // This row crosses every segment, below the ridden lines and above the time axis.
  const row = rows[Math.round(rows.length * 0.78)];
  const isHighlighted = (color) => ZONE_COLORS.includes(color);
  return {
    highlightStart: row.findIndex(isHighlighted) / row.length,
    highlightEnd: (row.findLastIndex(isHighlighted) + 1) / row.length,
    cursor: (row.indexOf(DARK_PALETTE.text) + 1) / row.length,
    isEmptyAt: (fraction) => row[Math.round(fraction * row.length)] === DARK_PALETTE.card,
    /** The height in pixels of the current segment. */
    getHighlightHeight: (fraction) => {
      const column = rows.map((pixels) => pixels[Math.round(fraction * row.length)]);
      return column.findLastIndex(isHighlighted) - column.findIndex(isHighlighted);
    },
  };
}
