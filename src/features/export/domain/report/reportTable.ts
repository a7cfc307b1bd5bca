export interface TableColumn<TItem> {
  title: string;
  /** In points. The one column without a width takes the remainder. */
  width?: number;
  /** A numeric cell is right-aligned, and shrinks instead of wrapping. */
  isNumeric?: boolean;
  getText?: (item: TItem) => string | null;
  /** Smaller lines below the text. Null and empty lines are skipped. */
  listDetails?: (item: TItem) => (string | null)[];
  listWarnings?: (item: TItem) => string[];
}

export interface ReportTable<TItem> {
  columns: TableColumn<TItem>[];
  items: readonly TItem[];
  /** Each row has one text per column. */
  totalRows: string[][];
}
