/** The editor highlights a field whose confidence is lower. */
export const MIN_RELIABLE_CONFIDENCE = 0.7;

export const CONFIDENCE = {
  /** Stated by an e-invoice or a fiscal QR code. */
  exact: 1,
  /** Confirmed by arithmetic or by a second printing. */
  confirmed: 0.95,
  /** Read once, with nothing that contradicts it. */
  likely: 0.8,
  low: 0.4,
} as const;
