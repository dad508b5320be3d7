/** In dp at the default font scale. An event column grows beyond its width to fill the grid. */
const COLUMN_WIDTHS = {
  compact: {nameColumnWidth: 132, eventColumnWidth: 74},
  regular: {nameColumnWidth: 200, eventColumnWidth: 96},
};

interface GridSpace {
  /** In dp, without the gutters and the safe-area insets. */
  width: number;
  fontScale: number;
  isCompact: boolean;
}

/** The availability grid's columns widen with the text, as far as one event column still fits. */
export function computeGridLayout({width, fontScale, isCompact}: GridSpace) {
  const widths = COLUMN_WIDTHS[isCompact ? 'compact' : 'regular'];
  const scale = Math.max(fontScale, 1);
  const nameColumnWidth = Math.min(widths.nameColumnWidth * scale, 0.6 * width);
  const columnCount = Math.floor(
    (width - nameColumnWidth) / (widths.eventColumnWidth * scale),
  );
  return {nameColumnWidth, columnCount: Math.max(columnCount, 1)};
}
