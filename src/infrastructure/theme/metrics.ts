/** The spacing scale, in points. */
export type Spacing = 0 | 2 | 4 | 6 | 8 | 10 | 12 | 14 | 16 | 20 | 24;

export const SPACING = {
  cardGap: 8,
  rowGap: 12,
  rowPadding: 14,
  cardPadding: 16,
  screenMargin: 16,
  tabletScreenMargin: 24,
} as const satisfies Record<string, Spacing>;

export const RADIUS = { small: 8, control: 12, card: 16, sheet: 24, full: 999 } as const;

export const SIZES = {
  touchTarget: 44,
  button: 52,
  header: 52,
  field: 58,
  row: 64,
  compactRow: 48,
  readableWidth: 720,
  tabletSheetWidth: 480,
  listPaneWidth: 372,
} as const;

/** Values for the `boxShadow` style prop. In a styled template, `box-shadow` works on iOS only. */
export const SHADOWS = {
  card: '0 2px 8px rgba(28, 42, 78, 0.04)',
  segment: '0 1px 3px rgba(28, 42, 78, 0.14)',
  scanButton: '0 2px 6px rgba(28, 42, 78, 0.2)',
  toast: '0 8px 24px rgba(28, 42, 78, 0.27)',
} as const;
